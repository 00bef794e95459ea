import { FieldValue } from 'firebase-admin/firestore';
import { hashCamp } from '../../../server/src/import/writing/campContent';
import { listAffectedCellIds } from '../../../server/src/search/listAffectedCellIds';
import { getAdminFirestore } from '../../support/adminClient';
import { callFunction, createSignedInUser } from '../../support/callableClient';
import { buildCamp } from '../../support/campBuilders';
import { seedCamps } from '../../support/seedCamps';
import { waitForAssertion } from '../../support/waitForAssertion';

const LATITUDE = -30;

let user;
let camp;
let campReference;
let longitude = -140;

function expectCampNames(expectedNames, lat = LATITUDE) {
  return waitForAssertion(async () => {
    const request = { lat, lng: longitude, distance_miles: 5, page: 1 };
    const { camps } = await callFunction('searchCamps', request, user);
    expect(camps.map(({ name }) => name)).toEqual(expectedNames);
  });
}

describe('updateSearchIndex', () => {
  beforeEach(async () => {
    user ??= await createSignedInUser();
    // Each test has a cell of its own, so that the trigger of another test cannot rebuild it.
    longitude += 2;
    camp = buildCamp({ name: 'Original', lat: LATITUDE, lng: longitude });
    campReference = getAdminFirestore().doc(`camps/${camp.id}`);
  });

  it('adds a created camp', async () => {
    const { id, ...fields } = camp;
    await expectCampNames([]);

    await campReference.set(fields);

    await expectCampNames(['Original']);
  });

  it.each([
    ['is reactivated', { active: false }, { active: true }],
    ['becomes valid', { min_age: 'eight' }, { min_age: 8 }],
  ])('adds a camp that %s', async (_description, storedFields, changedFields) => {
    await seedCamps([{ ...camp, ...storedFields }]);
    await expectCampNames([]);

    await campReference.update(changedFields);

    await expectCampNames(['Original']);
  });

  describe('with an imported camp in the cache of searchCamps', () => {
    beforeEach(async () => {
      await seedCamps([camp]);
      await expectCampNames(['Original']);
    });

    it('shows an edit', async () => {
      await campReference.update({ name: 'Edited' });

      await expectCampNames(['Edited']);
    });

    it('shows an edit that also removes import_run_id', async () => {
      await campReference.update({ name: 'Edited', import_run_id: FieldValue.delete() });

      await expectCampNames(['Edited']);
    });

    it('moves the camp to another cell', async () => {
      await campReference.update({ lat: -35 });

      await expectCampNames(['Original'], -35);
      await expectCampNames([], LATITUDE);
    });

    it.each([
      ['is deactivated', { active: false }],
      ['gets an invalid field', { format: 'weekly' }],
      ['gets invalid coordinates', { lat: 'south' }],
    ])('removes the camp when it %s', async (_description, changedFields) => {
      await campReference.update(changedFields);

      await expectCampNames([]);
    });

    it('removes the camp when it is deleted', async () => {
      await campReference.delete();

      await expectCampNames([]);
    });
  });
});

describe('listAffectedCellIds', () => {
  const content = { name: 'Imported', lat: 40.7, lng: -74 };
  const importedCamp = { ...content, import_run_id: 'run-2', import_hash: hashCamp(content) };

  it.each([
    ['creates', undefined],
    ['updates', { ...importedCamp, import_run_id: 'run-1' }],
  ])('returns no cell when an import %s a camp', (_description, before) => {
    expect(listAffectedCellIds({ before, after: importedCamp })).toEqual([]);
  });

  it('returns the cell of a camp created from an edited copy of an imported camp', () => {
    const after = { ...importedCamp, name: 'Copy' };

    expect(listAffectedCellIds({ before: undefined, after })).toEqual(['dr5']);
  });

  it('returns one cell for a move inside it', () => {
    const after = { ...importedCamp, lat: 40.6 };

    expect(listAffectedCellIds({ before: importedCamp, after })).toEqual(['dr5']);
  });
});
