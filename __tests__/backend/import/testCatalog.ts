import { runImport } from '../../../server/src/import/runImport';
import { createIndexReader } from '../../../server/src/search/indexReader';
import { runSearch } from '../../../server/src/search/runSearch';
import { getAdminFirestore } from '../../support/adminClient';
import { createProjectId } from '../search/isolatedDatabase';
import { writeCsv } from './importFiles';

const MINNEAPOLIS_SEARCH = { lat: 44.98, lng: -93.27, distance_miles: 25, page: 1 };

/** Returns an empty database of its own, with functions that import into it and read it. */
export function createTestCatalog() {
  const projectId = createProjectId();
  const firestore = getAdminFirestore(projectId);
  const indexReader = createIndexReader(firestore);

  async function importRows(rows, options = {}) {
    const lines = [];
    const exitCode = await runImport(firestore, writeCsv(...rows), options, line =>
      lines.push(line),
    );
    return { exitCode, output: lines.join('\n'), summary: lines.at(-1) };
  }

  async function listCamps() {
    const { docs } = await firestore.collection('camps').orderBy('name').get();
    return docs.map(snapshot => ({ id: snapshot.id, ...snapshot.data() }));
  }

  async function getFirstCamp() {
    return (await listCamps())[0];
  }

  async function editFirstCamp(fields) {
    await firestore.doc(`camps/${(await getFirstCamp()).id}`).update(fields);
  }

  async function searchCamps() {
    return runSearch(await indexReader.openCurrentIndex(), MINNEAPOLIS_SEARCH);
  }

  /** Runs `action` after an import has read a batch of camps and before it writes them. */
  function runAfterNextRead(action) {
    jest.spyOn(firestore, 'getAll').mockImplementationOnce(async (...references) => {
      const snapshots = await Object.getPrototypeOf(firestore).getAll.apply(firestore, references);
      await action();
      return snapshots;
    });
  }

  return {
    projectId,
    firestore,
    importRows,
    listCamps,
    getFirstCamp,
    editFirstCamp,
    searchCamps,
    runAfterNextRead,
  };
}
