import { z } from 'zod';
import { assignmentSchema, childSchema, feedbackSchema, profileSchema } from './userDocuments';

// Pending writes are stored on the device, so a change to this schema needs a queue migration.

const writeSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  /** Epoch milliseconds. Of two writes to one document, the later wins. */
  updated_at: z.number(),
});

const zipFields = profileSchema.pick({ zip: true, lat: true, lng: true }).shape;
const summerFields = profileSchema.pick({ summer_start: true, summer_end: true }).shape;
const childFieldsSchema = childSchema.pick({ first_name: true, birth_year: true });
const campFields = assignmentSchema.pick({ camp_id: true, camp_name: true }).shape;
const feedbackFieldsSchema = feedbackSchema.omit({ id: true, user_id: true, created_at: true });

export const pendingWriteSchema = z.discriminatedUnion('type', [
  writeSchema.extend({
    type: z.literal('complete_onboarding'),
    email: profileSchema.shape.email,
    ...zipFields,
    ...summerFields,
  }),
  writeSchema.extend({ type: z.literal('change_zip'), ...zipFields }),
  writeSchema.extend({ type: z.literal('change_summer_range'), ...summerFields }),
  writeSchema.extend({
    type: z.literal('add_child'),
    child_id: z.string(),
    fields: childFieldsSchema,
  }),
  writeSchema.extend({
    type: z.literal('update_child'),
    child_id: z.string(),
    fields: childFieldsSchema.partial(),
  }),
  writeSchema.extend({ type: z.literal('delete_child'), child_id: z.string() }),
  writeSchema.extend({ type: z.literal('save_camp'), ...campFields }),
  writeSchema.extend({
    type: z.literal('unsave_camp'),
    ...campFields,
    /** The assignments that the parent agreed to lose. */
    assignment_ids: z.array(z.string()),
  }),
  writeSchema.extend({
    type: z.literal('assign_session'),
    assignment_id: z.string(),
    ...assignmentSchema.omit({ id: true, user_id: true, created_at: true, updated_at: true }).shape,
  }),
  writeSchema.extend({ type: z.literal('remove_assignment'), assignment_id: z.string() }),
  writeSchema.extend({
    type: z.literal('submit_feedback'),
    feedback_id: z.string(),
    fields: feedbackFieldsSchema,
  }),
]);

/** One user action that the server has not acknowledged. */
export type PendingWrite = z.output<typeof pendingWriteSchema>;
export type PendingWriteOf<Type extends PendingWrite['type']> = Extract<
  PendingWrite,
  { type: Type }
>;
export type ChildFields = z.output<typeof childFieldsSchema>;
export type FeedbackFields = z.output<typeof feedbackFieldsSchema>;

/** A result that the parent is told about. */
export type WriteConflict = 'child_deleted' | 'child_limit_reached' | 'save_has_assignments';

/** Every result removes the write from the queue. */
export type WriteResult = 'applied' | 'superseded' | WriteConflict;
