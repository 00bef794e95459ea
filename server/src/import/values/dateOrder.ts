const NUMERIC_DATE_PATTERN = /(?<![\d/])(\d\d?)\/(\d\d?)(?!\d)|(?<![\d/-])(\d\d?)-(\d\d?)-\d\d/g;
const MONTH_COUNT = 12;
const MAX_DAY = 31;

export function hasNumericDate(text: string): boolean {
  return text.search(NUMERIC_DATE_PATTERN) !== -1;
}

/**
 * Returns a text such as "21/6/2027" that is valid only with the day first, unless another of
 * `texts` is valid only with the month first. In such a file, "5/7/2027" cannot be read as May 7.
 */
export function findDayFirstDate(texts: Iterable<string>): string | undefined {
  let dayFirstText: string | undefined;
  for (const text of texts) {
    for (const match of text.matchAll(NUMERIC_DATE_PATTERN)) {
      const firstNumber = Number(match[1] ?? match[3]);
      const secondNumber = Number(match[2] ?? match[4]);
      if (firstNumber <= MONTH_COUNT && secondNumber > MONTH_COUNT) {
        return undefined;
      }
      if (firstNumber > MONTH_COUNT && firstNumber <= MAX_DAY && secondNumber <= MONTH_COUNT) {
        dayFirstText ??= text;
      }
    }
  }
  return dayFirstText;
}
