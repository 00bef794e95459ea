import type { z } from 'zod';

const MAX_RECEIVED_LENGTH = 60;

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; errorMessage: string };

function formatIssue(issue: z.core.$ZodIssue, rootName: string): string {
  const fieldName = issue.path.join('.') || rootName;
  const receivedText = JSON.stringify(issue.input) ?? 'undefined';
  return `${fieldName} ${issue.message}; received ${receivedText.slice(0, MAX_RECEIVED_LENGTH)}`;
}

/**
 * Validates `input` and describes the first invalid field for a developer, as in
 * `distance_miles must be 5, 10, 25 or 50; received 30`. The messages of `schema` must start with
 * a verb. `rootName` names `input` itself.
 */
export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  rootName: string,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return { isValid: true, value: result.data };
  }
  const [firstIssue] = result.error.issues;
  return {
    isValid: false,
    errorMessage: firstIssue ? formatIssue(firstIssue, rootName) : result.error.message,
  };
}
