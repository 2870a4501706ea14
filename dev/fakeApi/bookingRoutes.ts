import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {
  Booking,
  BookingInput,
  BookingList,
  CancellationInput,
  EarlierSlotAlertInput,
  Provider,
  RescheduleInput,
  Session,
  SlotDays,
  StaffBookingInput,
} from '../../src/api/generated';
import {buildBooking, getCancellableUntil} from './appointmentBuilders';
import {
  checkCancellationWindow,
  isFuture,
  isStaff,
  listVisible,
  makeIdempotent,
  requireNote,
  requirePatient,
} from './appointmentRules';
import {FakeProblem, type FakeApi, type FakeRequest} from './FakeApi';
import {checkSlot, listSlotDays, type SlotQuery} from './slots';
import {getRecord, paginate, type FakeState} from './state';

const maxFutureBookings = 10;

const isUpcoming = ({status, end}: Booking) =>
  status === 'confirmed' && isFuture(end);

const findService = ({services}: Provider, serviceId: unknown) =>
  services.find(({id}) => id === serviceId);

export function addBookingRoutes(api: FakeApi, state: FakeState) {
  const getBooking = (request: FakeRequest) =>
    getRecord(listVisible(state, request, state.bookings), request.params.id);

  function getChangeableBooking(request: FakeRequest) {
    const booking = getBooking(request);
    if (!isUpcoming(booking)) {
      throw new FakeProblem(422, 'appointment_closed');
    }
    checkCancellationWindow(state, request, booking);
    return booking;
  }

  const toMoveQuery = (request: FakeRequest, booking: Booking): SlotQuery => ({
    provider: getRecord(state.providers, booking.providerId),
    forStaff: isStaff(state, request),
    durationMin: differenceInMinutes(booking.end, booking.start),
    movedBookingId: booking.id,
  });

  function listProviderSlots({params, query}: FakeRequest, forStaff: boolean) {
    const provider = getRecord(state.providers, params.id);
    const durationMin = findService(provider, query.serviceId)?.durationMin;
    return listSlotDays(
      state,
      {provider, forStaff, durationMin},
      query.from?.toString(),
    );
  }

  function insertBooking(input: BookingInput, patient?: Session) {
    const provider = getRecord(state.providers, input.providerId);
    const service = findService(provider, input.serviceId);
    const query = {
      provider,
      forStaff: !patient,
      durationMin: service?.durationMin,
    };
    const booking = buildBooking(provider, patient, {
      ...input,
      ...checkSlot(state, query, input.start),
      serviceName: service?.name,
      priceEur: service?.priceEur,
    });
    state.bookings.push(booking);
    return booking;
  }

  api.on<SlotDays>('GET /providers/:id/slots', request =>
    listProviderSlots(request, false),
  );
  api.on<SlotDays>('GET /providers/:id/staff-slots', request =>
    listProviderSlots(request, true),
  );
  api.on<SlotDays>('GET /bookings/:id/slots', request =>
    listSlotDays(
      state,
      toMoveQuery(request, getChangeableBooking(request)),
      request.query.from?.toString(),
    ),
  );

  api.on<Booking>('GET /bookings/:id', getBooking);
  api.on<BookingList>('GET /bookings', request => {
    const {period} = request.query;
    const bookings = listVisible(state, request, state.bookings)
      .filter(
        booking => !period || isUpcoming(booking) === (period === 'upcoming'),
      )
      .sort(
        (first, second) => Date.parse(first.start) - Date.parse(second.start),
      );
    return paginate(
      period === 'upcoming' ? bookings : bookings.reverse(),
      request,
    );
  });

  api.on<Booking, BookingInput>(
    'POST /bookings',
    makeIdempotent(request => {
      const patient = requirePatient(state, request);
      const upcoming = listVisible(state, request, state.bookings).filter(
        isUpcoming,
      );
      if (upcoming.length >= maxFutureBookings) {
        throw new FakeProblem(422, 'booking_limit_reached');
      }
      return insertBooking(request.body, patient);
    }),
  );
  api.on<Booking, StaffBookingInput>(
    'POST /providers/:id/bookings',
    makeIdempotent(({body, params}) =>
      insertBooking({...body, providerId: params.id ?? ''}),
    ),
  );

  api.on<Booking, CancellationInput>('PATCH /bookings/:id/cancel', request => {
    const booking = getChangeableBooking(request);
    const isByStaff = isStaff(state, request);
    if (isByStaff) {
      requireNote('note', request.body.note);
    }
    booking.status = isByStaff ? 'cancelledByProvider' : 'cancelledByPatient';
    booking.cancellationNote = request.body.note;
    return booking;
  });
  api.on<Booking, RescheduleInput>(
    'PATCH /bookings/:id/reschedule',
    request => {
      const booking = getChangeableBooking(request);
      const slot = checkSlot(
        state,
        toMoveQuery(request, booking),
        request.body.start,
      );
      return Object.assign(booking, slot, {
        cancellableUntil: getCancellableUntil(slot.start),
        earlierSlotStart: undefined,
      });
    },
  );
  api.on<Booking, EarlierSlotAlertInput>(
    'PATCH /bookings/:id/earlier-slot-alert',
    request =>
      Object.assign(getBooking(request), {
        earlierSlotAlert: request.body.enabled,
      }),
  );
}
