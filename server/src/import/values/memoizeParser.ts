import { LRUCache } from 'lru-cache';

const MAX_ENTRY_COUNT = 1000;

/** Caches the results of a pure parser, because a column repeats few texts over many rows. */
export function memoizeParser<Value extends NonNullable<unknown>>(
  parseText: (text: string) => Value,
): (text: string) => Value {
  const cache = new LRUCache<string, Value>({
    max: MAX_ENTRY_COUNT,
    memoMethod: text => parseText(text),
  });
  return text => cache.memo(text);
}
