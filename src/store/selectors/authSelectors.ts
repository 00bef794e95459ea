import type { AuthUser } from '../../services/backendServices';
import type { RootState } from '../storeTypes';
import { selectProfile } from './documentSelectors';
import { selectIsServerUnreachable } from './syncSelectors';

/** `profile_unavailable`: no profile is cached and the server cannot be reached. */
export type AppPhase =
  'starting' | 'signed_out' | 'loading_profile' | 'profile_unavailable' | 'onboarding' | 'ready';

export function selectUser(state: RootState): AuthUser | null {
  return state.auth.user;
}

export function selectAppPhase(state: RootState): AppPhase {
  if (!state.device.isRehydrated) {
    return 'starting';
  }
  if (state.auth.user === null) {
    return state.auth.hasAuthStarted ? 'signed_out' : 'starting';
  }
  if (selectProfile(state) !== null) {
    return 'ready';
  }
  if (state.documents.isProfileMissing) {
    return 'onboarding';
  }
  return selectIsServerUnreachable(state) ? 'profile_unavailable' : 'loading_profile';
}
