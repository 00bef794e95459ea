import { v4 as createUuid } from 'uuid';
import type { ChildFields } from '@sunweeks/domain/pendingWrite';
import { selectChildren, selectDocuments } from '../selectors/documentSelectors';
import type { AppThunk } from '../storeTypes';
import { enqueueWrite, listUpdateTimes } from './enqueueWrite';

/** Returns the new child's id. */
export function addChild(fields: ChildFields): AppThunk<string> {
  return (dispatch, getState) => {
    const childId = createUuid();
    // The new child sorts last even when this device's clock is slow.
    const creationTimes = selectChildren(getState()).map(child => child.created_at);
    dispatch(enqueueWrite({ type: 'add_child', child_id: childId, fields }, creationTimes));
    return childId;
  };
}

/** Queues only the fields that differ, so that another device's edit of the other field survives. */
export function updateChild(childId: string, values: Partial<ChildFields>): AppThunk {
  return (dispatch, getState) => {
    const child = selectDocuments(getState()).children[childId];
    const fields: Partial<ChildFields> = {};
    if (values.first_name !== undefined && values.first_name !== child?.first_name) {
      fields.first_name = values.first_name;
    }
    if (values.birth_year !== undefined && values.birth_year !== child?.birth_year) {
      fields.birth_year = values.birth_year;
    }
    if (Object.keys(fields).length > 0) {
      dispatch(
        enqueueWrite({ type: 'update_child', child_id: childId, fields }, listUpdateTimes(child)),
      );
    }
  };
}

/** Also deletes the child's assignments. The saves remain. */
export function deleteChild(childId: string): AppThunk {
  return (dispatch, getState) => {
    const child = selectDocuments(getState()).children[childId];
    if (child) {
      dispatch(enqueueWrite({ type: 'delete_child', child_id: childId }, [child.updated_at]));
    }
  };
}
