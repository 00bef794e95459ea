import { buildCamp } from '../../support/campBuilders';
import { getLatitudeAtDistance, listCampIds, searchInMemory } from './searchInMemory';

async function getMatchKind(keyword, name) {
  const camp = buildCamp({ name, activities: ['other'], town: '', description: '' });
  const { total_count, is_fuzzy_match } = await searchInMemory([camp], { keyword });
  if (total_count === 0) {
    return 'none';
  }
  return is_fuzzy_match ? 'fuzzy' : 'exact';
}

describe('exact matching', () => {
  it.each([
    ['name', { name: 'Pottery Wheel' }, 'pottery'],
    ['activities', { activities: ['arts', 'theater'] }, 'theater'],
    ['town', { town: 'Saint Paul' }, 'paul'],
    ['description', { description: 'Campers paddle canoes.' }, 'canoe'],
  ])('searches the %s', async (_fieldName, fields, keyword) => {
    const camps = [buildCamp({ id: 'match', ...fields }), buildCamp()];

    expect(listCampIds(await searchInMemory(camps, { keyword }))).toEqual(['match']);
  });

  it('matches "dekalb" to the postal spelling "De Kalb"', async () => {
    const camps = [buildCamp({ id: 'match', town: 'De Kalb' }), buildCamp()];

    expect(listCampIds(await searchInMemory(camps, { keyword: 'dekalb' }))).toEqual(['match']);
  });

  it.each([
    ['soc', 'Soccer Stars'],
    ['STARS soccer', 'Soccer Stars'],
    ['  soccer\tstars ', 'Soccer Stars'],
    ['futbol', 'Fútbol Club'],
    ['FÚTBOL', 'Futbol Club'],
    ['fu\u0301tbol', 'Fútbol Club'],
    ['sjolunden', 'Sjølunden'],
    ['fussball', 'Fußball'],
    ['oahu', 'Oʻahu Surf'],
    ['lego', 'LEGO® Builders'],
    ['LEGO®', 'Lego Builders'],
    ['LEGO™', 'Lego Builders'],
    ['soccer ⚽️', 'Soccer Stars'],
    ['arts & crafts', 'Arts and Crafts'],
    ['arts and crafts', 'Arts & Crafts'],
    ['crafts', 'Arts+Crafts'],
    ["kid's", 'Kids Cook'],
    ['kids', 'Kid’s Kitchen'],
    ['kid’s', "Kids' Kitchen"],
    ["o'fallon", 'O Fallon Swim'],
    ['ofallon', "O'Fallon Swim"],
    ['3D', '3d Printing'],
    ['3d', '3-D Printing'],
    ['hip hop', 'Hip-Hop Dance'],
    ['hiphop', 'Hip-Hop Dance'],
    ['steam', 'S.T.E.A.M. Week'],
    ['c++', 'Games in C++'],
    ['C#', 'Unity and c#'],
    ['d&d', 'D&D Quest'],
    ['(chess', 'Chess Club'],
    ['ШАХМ', 'Клуб шахматы'],
    ['ΧΟΡΟΣ', 'Χορόσχολη'],
    ['태권', '여름 태권도'],
    ['عرب', 'مخيم عربي'],
    ['हिंदी', 'हिंदी शिविर'],
    ['夏令营', '中文夏令营'],
    ['lego', '儿童LEGO营'],
  ])('matches %j to %j', async (keyword, name) => {
    expect(await getMatchKind(keyword, name)).toBe('exact');
  });

  it.each([
    ['ball', 'Football Stars'],
    ['soccer tennis', 'Soccer Stars'],
    ['c++', 'Cooking Camp'],
    ['c#', 'Games in C++'],
    ['d&d', 'Dance Days'],
    ['3d', 'Grade 3 Drama'],
    ['s.*r', 'Soccer'],
    ['soccer|tennis', 'Soccer'],
    ['[a-z]+', 'Soccer'],
    ['\\w', 'Soccer'],
    ['маты', 'Клуб шахматы'],
    // uFuzzy reserves this string, and throws when it is a term.
    ['eexxaacctt', 'Soccer'],
  ])('does not match %j to %j', async (keyword, name) => {
    expect(await getMatchKind(keyword, name)).toBe('none');
  });

  it.each(['', '   ', '?!', '.*', '&', '\\', '_', '\ud83d'])(
    'treats %j as no keyword',
    async keyword => {
      expect(await getMatchKind(keyword, 'Soccer')).toBe('exact');
    },
  );
});

describe('the retry with typos', () => {
  const chessCamp = buildCamp({ id: 'chess', name: 'Chess Club', format: 'overnight' });
  const chefsCamp = buildCamp({ id: 'chefs', name: 'Junior Chefs', format: 'day' });

  it.each([
    ['a missing letter', 'socer', 'Soccer Stars'],
    ['an extra letter', 'socccer', 'Soccer Stars'],
    ['a wrong letter', 'soccar', 'Soccer Stars'],
    ['transposed letters', 'scocer', 'Soccer Stars'],
    ['transposed letters in a term of three letters', 'atr', 'Art Studio'],
    ['a missing letter in a term of four letters', 'dnce', 'Dance Days'],
    ['a typo in a term of 24 letters', `${'a'.repeat(23)}b`, 'a'.repeat(24)],
    ['a typo in a prefix', 'gimnas', 'Gymnastics'],
    ['one typo in each term', 'socer satrs', 'Soccer Stars'],
    ['a typo beside a term with symbols', 'c++ programing', 'C++ Programming'],
    ['a typo in Cyrillic', 'шахмоты', 'Клуб шахматы'],
  ])('allows %s', async (_description, keyword, name) => {
    expect(await getMatchKind(keyword, name)).toBe('fuzzy');
  });

  it.each([
    ['two typos in one term', 'sokker', 'Soccer Stars'],
    ['a wrong first letter', 'jockey', 'Hockey Stars'],
    ['a wrong letter in a term of four letters', 'golf', 'Gold Rush'],
    ['a wrong digit', '20261', 'Route 20271'],
    ['a typo in a term of 25 letters', `${'a'.repeat(24)}b`, 'a'.repeat(25)],
  ])('does not match %s', async (_description, keyword, name) => {
    expect(await getMatchKind(keyword, name)).toBe('none');
  });

  it('is skipped when the area has an exact match', async () => {
    const response = await searchInMemory([chessCamp, chefsCamp], { keyword: 'chess' });

    expect(listCampIds(response)).toEqual(['chess']);
  });

  it('is skipped when another filter excludes the exact match', async () => {
    const request = { keyword: 'chess', format: 'day' };

    expect(await searchInMemory([chessCamp, chefsCamp], request)).toMatchObject({ total_count: 0 });
  });

  it('runs when the only exact match is outside the radius', async () => {
    const distantChessCamp = { ...chessCamp, lat: getLatitudeAtDistance(26) };

    const response = await searchInMemory([distantChessCamp, chefsCamp], { keyword: 'chess' });

    expect(response).toMatchObject({ camps: [{ id: 'chefs' }], is_fuzzy_match: true });
  });

  it('is not reported when another filter excludes its matches', async () => {
    const response = await searchInMemory([chefsCamp], { keyword: 'chess', format: 'overnight' });

    expect(response.is_fuzzy_match).toBe(false);
  });
});
