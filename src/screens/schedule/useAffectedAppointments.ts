import {
  api,
  getErrorCode,
  type AppointmentRequest,
  type Booking,
  type ScheduleChangeInput,
} from '../../api';
import type {Appointment} from '../inbox/useAppointmentNames';

/** A booking or an accepted request. */
export interface AffectedAppointment extends Appointment {
  kind: 'booking' | 'request';
  id: string;
  start: string;
  requiresCall?: boolean;
}

export interface AffectedAppointments {
  /** Soonest first. */
  appointments: AffectedAppointment[];
  /** Appointments that the active membership may not see. */
  hiddenCount: number;
}

function mergeByStart(
  bookings: Booking[],
  requests: AppointmentRequest[],
): AffectedAppointment[] {
  return [
    ...bookings.map(booking => ({...booking, kind: 'booking' as const})),
    ...requests.flatMap(({proposedStart: start, ...request}) =>
      start ? {...request, start, kind: 'request' as const} : [],
    ),
  ].sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

/** Returns the function that loads every page at once, because a saved change no longer affects anything. */
export function useLoadAffected(providerId: string) {
  const [listAffectedBookings] = api.useListAffectedBookingsMutation();

  return async (
    scheduleChangeInput: ScheduleChangeInput,
  ): Promise<AffectedAppointments> => {
    const loadPage = (page: number) =>
      listAffectedBookings({
        id: providerId,
        scheduleChangeInput,
        page,
      }).unwrap();
    let lastPage = await loadPage(1);
    const bookings = [...lastPage.items];
    while (lastPage.nextPage) {
      lastPage = await loadPage(lastPage.nextPage);
      bookings.push(...lastPage.items);
    }
    return {
      appointments: mergeByStart(bookings, lastPage.requests),
      hiddenCount: lastPage.hiddenCount,
    };
  };
}

/** Returns the function that cancels an appointment. One that is already closed counts as cancelled. */
export function useCancelAffected() {
  const [cancelBooking] = api.useCancelBookingMutation();
  const [cancelRequest] = api.useCancelRequestMutation();

  return async ({kind, id}: AffectedAppointment, note: string) => {
    const {error} =
      kind === 'booking'
        ? await cancelBooking({id, cancellationInput: {note}})
        : await cancelRequest({id, providerNoteInput: {providerNote: note}});
    if (error && getErrorCode(error) !== 'appointment_closed') {
      throw error;
    }
  };
}
