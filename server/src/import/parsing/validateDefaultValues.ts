import { ImportError, InvalidValueError } from '../errors';
import type { Field } from '../fields';
import type { DefaultValues } from '../options';
import { parseAge, parseAgeRange, parseMaxAge } from '../values/ages';
import { parseDate, parseDateRange } from '../values/dates';
import { parseFormat, parseOperatorType } from '../values/enums';
import { parseDegrees, parseState, parseZip } from '../values/geography';
import type { Gazetteer } from './gazetteer';

/** Reports a mistyped `--set` value once, instead of rejecting every row for it. */
export function validateDefaultValues(defaultValues: DefaultValues, gazetteer: Gazetteer): void {
  const parsers: Partial<Record<Field, (text: string) => unknown>> = {
    operator_type: parseOperatorType,
    format: parseFormat,
    ages: parseAgeRange,
    min_age: parseAge,
    max_age: parseMaxAge,
    state: text => parseState(text, gazetteer.stateCodes),
    zip: parseZip,
    lat: parseDegrees,
    lng: parseDegrees,
    dates: parseDateRange,
    start_date: parseDate,
    end_date: parseDate,
  };
  for (const [field, text] of Object.entries(defaultValues)) {
    try {
      parsers[field as Field]?.(text);
    } catch (error) {
      if (error instanceof InvalidValueError) {
        throw new ImportError(`--set ${field} ${error.message}; received "${text}".`);
      }
      throw error;
    }
  }
}
