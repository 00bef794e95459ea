import { formatInteger } from './textFormatting';

/** Returns the inline error of a field that has more than `maxLength` characters. */
export function formatLengthLimit(maxLength: number): string {
  return `Use ${formatInteger(maxLength)} characters or fewer`;
}
