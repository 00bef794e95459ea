import { parseActivities } from '../../../server/src/import/values/activities';
import { parseAgeRange } from '../../../server/src/import/values/ages';
import { cleanCell } from '../../../server/src/import/values/cleanCell';
import { parseDateRange } from '../../../server/src/import/values/dates';
import { parseFormat, parseOperatorType } from '../../../server/src/import/values/enums';
import { parseZip } from '../../../server/src/import/values/geography';
import { joinTimes } from '../../../server/src/import/values/hours';
import { normalizePrice } from '../../../server/src/import/values/prices';
import { parseWebUrl } from '../../../server/src/import/values/urls';

describe('parseDateRange', () => {
  it.each([
    '2027-06-21 - 2027-06-25',
    '2027-06-21-2027-06-25',
    '6/21/27-6/25/27',
    '6-21-2027 - 6-25-2027',
    '6/21 - 6/25/2027',
    '6/21-25/2027',
    'June 21–25, 2027',
    'Jun. 21st through Jun. 25th, 2027',
    'Mon, June 21 - Fri, June 25, 2027',
    'Mon-Fri, June 21-25, 2027',
    'June 21-25, 2027 (M-F)',
    'Week 1: June 21-25, 2027',
    '21-25 June 2027',
    '21-Jun-27 to 25-Jun-27',
  ])('reads %j as 21 to 25 June 2027', text => {
    expect(parseDateRange(text)).toEqual({ start_date: '2027-06-21', end_date: '2027-06-25' });
  });

  it.each([
    'Sept 3, 2027',
    '46633',
    '46633.0',
    '20270903',
    '9/3/2027 9am',
    '9/3/27 9:00a',
    'Sep 3, 2027 at 9:00 a.m.',
    '2027-09-03T23:30:00-05:00',
  ])('reads %j as one day', text => {
    expect(parseDateRange(text)).toEqual({ start_date: '2027-09-03', end_date: '2027-09-03' });
  });

  it('reads a range across two months', () => {
    expect(parseDateRange('June 28 - July 2, 2027')).toEqual({
      start_date: '2027-06-28',
      end_date: '2027-07-02',
    });
  });

  it.each([
    ['July 11-24', 'must include a year'],
    ['6/21 - 6/25', 'must include a year'],
    ['6/21-25', 'must include a year'],
    ['2/29/2027', '2027 has no month 2, day 29'],
    ['0/5/2027', '2027 has no month 0, day 5'],
    ['June 28-2, 2027', 'must not end before the start date, 2027-06-28'],
    ['6/21/2027 - 6/25/2072', 'must span at most 366 days'],
    ['6/21/1927', 'must have a year from 2000 to 2099'],
    ['June 21-25, July 5-9, 2027', 'must be one date or one range'],
    ['7/6/2027 - 8/2027', 'must be one date or one range'],
    ['Mon-Wed, June 7-30, 2027', 'must be one date or one range'],
    ['June 2027', 'must be one date or one range'],
    ['01.02.2027', 'must be one date or one range'],
    ['TBD', 'must be one date or one range'],
  ])('refuses %j', (text, expectedReason) => {
    expect(() => parseDateRange(text)).toThrow(expectedReason);
  });
});

describe('parseAgeRange', () => {
  it.each([
    ['6-12', 6, 12],
    ['Ages 8 – 14', 8, 14],
    ['6 to 12 years old', 6, 12],
    ['6yrs.-12yrs.', 6, 12],
    ['aged 6-12', 6, 12],
    ['6-12 year olds', 6, 12],
    ['6-12 y/o', 6, 12],
    ['7+', 7, 99],
    ['7-up', 7, 99],
    ['7 & up', 7, 99],
    ['12 and under', 0, 12],
    ['All ages', 0, 99],
    ['8', 8, 8],
    ['5 Years 6 Months - 8 Years', 5, 8],
    ['3½-5.5', 3, 5],
    ['18-36 months', 1, 3],
  ])('reads %j as %i to %i', (text, min_age, max_age) => {
    expect(parseAgeRange(text)).toEqual({ min_age, max_age });
  });

  it.each([
    ['Grades 3-5', 'not a school grade'],
    ['K-5', 'not a school grade'],
    ['1st-4th', 'not a school grade'],
    ['12-Jun', 'not a date'],
    ['2027-06-12', 'not a date'],
    ['12-6', 'below the minimum age'],
    ['5-7, 8-12', 'must be one age range'],
    ['0-0', 'must have a maximum above 0'],
    ['6,7', 'must be in years'],
    ['-5', 'must be in years'],
    ['6-120', 'must be at most 99'],
  ])('refuses %j', (text, expectedReason) => {
    expect(() => parseAgeRange(text)).toThrow(expectedReason);
  });
});

describe('joinTimes', () => {
  it.each([
    ['9am', '4 p.m.'],
    ['09:00:00', '16:00:00'],
    ['9:00', '4:00 PM'],
    ['0.375', '0.666666667'],
  ])('reads %j and %j as 9:00 AM - 4:00 PM', (startText, endText) => {
    expect(joinTimes(startText, endText)).toBe('9:00 AM - 4:00 PM');
  });

  it('keeps times as typed when they lack AM or PM', () => {
    expect(joinTimes('5:00', '8:00')).toBe('5:00 - 8:00');
  });

  it('does not read 8:30 after an evening start as the morning', () => {
    expect(joinTimes('6:00 PM', '8:30')).toBe('6:00 PM - 8:30');
  });

  it('reads "12:00 Noon"', () => {
    expect(joinTimes('9:00a', '12:00 Noon')).toBe('9:00 AM - 12:00 PM');
  });

  it('labels a start time that has no end time', () => {
    expect(joinTimes('noon', '')).toBe('Starts 12:00 PM');
  });
});

describe('parseActivities', () => {
  it.each([
    ['sports;outdoor', ['sports', 'outdoor']],
    ['Nature / S.T.E.M.', ['outdoor', 'STEM']],
    ['Martial Arts', ['sports']],
    ['Language Arts', ['academic']],
    ['Track & Field', ['sports']],
    ['E-Sports', ['other']],
    ['Party Smarts', ['other']],
  ])('maps %j to %j', (text, expectedActivities) => {
    expect(parseActivities(text)).toEqual(expectedActivities);
  });
});

describe('parseZip', () => {
  it.each(['02906', '2906', '2906.0', '02906-1234', '029061234', '29061234'])(
    'reads %j as 02906',
    text => {
      expect(parseZip(text)).toBe('02906');
    },
  );

  it.each(['29', '554011', 'K1A 0B1'])('refuses %j', text => {
    expect(() => parseZip(text)).toThrow('must be a 5-digit ZIP');
  });
});

describe('parseWebUrl', () => {
  it.each([
    ['example.com/a?b=1', 'https://example.com/a?b=1'],
    ['HTTP://example.com/Camp', 'http://example.com/Camp'],
  ])('reads %j as %j', (text, expectedUrl) => {
    expect(parseWebUrl(text)).toBe(expectedUrl);
  });

  it.each([
    'office@example.com',
    'javascript:alert(1)',
    'See flyer',
    'flyer.pdf',
    'https://example.com/regis…',
    'example.com or example.org',
    'https://',
  ])('returns undefined for %j', text => {
    expect(parseWebUrl(text)).toBeUndefined();
  });
});

describe('normalizePrice', () => {
  it.each([
    ['1040', '$1,040'],
    ['$325.00', '$325'],
    ['176.79999999999998', '$176.80'],
    ['0', '$0'],
    ['1.040', '1.040'],
    ['$65 a day', '$65 a day'],
  ])('writes %j as %j', (text, expectedText) => {
    expect(normalizePrice(text)).toBe(expectedText);
  });
});

describe('enumerations', () => {
  it('reads a synonym of an operator type', () => {
    expect(parseOperatorType('Non-Profit')).toBe('private');
  });

  it('refuses a value that names both formats', () => {
    expect(() => parseFormat('Day & Overnight')).toThrow('must be day or overnight');
  });
});

describe('cleanCell', () => {
  it.each([
    ['<b>Arts &amp; Crafts</b>&nbsp;', 'Arts & Crafts'],
    ['<Code/> Camp', '<Code/> Camp'],
    ['example.com/?a=1&copy=2', 'example.com/?a=1&copy=2'],
    ['Cafe\u0301\u200b\n Camp', 'Café Camp'],
    ['Ｄａｙ', 'Day'],
    ['N/A', ''],
  ])('reads %j as %j', (cell, expectedText) => {
    expect(cleanCell(cell, 'name')).toBe(expectedText);
  });

  it('keeps the paragraphs of a description', () => {
    expect(cleanCell('<p>Swim.</p><p class="x">Hike.</p>', 'description')).toBe('Swim.\nHike.');
  });
});
