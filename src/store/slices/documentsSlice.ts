import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import {
  applyDocumentChange,
  areDocumentsEqual,
  createEmptyDocuments,
  USER_COLLECTIONS,
  type UserCollection,
  type UserDocuments,
} from '@sunweeks/domain/documentChanges';
import {
  assignmentSchema,
  childSchema,
  profileSchema,
  saveSchema,
} from '@sunweeks/domain/userDocuments';
import type { CollectionSnapshot } from '../../services/backendServices';
import type { StoredFormat } from '../persistence/persistSlice';
import { writeAcknowledged } from './queueSlice';
import { sessionEnded } from './sessionActions';

export interface DocumentsState {
  /** The last known server state. Selectors apply the pending writes over it. */
  confirmed: UserDocuments;
  /** The collections that have had a server snapshot since the sign-in. */
  loadedCollections: UserCollection[];
  /** Not persisted: only a server response in this run of the app opens onboarding. */
  isProfileMissing: boolean;
}

export const documentsStoredFormat: StoredFormat = {
  key: 'documents',
  version: 1,
  schema: z.object({
    confirmed: z.object({
      users: z.record(z.string(), profileSchema),
      children: z.record(z.string(), childSchema),
      saves: z.record(z.string(), saveSchema),
      assignments: z.record(z.string(), assignmentSchema),
    }),
    loadedCollections: z.array(z.enum(USER_COLLECTIONS)),
  }),
};

const initialState: DocumentsState = {
  confirmed: createEmptyDocuments(),
  loadedCollections: [],
  isProfileMissing: false,
};

type DocumentsById = CollectionSnapshot['documentsById'];

/** Takes only the changed documents, because the others can predate an acknowledged write. */
function applySnapshot(
  previous: DocumentsById,
  { documentsById, changedIds }: CollectionSnapshot,
): DocumentsById {
  if (changedIds === undefined) {
    return documentsById;
  }
  const changedIdSet = new Set(changedIds);
  return Object.fromEntries([
    ...Object.entries(previous).filter(([id]) => !changedIdSet.has(id)),
    ...Object.entries(documentsById).filter(([id]) => changedIdSet.has(id)),
  ]);
}

/** Keeps the identity of whatever is equal, so that it is neither rendered nor stored again. */
function reuseEqualDocuments(previous: DocumentsById, received: DocumentsById): DocumentsById {
  const merged: DocumentsById = {};
  for (const [id, document] of Object.entries(received)) {
    const previousDocument = previous[id];
    const isUnchanged = previousDocument && areDocumentsEqual(previousDocument, document);
    merged[id] = isUnchanged ? previousDocument : document;
  }
  return shallowEqual(previous, merged) ? previous : merged;
}

export const documentsSlice = createSlice({
  name: 'documents',
  initialState,
  reducers: {
    snapshotReceived(state, { payload }: PayloadAction<CollectionSnapshot>) {
      const { collection } = payload;
      const confirmed: Record<UserCollection, DocumentsById> = state.confirmed;
      const previous = original(confirmed)[collection];
      const documentsById = applySnapshot(previous, payload);
      confirmed[collection] = reuseEqualDocuments(previous, documentsById);
      if (!state.loadedCollections.includes(collection)) {
        state.loadedCollections.push(collection);
      }
      if (collection === 'users') {
        state.isProfileMissing = Object.keys(documentsById).length === 0;
      }
    },
  },
  extraReducers: builder => {
    builder
      // A transaction resolves before the listeners report its changes.
      .addCase(writeAcknowledged, (state, { payload }) => {
        payload.changes.forEach(change => applyDocumentChange(state.confirmed, change));
      })
      .addCase(sessionEnded, () => initialState);
  },
});

export const { snapshotReceived } = documentsSlice.actions;
