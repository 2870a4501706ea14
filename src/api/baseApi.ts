import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosInstance} from 'axios';
import {sessionExpired} from '../store/actions';
import type {SessionState} from '../store/sessionSlice';
import {toApiError, type ApiError} from './errors';

interface HttpRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
}

const uploadTimeoutMs = 60_000;

/** These routes carry no membership, so that they still answer after it is revoked. */
const accountPath = /^\/(me|auth)(\/|$)/;

const sendRequest: BaseQueryFn<HttpRequest, unknown, ApiError> = async (
  {body, headers, ...request},
  {dispatch, extra, getState, signal},
) => {
  const {httpClient} = extra as {httpClient: AxiosInstance};
  const getSession = () => (getState() as {session: SessionState}).session;
  const {token, activeMembershipId} = getSession();
  const isUpload = body instanceof FormData;

  try {
    const response = await httpClient.request({
      ...request,
      ...(isUpload && {timeout: uploadTimeoutMs}),
      data: body,
      signal,
      headers: {
        ...(isUpload && {'Content-Type': 'multipart/form-data'}),
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(token &&
          !accountPath.test(request.url) && {
            'X-Membership-Id': activeMembershipId,
          }),
        ...headers,
      },
    });
    return {data: response.data};
  } catch (cause) {
    const error = toApiError(cause);
    // A late 401 for an earlier token must not end the current session.
    if (
      error.code === 'unauthorized' &&
      token &&
      token === getSession().token
    ) {
      dispatch(sessionExpired());
    }
    return {error};
  }
};

export const tagTypes = [
  'Account',
  'Appointments',
  'Invitations',
  'Listing',
  'Notifications',
  'Provider',
  'Schedule',
  'Search',
  'Slots',
  'Team',
] as const;

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});
