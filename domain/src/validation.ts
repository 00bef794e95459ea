import type { z } from 'zod';

const MAX_RECEIVED_LENGTH = 60;

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; errorMessage: string };

/** Zod's own `issue.input` is the whole object when a refinement compares two of its fields. */
function getValueAtPath(input: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce((value, key) => (value as Record<PropertyKey, unknown> | null)?.[key], input);
}

function formatIssue(issue: z.core.$ZodIssue, input: unknown, rootName: string): string {
  const fieldName = issue.path.join('.') || rootName;
  const receivedText = JSON.stringify(getValueAtPath(input, issue.path)) ?? 'undefined';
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
  const result = schema.safeParse(input);
  if (result.success) {
    return { isValid: true, value: result.data };
  }
  const [firstIssue] = result.error.issues;
  return {
    isValid: false,
    errorMessage: firstIssue ? formatIssue(firstIssue, input, rootName) : result.error.message,
  };
}
