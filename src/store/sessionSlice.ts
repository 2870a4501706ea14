import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {api, type Account, type Membership} from '../api';
import {sessionExpired, signedIn, signedOut} from './actions';

export interface SessionState {
  token: string | null;
  /** The last known account, so that the right tabs show while offline. */
  account: Account | null;
  activeMembershipId: string | null;
  isExpired: boolean;
}

export const guestSession: SessionState = {
  token: null,
  account: null,
  activeMembershipId: null,
  isExpired: false,
};

/** Stores `account` and falls back to its patient if the active membership is gone. */
function setAccount(state: SessionState, {user, memberships}: Account) {
  const activeMemberships = memberships.filter(({active}) => active);
  const membership =
    activeMemberships.find(({id}) => id === state.activeMembershipId) ??
    activeMemberships.find(({role}) => role === 'patient');
  state.account = {user, memberships: activeMemberships};
  state.activeMembershipId = membership?.id ?? null;
}

const noMemberships: Membership[] = [];

export const sessionSlice = createSlice({
  name: 'session',
  initialState: guestSession,
  reducers: {
    membershipSelected(state, {payload}: PayloadAction<string>) {
      state.activeMembershipId = payload;
    },
    membershipAdded(state, {payload}: PayloadAction<Membership>) {
      if (!state.account?.memberships.some(({id}) => id === payload.id)) {
        state.account?.memberships.push(payload);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload}) => {
        state.token = payload.token;
        state.isExpired = false;
        setAccount(state, payload);
      })
      .addCase(sessionExpired, state => {
        state.isExpired = true;
      })
      .addCase(signedOut, () => guestSession)
      .addMatcher(
        api.endpoints.getAccount.matchFulfilled,
        (state, {payload}) => {
          // The response can arrive after a sign-out or another user's sign-in.
          if (state.account?.user.id === payload.user.id) {
            setAccount(state, payload);
          }
        },
      ),
  selectors: {
    selectToken: state => state.token,
    selectIsSessionExpired: state => state.isExpired,
    selectUser: state => state.account?.user,
    selectMemberships: state => state.account?.memberships ?? noMemberships,
    selectActiveMembership: state =>
      state.account?.memberships.find(
        ({id}) => id === state.activeMembershipId,
      ),
  },
});

export const {membershipAdded, membershipSelected} = sessionSlice.actions;
export const {
  selectActiveMembership,
  selectIsSessionExpired,
  selectMemberships,
  selectToken,
  selectUser,
} = sessionSlice.selectors;
