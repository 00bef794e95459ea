/** For a background operation that no caller waits for. */
export function logFailure(operationName: string, operation: Promise<void> | undefined): void {
  operation?.catch(error => console.warn(`${operationName} failed`, error));
}
