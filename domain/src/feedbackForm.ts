import { z } from 'zod';
import { formatLengthLimit } from './formMessages';
import {
  FEEDBACK_KINDS,
  MAX_CAMP_NAME_LENGTH,
  MAX_CAMP_TOWN_LENGTH,
  MAX_FEEDBACK_MESSAGE_LENGTH,
} from './userDocuments';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, formatLengthLimit(maxLength));
}

const messageSchema = createTextSchema(MAX_FEEDBACK_MESSAGE_LENGTH);

/** The form keeps its camp fields while they are hidden; only a suggestion's output includes them. */
export const feedbackFormSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('camp_suggestion'),
    camp_name: createTextSchema(MAX_CAMP_NAME_LENGTH).min(1, "Enter the camp's name"),
    camp_town: createTextSchema(MAX_CAMP_TOWN_LENGTH),
    message: messageSchema,
  }),
  z.object({
    kind: z.enum(FEEDBACK_KINDS).exclude(['camp_suggestion']),
    message: messageSchema.min(1, 'Enter a message'),
  }),
]);

/** Counts as the schema and the security rules do: code points, after trimming. */
export function countMessageCharacters(message: string): number {
  return [...message.trim()].length;
}
