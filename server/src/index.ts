import { initializeApp } from 'firebase-admin/app';

initializeApp();

export * from './search/searchFunctions';
export { deleteAccount } from './account/deleteAccount';
