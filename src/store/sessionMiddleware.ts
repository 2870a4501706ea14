import {isRejectedWithValue, type Middleware} from '@reduxjs/toolkit';
import {api, getErrorCode, tagTypes} from '../api';
import {historyCleared, signedIn, signedOut} from './actions';
import type {RootState} from './rootReducer';

/** Keeps the API cache from showing the data of an earlier user or membership. */
export const sessionMiddleware: Middleware<object, RootState> =
  ({dispatch, getState}) =>
  next =>
  action => {
    const previousUserId = getState().session.account?.user.id;
    if (
      signedIn.match(action) &&
      previousUserId &&
      previousUserId !== action.payload.user.id
    ) {
      dispatch(signedOut());
    }

    const before = getState().session;
    const result = next(action);
    const after = getState().session;

    const hasLeftMembership =
      before.activeMembershipId !== null &&
      before.activeMembershipId !== after.activeMembershipId;
    if (hasLeftMembership || historyCleared.match(action)) {
      dispatch(api.util.resetApiState());
    } else if (before.isExpired && !after.isExpired) {
      dispatch(api.util.invalidateTags([...tagTypes]));
    }

    // The active membership may have been revoked; reloading the account replaces it.
    if (
      isRejectedWithValue(action) &&
      getErrorCode(action.payload) === 'forbidden'
    ) {
      dispatch(api.util.invalidateTags(['Account']));
    }
    return result;
  };
