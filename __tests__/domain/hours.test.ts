import { formatHoursText, parseHours } from '@sunweeks/domain/hours';
import textCases from './fixtures/textCases.json';

describe('parseHours', () => {
  // The expected values in textCases.json are model-labelled.
  it.each(textCases.hours)('reads "$hours_text" as $expected', ({ hours_text, expected }) => {
    expect(parseHours(hours_text)).toEqual(expected);
  });

  it.each([
    ['09:00-15:00', '09:00', '15:00'],
    ['07:00-19:30', '07:00', '19:30'],
    ['6:00-21:00', '06:00', '21:00'],
    ['9-9:30am', '09:00', '09:30'],
    ['6-8pm', '18:00', '20:00'],
    ['7am-9pm', '07:00', '21:00'],
    ['12 noon - 4 pm daily', '12:00', '16:00'],
  ])('reads "%s" as %s to %s', (hoursText, start_time, end_time) => {
    expect(parseHours(hoursText)).toEqual({ start_time, end_time });
  });

  it.each([
    '7-9',
    '7am-7:30',
    '6:30-7pm',
    '9:00-00:00',
    '0:00-23:59',
    '3pm-9am',
    'Mon and Wed 9-12',
    undefined,
  ])('finds no single reading of "%s"', hoursText => {
    expect(parseHours(hoursText)).toBeNull();
  });
});

describe('formatHoursText', () => {
  it.each([
    ['9:00 AM - 3:30 PM', '9 am – 3:30 pm'],
    ['9-12', '9 am – noon'],
    ['9-12 or 1-4', '9-12 or 1-4'],
    [undefined, ''],
  ])('formats "%s" as "%s"', (hoursText, expectedText) => {
    expect(formatHoursText(hoursText)).toBe(expectedText);
  });
});
