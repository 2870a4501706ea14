import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {api, type AppointmentRequestList, type BookingList} from '../api';
import {useAppSelector} from '../store/hooks';
import {selectMemberships} from '../store/sessionSlice';
import type {UpcomingAppointment} from './reminders';

// Both lists are soonest first, so their first pages hold what needs a reminder next.
const reminderApi = api.injectEndpoints({
  endpoints: build => ({
    listBookingsToRemind: build.query<UpcomingAppointment[], string>({
      providesTags: ['Appointments'],
      query: membershipId => ({
        url: '/bookings',
        params: {period: 'upcoming'},
        headers: {'X-Membership-Id': membershipId},
      }),
      transformResponse: ({items}: BookingList) =>
        items.map(({id, start}) => ({kind: 'booking', id, start})),
    }),
    listRequestsToRemind: build.query<UpcomingAppointment[], string>({
      providesTags: ['Appointments'],
      query: membershipId => ({
        url: '/requests',
        params: {state: 'open'},
        headers: {'X-Membership-Id': membershipId},
      }),
      transformResponse: ({items}: AppointmentRequestList) =>
        items.flatMap(({id, proposedStart: start}) =>
          start ? [{kind: 'request', id, start}] : [],
        ),
    }),
  }),
});

/** The user's own appointments as a patient, whichever membership is active. Undefined until they load. */
export function useUpcomingAppointments({skip}: {skip: boolean}) {
  const patient = useAppSelector(selectMemberships).find(
    ({role}) => role === 'patient',
  );
  const membershipId = patient && !skip ? patient.id : skipToken;
  const bookings =
    reminderApi.useListBookingsToRemindQuery(membershipId).currentData;
  const requests =
    reminderApi.useListRequestsToRemindQuery(membershipId).currentData;

  return useMemo(
    () => bookings && requests && [...bookings, ...requests],
    [bookings, requests],
  );
}
