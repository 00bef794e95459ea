import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { deleteAccount } from './account/deleteAccount';
export { searchCamps } from './search/searchCamps';
export { updateSearchIndex } from './search/updateSearchIndex';
export { resolveZip } from './zip/resolveZip';
