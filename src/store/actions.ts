// Actions that several slices handle.
import {createAction} from '@reduxjs/toolkit';
import type {Session} from '../api/generated';

export const signedIn = createAction<Session>('session/signedIn');

export const signedOut = createAction('session/signedOut');

/** The server refused the token. The screens stay while the user signs in again. */
export const sessionExpired = createAction('session/expired');

/** Clears saved results, opened profiles and recent searches. */
export const historyCleared = createAction('history/cleared');
