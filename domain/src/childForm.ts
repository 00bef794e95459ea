import { z } from 'zod';
import { formatLengthLimit } from './formMessages';
import type { ChildFields } from './pendingWrite';
import { MAX_FIRST_NAME_LENGTH } from './userDocuments';
import { zipFormSchema } from './zipForm';

const MAX_CHILD_AGE = 18;
const BIRTH_YEAR_OPTION_COUNT = 30;

/** The child's fields before validation. */
interface ChildInput {
  first_name: string;
  birth_year: number | null;
}

export interface ChildFormInput {
  child: ChildInput;
}

export const EMPTY_CHILD_INPUT: ChildInput = { first_name: '', birth_year: null };

const firstNameSchema = z
  .string()
  .trim()
  .refine(name => !/\p{Nd}/u.test(name), "A name can't contain numbers")
  .regex(/\p{L}/u, 'Enter a first name')
  .max(MAX_FIRST_NAME_LENGTH, formatLengthLimit(MAX_FIRST_NAME_LENGTH));

/** Newest first. It includes invalid years, so that the form can explain why it rejects them. */
export function listBirthYearOptions(currentYear: number): number[] {
  return Array.from({ length: BIRTH_YEAR_OPTION_COUNT }, (_, index) => currentYear - index);
}

function createChildSchema(
  currentYear: number,
  storedBirthYear?: number,
): z.ZodType<ChildFields, ChildInput> {
  const birthYearSchema = z
    .int('Choose a birth year')
    .refine(
      year => year === storedBirthYear || year >= currentYear - MAX_CHILD_AGE,
      `Children must be under ${MAX_CHILD_AGE}`,
    )
    .max(currentYear, "A birth year can't be in the future");
  return z.object({
    first_name: firstNameSchema,
    birth_year: z.number().nullable().pipe(birthYearSchema),
  });
}

/** `storedBirthYear` stays valid, so that a child who has since turned 19 can be renamed. */
export function createChildFormSchema(
  currentYear: number,
  storedBirthYear?: number,
): z.ZodType<{ child: ChildFields }, ChildFormInput> {
  return z.object({ child: createChildSchema(currentYear, storedBirthYear) });
}

function isChildInputEmpty({ first_name, birth_year }: ChildInput): boolean {
  return first_name.trim() === '' && birth_year === null;
}

/** The child is optional, but one of the child's fields requires the other. */
export function createOnboardingFormSchema(
  currentYear: number,
): z.ZodType<{ zip: string; child?: ChildFields }, { zip: string } & ChildFormInput> {
  return zipFormSchema.extend({
    child: z
      .custom<ChildInput>()
      .transform(child => (isChildInputEmpty(child) ? undefined : child))
      .pipe(createChildSchema(currentYear).optional()),
  });
}
