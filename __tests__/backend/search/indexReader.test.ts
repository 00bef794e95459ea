import { Query } from 'firebase-admin/firestore';
import { createIndexReader } from '../../../server/src/search/indexReader';
import { getAdminFirestore } from '../../support/adminClient';
import { buildCamp } from '../../support/campBuilders';
import { seedCamps } from '../../support/seedCamps';
import { createProjectId } from './isolatedDatabase';

const description = 'a'.repeat(10_000);
const minneapolisCamp = buildCamp({ name: 'Minneapolis', description });
const newYorkCamp = buildCamp({ name: 'New York', lat: 40.7, lng: -74, description });
const seattleCamp = buildCamp({ name: 'Seattle', lat: 47.6, lng: -122.3, description });
const [MINNEAPOLIS_CELL_ID, NEW_YORK_CELL_ID, SEATTLE_CELL_ID] = ['9zv', 'dr5', 'c23'];
const TWO_CELLS_BYTES = 25_000;

let firestore;
let querySpy;

async function loadCampNames(reader, cellId) {
  const loadCellCamps = await reader.openCurrentIndex();
  return (await loadCellCamps(cellId)).map(camp => camp.name);
}

/** Loads the cells in order, and returns the number of queries that each one took. */
async function countQueries(reader, cellIds) {
  const queryCounts = [];
  for (const cellId of cellIds) {
    querySpy.mockClear();
    await loadCampNames(reader, cellId);
    queryCounts.push(querySpy.mock.calls.length);
  }
  return queryCounts;
}

beforeEach(async () => {
  firestore = getAdminFirestore(createProjectId());
  await seedCamps([minneapolisCamp, newYorkCamp, seattleCamp], firestore);
  querySpy = jest.spyOn(Query.prototype, 'get');
});

afterEach(() => querySpy.mockRestore());

describe('createIndexReader', () => {
  it.each([
    ['a cell with camps', NEW_YORK_CELL_ID],
    ['an empty cell', '000'],
  ])('queries %s only once', async (_description, cellId) => {
    expect(await countQueries(createIndexReader(firestore), [cellId, cellId])).toEqual([1, 0]);
  });

  it('shares one query between concurrent loads of a cell', async () => {
    const loadCellCamps = await createIndexReader(firestore).openCurrentIndex();

    await Promise.all([loadCellCamps(NEW_YORK_CELL_ID), loadCellCamps(NEW_YORK_CELL_ID)]);

    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  it('reloads a cached cell after the index changes', async () => {
    const reader = createIndexReader(firestore);
    await loadCampNames(reader, NEW_YORK_CELL_ID);

    await seedCamps([{ ...newYorkCamp, name: 'Renamed' }], firestore);

    expect(await loadCampNames(reader, NEW_YORK_CELL_ID)).toEqual(['Renamed']);
  });

  it('does not serve a slow read of the old version as the new version', async () => {
    const reader = createIndexReader(firestore);
    querySpy.mockImplementationOnce(async function () {
      const oldSnapshot = await this.get();
      await seedCamps([{ ...newYorkCamp, name: 'Renamed' }], firestore);
      await reader.openCurrentIndex();
      return oldSnapshot;
    });
    await loadCampNames(reader, NEW_YORK_CELL_ID);

    expect(await loadCampNames(reader, NEW_YORK_CELL_ID)).toEqual(['Renamed']);
  });

  it('does not cache a failed read', async () => {
    const reader = createIndexReader(firestore);
    querySpy.mockRejectedValueOnce(new Error('unavailable'));
    await expect(loadCampNames(reader, NEW_YORK_CELL_ID)).rejects.toThrow('unavailable');

    expect(await loadCampNames(reader, NEW_YORK_CELL_ID)).toEqual(['New York']);
  });

  it('evicts the least recently used cell past maxCacheBytes', async () => {
    const reader = createIndexReader(firestore, TWO_CELLS_BYTES);
    await countQueries(reader, [MINNEAPOLIS_CELL_ID, NEW_YORK_CELL_ID, SEATTLE_CELL_ID]);

    const queryCounts = await countQueries(reader, [
      SEATTLE_CELL_ID,
      NEW_YORK_CELL_ID,
      MINNEAPOLIS_CELL_ID,
    ]);

    expect(queryCounts).toEqual([0, 0, 1]);
  });

  it.each([1, 12_000])(
    'loads cells that together exceed a cache of %i bytes',
    async maxCacheBytes => {
      const loadCellCamps = await createIndexReader(firestore, maxCacheBytes).openCurrentIndex();

      const cells = await Promise.all([MINNEAPOLIS_CELL_ID, NEW_YORK_CELL_ID].map(loadCellCamps));

      expect(cells.flat().map(camp => camp.name)).toEqual(['Minneapolis', 'New York']);
    },
  );
});
