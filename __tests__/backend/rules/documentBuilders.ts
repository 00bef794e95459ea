export const EARLIER_TIME = new Date('2026-03-01T11:59:59.999Z');
const STORED_TIME = new Date('2026-03-01T12:00:00.000Z');
export const LATER_TIME = new Date('2026-03-01T12:00:00.001Z');

export function buildProfile(overrides = {}) {
  return {
    user_id: 'owner',
    email: 'owner@example.com',
    zip: '55401',
    lat: 44.9835,
    lng: -93.2683,
    summer_start: '2026-06-01',
    summer_end: '2026-08-30',
    child_ids: [],
    deleted_child_ids: [],
    created_at: STORED_TIME,
    updated_at: STORED_TIME,
    ...overrides,
  };
}

export function buildChild(overrides = {}) {
  return {
    user_id: 'owner',
    first_name: 'Ava',
    birth_year: 2016,
    created_at: STORED_TIME,
    updated_at: STORED_TIME,
    ...overrides,
  };
}

export function buildSave(overrides = {}) {
  return {
    user_id: 'owner',
    camp_id: 'camp',
    camp_name: 'Code Cabin',
    saved_at: STORED_TIME,
    updated_at: STORED_TIME,
    ...overrides,
  };
}

export function buildAssignment(overrides = {}) {
  return {
    user_id: 'owner',
    child_id: 'ava',
    camp_id: 'camp',
    session_id: 'session',
    camp_name: 'Code Cabin',
    start_date: '2026-07-06',
    end_date: '2026-07-10',
    created_at: STORED_TIME,
    updated_at: STORED_TIME,
    ...overrides,
  };
}

export function buildFeedback(overrides = {}) {
  return {
    user_id: 'owner',
    kind: 'idea',
    message: 'Add carpools',
    created_at: STORED_TIME,
    ...overrides,
  };
}

/** For each collection, a valid document and the stored documents that its creation requires. */
export const VALID_DOCUMENTS = {
  users: { path: 'users/owner', data: buildProfile(), prerequisites: {} },
  children: {
    path: 'children/ava',
    data: buildChild(),
    prerequisites: { 'users/owner': buildProfile({ child_ids: ['ava'] }) },
  },
  saves: { path: 'saves/owner_camp', data: buildSave(), prerequisites: {} },
  assignments: {
    path: 'assignments/assignment',
    data: buildAssignment(),
    prerequisites: { 'children/ava': buildChild(), 'saves/owner_camp': buildSave() },
  },
  feedback: { path: 'feedback/feedback', data: buildFeedback(), prerequisites: {} },
  camps: { path: 'camps/camp', data: { name: 'Code Cabin' }, prerequisites: {} },
  deleted_users: {
    path: 'deleted_users/owner',
    data: { expires_at: LATER_TIME },
    prerequisites: {},
  },
  search_index: { path: 'search_index/9zv', data: { payload: '[]' }, prerequisites: {} },
  search_index_metadata: {
    path: 'search_index_metadata/version',
    data: { version: '1' },
    prerequisites: {},
  },
  undeclared_collection: {
    path: 'undeclared_collection/owner',
    data: { user_id: 'owner' },
    prerequisites: {},
  },
};
