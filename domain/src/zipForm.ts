import { z } from 'zod';
import { ZIP_PATTERN } from './zip';

const ZIP_LENGTH = 5;

export const zipFormSchema = z.object({
  zip: z.string().regex(ZIP_PATTERN, 'Enter a 5-digit ZIP code'),
});

/** Returns the first five digits of `text`, so that a pasted or autofilled ZIP+4 becomes a ZIP. */
export function normalizeZipInput(text: string): string {
  return text.replace(/\D/g, '').slice(0, ZIP_LENGTH);
}
