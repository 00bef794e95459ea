import type { CampFormat, OperatorType } from '@sunweeks/domain/camp';
import { InvalidValueError } from '../errors';
import { memoizeParser } from './memoizeParser';

const FORMAT_PATTERNS: [CampFormat, RegExp][] = [
  ['day', /^(?:(?:full|half|all)?day|daytime|commuter)(?:camps?)?$/],
  ['overnight', /^(?:overnight|sleepaway|sleepover|resident|residential|boarding)(?:camps?)?$/],
];

const OPERATOR_TYPE_PATTERNS: [OperatorType, RegExp][] = [
  ['private', /^(?:private|independent|commercial|(?:private)?(?:non|for|notfor)profit)$/],
  ['municipal', /^(?:municipal|public|city|town|county|government|parks?(?:and)?rec(?:reation)?)$/],
];

function parseEnum<Value extends string>(text: string, patterns: [Value, RegExp][]): Value {
  const letters = text.toLowerCase().replace(/[\s&._-]/g, '');
  const match = patterns.find(([, pattern]) => pattern.test(letters));
  if (!match) {
    throw new InvalidValueError(`must be ${patterns.map(([value]) => value).join(' or ')}`);
  }
  return match[0];
}

export const parseFormat = memoizeParser((text): CampFormat => parseEnum(text, FORMAT_PATTERNS));

export const parseOperatorType = memoizeParser((text): OperatorType =>
  parseEnum(text, OPERATOR_TYPE_PATTERNS),
);
