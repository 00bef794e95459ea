import type { PreviewPage } from '../../browser/PreviewPage';

const DOCUMENTS_STORAGE_KEY = 'sunweeks:documents';

/** Reproduces a connection that stalls after the profile has loaded. */
export async function restartWithProfileOnly(preview: PreviewPage): Promise<void> {
  await preview.page.addInitScript(storageKey => {
    const documents = JSON.parse(localStorage.getItem(storageKey) ?? '{}');
    const loadedCollections = JSON.stringify(['users']);
    localStorage.setItem(storageKey, JSON.stringify({ ...documents, loadedCollections }));
  }, DOCUMENTS_STORAGE_KEY);
  await preview.stallRequests(/google\.firestore/);
  await preview.page.reload();
}
