/**
 * What a column can hold: the stored fields, plus `ages` and `dates` (a range in one column) and
 * `start_time` and `end_time` (`hours_text` in two columns).
 */
export const FIELDS = [
  'camp_id',
  'name',
  'operator_type',
  'format',
  'activities',
  'ages',
  'min_age',
  'max_age',
  'address',
  'town',
  'state',
  'zip',
  'lat',
  'lng',
  'description',
  'website_url',
  'dates',
  'start_date',
  'end_date',
  'hours_text',
  'start_time',
  'end_time',
  'price_text',
  'register_url',
] as const;

export type Field = (typeof FIELDS)[number];

export const DATE_FIELDS: Field[] = ['dates', 'start_date', 'end_date'];

/** For each field, the fields that state the same value in the other form: one column or two. */
export const ALTERNATIVE_FIELDS: Partial<Record<Field, Field[]>> = {
  ages: ['min_age', 'max_age'],
  min_age: ['ages'],
  max_age: ['ages'],
  dates: ['start_date', 'end_date'],
  start_date: ['dates'],
  end_date: ['dates'],
  hours_text: ['start_time', 'end_time'],
  start_time: ['hours_text'],
  end_time: ['hours_text'],
};

export function isField(text: string): text is Field {
  return (FIELDS as readonly string[]).includes(text);
}
