import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { calendarDateSchema } from './calendarDate';

// The documents that a parent owns, as the app holds them. In Firestore, `id` is the document id
// and not a field, and each `*_at` field is a Timestamp instead of epoch milliseconds.

export const MAX_CHILD_COUNT = 10;
export const MAX_ID_LENGTH = 128;
export const MAX_FIRST_NAME_LENGTH = 30;
export const MAX_CAMP_NAME_LENGTH = 200;
export const MAX_CAMP_TOWN_LENGTH = 100;
export const MAX_FEEDBACK_MESSAGE_LENGTH = 2000;
export const FEEDBACK_KINDS = ['feedback', 'idea', 'camp_suggestion'] as const;

const ASSIGNMENT_ID_NAMESPACE = '6f1c3a52-8d0e-4b7a-9c41-2e5d7b90a3f6';

export const profileSchema = z.object({
  user_id: z.string(),
  email: z.string().nullable(),
  zip: z.string(),
  lat: z.number(),
  lng: z.number(),
  summer_start: calendarDateSchema,
  summer_end: calendarDateSchema,
  child_ids: z.array(z.string()),
  deleted_child_ids: z.array(z.string()),
  created_at: z.number(),
  /** The time of the last change to the summer range; other fields do not advance it. */
  updated_at: z.number(),
});

export const childSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  first_name: z.string(),
  birth_year: z.int(),
  created_at: z.number(),
  updated_at: z.number(),
});

export const saveSchema = z.object({
  user_id: z.string(),
  camp_id: z.string(),
  camp_name: z.string(),
  saved_at: z.number(),
  updated_at: z.number(),
});

export const assignmentSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  child_id: z.string(),
  camp_id: z.string(),
  session_id: z.string(),
  camp_name: z.string(),
  start_date: calendarDateSchema,
  end_date: calendarDateSchema,
  created_at: z.number(),
  updated_at: z.number(),
});

export const feedbackSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  kind: z.enum(FEEDBACK_KINDS),
  message: z.string(),
  camp_id: z.string().optional(),
  camp_name: z.string().optional(),
  camp_town: z.string().optional(),
  created_at: z.number(),
});

export type Profile = z.output<typeof profileSchema>;
export type Child = z.output<typeof childSchema>;
export type Save = z.output<typeof saveSchema>;
export type Assignment = z.output<typeof assignmentSchema>;
export type Feedback = z.output<typeof feedbackSchema>;
export type FeedbackKind = Feedback['kind'];

export function getSaveId(userId: string, campId: string): string {
  return `${userId}_${campId}`;
}

/** Returns the same id on every device, so that two phones create one document. */
export function getAssignmentId(childId: string, campId: string, sessionId: string): string {
  return createUuidV5(JSON.stringify([childId, campId, sessionId]), ASSIGNMENT_ID_NAMESPACE);
}
