import { createAction } from '@reduxjs/toolkit';
import type { AuthUser } from '../../services/backendServices';

/** Auth has confirmed this user, after a sign-in or at start-up. */
export const sessionStarted = createAction<AuthUser>('session/started');

/** There is no user, or a different one. Every slice with account data resets on this action. */
export const sessionEnded = createAction('session/ended');
