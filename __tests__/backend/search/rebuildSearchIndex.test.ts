import { WriteBatch } from 'firebase-admin/firestore';
import { listDocumentIds } from '../../../server/src/search/indexDocuments';
import { createIndexReader } from '../../../server/src/search/indexReader';
import { rebuildCell } from '../../../server/src/search/rebuildCell';
import { rebuildSearchIndex } from '../../../server/src/search/rebuildSearchIndex';
import { getAdminFirestore } from '../../support/adminClient';
import { buildCamp, buildSession } from '../../support/campBuilders';
import { seedCamps, writeCamps } from '../../support/seedCamps';
import { createProjectId, searchDatabase } from './isolatedDatabase';
import { buildLargeCamps } from './largeCamps';

const CELL_ID = '9zv';
const camp = buildCamp({ id: 'camp', name: 'Original' });

let firestore;

async function searchCampNames(overrides = {}) {
  return (await searchDatabase(firestore, overrides)).camps.map(({ name }) => name);
}

/** Reindexes, and runs `action` between the scan of `camps` and the first write. */
async function reindexWithActionAfterScan(action) {
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function () {
    await action();
    return this.commit();
  });
  await rebuildSearchIndex(firestore);
}

beforeEach(() => {
  firestore = getAdminFirestore(createProjectId());
});

afterEach(() => jest.restoreAllMocks());

describe('rebuildSearchIndex', () => {
  it('accepts an empty catalog', async () => {
    expect(await rebuildSearchIndex(firestore)).toEqual({
      campCount: 0,
      cellCount: 0,
      warnings: [],
    });
  });

  it('makes only the valid, active camps searchable', async () => {
    await writeCamps(firestore, [camp, buildCamp({ active: false }), buildCamp({ min_age: '8' })]);

    await rebuildSearchIndex(firestore);

    expect(await searchCampNames()).toEqual(['Original']);
  });

  it('reports each skipped camp and session with its field', async () => {
    await writeCamps(firestore, [
      buildCamp({ id: 'a', lat: '44.9' }),
      buildCamp({ id: 'b', sessions: [buildSession({ end_date: '2026-06-31' })] }),
    ]);

    expect(await rebuildSearchIndex(firestore)).toEqual({
      campCount: 1,
      cellCount: 1,
      warnings: [
        'camps/a: lat must be a number from -90 to 90; received "44.9"',
        'camps/b: sessions[0]: end_date must be a date in YYYY-MM-DD form; received "2026-06-31"',
      ],
    });
  });

  it('deletes the shards of a cell that became empty', async () => {
    await seedCamps([camp], firestore);
    await writeCamps(firestore, [{ ...camp, lat: 40.7, lng: -74 }]);

    await rebuildSearchIndex(firestore);

    expect(await listDocumentIds(firestore.collection('search_index'))).toEqual(['dr5_00']);
  });

  it('replaces damaged shards', async () => {
    await seedCamps([camp], firestore);
    await firestore.doc('search_index/9zv_00').set({ payload: 'damaged' });
    await firestore.doc('search_index/9zv_unknown').set({ payload: 'damaged' });

    await rebuildSearchIndex(firestore);

    expect(await searchCampNames()).toEqual(['Original']);
  });

  it('invalidates the cache of a running instance', async () => {
    const reader = createIndexReader(firestore);
    const loadCamps = async () => (await reader.openCurrentIndex())(CELL_ID);
    await seedCamps([camp], firestore);
    await loadCamps();
    await writeCamps(firestore, [{ ...camp, name: 'Imported' }]);

    await rebuildSearchIndex(firestore);

    expect(await loadCamps()).toMatchObject([{ name: 'Imported' }]);
  });

  it('writes the other cells when one cell fails', async () => {
    await writeCamps(firestore, [camp, buildCamp({ id: 'other', name: 'Other', lat: 40.7 })]);

    const reindexPromise = reindexWithActionAfterScan(() => Promise.reject(new Error('denied')));

    await expect(reindexPromise).rejects.toThrow('denied');
    expect(await searchCampNames({ lat: 40.7 })).toEqual(['Other']);
  });

  it('keeps the previous camps searchable until their cell is replaced', async () => {
    await seedCamps([camp], firestore);
    await writeCamps(firestore, [{ ...camp, name: 'Imported' }]);
    let namesDuringReindex;

    await reindexWithActionAfterScan(async () => {
      namesDuringReindex = await searchCampNames();
    });

    expect(namesDuringReindex).toEqual(['Original']);
  });

  describe.each([
    ['an indexed cell', () => seedCamps([camp], firestore)],
    ['a new cell', () => writeCamps(firestore, [camp])],
  ])('when another writer changes %s after the scan', (_description, prepareCell) => {
    beforeEach(prepareCell);

    it("keeps a curator's edit", async () => {
      await reindexWithActionAfterScan(() => seedCamps([{ ...camp, name: 'Edited' }], firestore));

      expect(await searchCampNames()).toEqual(['Edited']);
    });

    it('does not restore a deleted camp', async () => {
      await reindexWithActionAfterScan(async () => {
        await firestore.doc('camps/camp').delete();
        await rebuildCell(firestore, CELL_ID);
      });

      expect(await searchCampNames()).toEqual([]);
    });

    it('keeps the result of a later import', async () => {
      await reindexWithActionAfterScan(async () => {
        await writeCamps(firestore, [{ ...camp, name: 'Imported' }]);
        await rebuildSearchIndex(firestore);
      });

      expect(await searchCampNames()).toEqual(['Imported']);
    });
  });
});

describe('rebuildCell', () => {
  it('stores a cell that is larger than one document', async () => {
    await seedCamps(buildLargeCamps(12), firestore);

    expect((await searchDatabase(firestore)).total_count).toBe(12);
  });

  it('deletes the surplus shards of a cell that shrank', async () => {
    const camps = buildLargeCamps(6);
    await seedCamps(camps, firestore);

    await seedCamps(
      camps.map(largeCamp => ({ ...largeCamp, description: '' })),
      firestore,
    );

    expect(await listDocumentIds(firestore.collection('search_index'))).toEqual(['9zv_00']);
  });

  it('leaves out a camp on its edge that belongs to the neighbouring cell', async () => {
    await writeCamps(firestore, [buildCamp({ lat: 43.59375 })]);

    await rebuildCell(firestore, CELL_ID);

    expect(await listDocumentIds(firestore.collection('search_index'))).toEqual([]);
  });

  it('loses no camp when two calls for one cell run at once', async () => {
    await Promise.all([seedCamps([buildCamp()], firestore), seedCamps([buildCamp()], firestore)]);

    expect((await searchDatabase(firestore)).total_count).toBe(2);
  });
});
