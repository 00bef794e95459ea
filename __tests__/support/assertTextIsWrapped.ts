import type { ReactTestRendererNode } from 'react-test-renderer';

/** Text outside `Text`, such as the 0 of `count && …`, is an error on a phone but not in Jest. */
export function assertTextIsWrapped(
  tree: ReactTestRendererNode | ReactTestRendererNode[] | null | undefined,
  parentType = 'the root',
): void {
  for (const node of [tree ?? []].flat()) {
    if (typeof node !== 'string') {
      assertTextIsWrapped(node.children, node.type);
    } else if (parentType !== 'Text') {
      throw new Error(`The text "${node}" must be inside Text; its parent is ${parentType}`);
    }
  }
}
