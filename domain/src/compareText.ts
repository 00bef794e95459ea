/** Compares by code unit, so that the order does not depend on the locale. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
