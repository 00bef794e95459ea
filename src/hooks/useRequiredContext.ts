import { useContext, type Context } from 'react';

/** Returns the value of `context`, and throws when `providerName` is not an ancestor. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`The component must be rendered inside ${providerName}`);
  }
  return value;
}
