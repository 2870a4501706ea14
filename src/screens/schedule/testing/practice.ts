import {randomUUID} from 'node:crypto';
import {
  buildProvider,
  buildSession,
  createFakeApi,
  toProviderSummary,
} from '../../../../dev/fakeApi';
import type {
  AffectedBookingList,
  AgendaDays,
  BlockedDate,
  BlockedDateList,
  BlockedDatesInput,
  CalendarList,
  Provider,
  Schedule,
} from '../../../api';

/** A fake API in which a signed-in member of the first of `providers` runs all their calendars. */
export function createPractice(...providers: [Provider, ...Provider[]]) {
  const fakeApi = createFakeApi({providers});
  const blockedDates: BlockedDate[] = [];
  const schedules = new Map<string | undefined, Schedule>(
    providers.map(({id, bookingsEnabled, requestsEnabled, weeklyHours}) => [
      id,
      {slotMinutes: 30, bookingsEnabled, requestsEnabled, weeklyHours},
    ]),
  );

  fakeApi.on<CalendarList>('GET /calendars', () => ({
    items: providers.map(provider => ({
      provider: toProviderSummary(provider),
      slotMinutes: provider.slotMinutes,
      services: provider.services,
    })),
    nextPage: null,
  }));
  fakeApi.on<AgendaDays>('GET /agenda/days', () => ({days: []}));
  fakeApi.on('GET /providers/:id/schedule', ({params}) =>
    schedules.get(params.id),
  );
  fakeApi.on<Schedule, Schedule>(
    'PUT /providers/:id/schedule',
    ({params, body}) => {
      schedules.set(params.id, body);
      return body;
    },
  );
  fakeApi.on<AffectedBookingList>(
    'POST /providers/:id/schedule/affected-bookings',
    () => ({
      items: fakeApi.state.bookings,
      nextPage: null,
      requests: fakeApi.state.requests,
      hiddenCount: 0,
    }),
  );
  fakeApi.on<BlockedDateList>('GET /providers/:id/blocked-dates', () => ({
    items: blockedDates,
    nextPage: null,
  }));
  fakeApi.on<BlockedDateList, BlockedDatesInput>(
    'POST /providers/:id/blocked-dates',
    ({params, body}) => {
      const items = body.items.map(item => ({
        ...item,
        id: randomUUID(),
        providerId: params.id ?? '',
      }));
      blockedDates.push(...items);
      return {items, nextPage: null};
    },
  );
  fakeApi.on(
    'DELETE /providers/:id/blocked-dates/:blockedDateId',
    ({params}) => {
      blockedDates.splice(
        blockedDates.findIndex(({id}) => id === params.blockedDateId),
        1,
      );
    },
  );

  const [owner] = providers;
  const role =
    owner.kind === 'clinic'
      ? ('clinicManager' as const)
      : ('professional' as const);
  return {
    fakeApi,
    session: buildSession({}, [owner]),
    role,
    schedules,
    blockedDates,
  };
}

export function buildClinicWithProfessional() {
  const clinic = buildProvider({kind: 'clinic', name: 'Klinika Vita'});
  return [clinic, buildProvider({clinicId: clinic.id})] as const;
}
