import type {
  AcceptanceInput,
  AppointmentRequest,
  AppointmentRequestList,
  Overlap,
  ProviderNoteInput,
  RequestInput,
} from '../../src/api/generated';
import {buildAcceptance, buildRequest} from './appointmentBuilders';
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
import {getRecord, paginate, type FakeState} from './state';

const maxPendingRequests = 3;

const isPending = ({status, expiresAt}: AppointmentRequest) =>
  status === 'pending' && isFuture(expiresAt);

const isOpen = (item: AppointmentRequest) =>
  isPending(item) ||
  (item.status === 'accepted' && isFuture(item.proposedEnd ?? ''));

export function addRequestRoutes(api: FakeApi, state: FakeState) {
  const listRequests = (request: FakeRequest) =>
    listVisible(state, request, state.requests);
  const getRequest = (request: FakeRequest) =>
    getRecord(listRequests(request), request.params.id);

  function getRequestIf(request: FakeRequest, isAllowed: typeof isOpen) {
    const item = getRequest(request);
    if (!isAllowed(item)) {
      throw new FakeProblem(422, 'appointment_closed');
    }
    return item;
  }

  api.on<AppointmentRequest>('GET /requests/:id', getRequest);
  api.on<AppointmentRequestList>('GET /requests', request => {
    const items = listRequests(request);
    const pending = items.filter(isPending);
    const lists: Record<string, AppointmentRequest[]> = {
      open: [
        ...pending,
        ...items.filter(item => isOpen(item) && !isPending(item)),
      ],
      closed: items.filter(item => !isOpen(item)).reverse(),
    };
    const list = lists[String(request.query.state)] ?? [...items].reverse();
    return {...paginate(list, request), pendingCount: pending.length};
  });
  api.on<Overlap>('GET /requests/:id/overlap', request => {
    const {providerId} = getRequest(request);
    const start = Date.parse(String(request.query.proposedStart));
    const hasOverlap = state.bookings.some(
      booking =>
        booking.providerId === providerId &&
        booking.status === 'confirmed' &&
        Date.parse(booking.start) <= start &&
        start < Date.parse(booking.end),
    );
    return {hasOverlap};
  });

  api.on<AppointmentRequest, RequestInput>(
    'POST /requests',
    makeIdempotent(request => {
      const patient = requirePatient(state, request);
      const provider = getRecord(state.providers, request.body.providerId);
      if (!provider.requestsEnabled) {
        throw new FakeProblem(422, 'requests_disabled');
      }
      if (
        listRequests(request).filter(isPending).length >= maxPendingRequests
      ) {
        throw new FakeProblem(422, 'request_limit_reached');
      }
      const created = buildRequest(provider, patient, request.body);
      state.requests.push(created);
      return created;
    }),
  );

  api.on<AppointmentRequest, AcceptanceInput>(
    'PATCH /requests/:id/accept',
    request => {
      const {proposedStart, providerNote} = request.body;
      return Object.assign(
        getRequestIf(request, isPending),
        buildAcceptance(proposedStart),
        {providerNote},
      );
    },
  );
  api.on<AppointmentRequest, ProviderNoteInput>(
    'PATCH /requests/:id/decline',
    request =>
      Object.assign(getRequestIf(request, isPending), request.body, {
        status: 'declined',
      }),
  );
  api.on<AppointmentRequest, ProviderNoteInput>(
    'PATCH /requests/:id/cancel',
    request => {
      const item = getRequestIf(request, isOpen);
      checkCancellationWindow(state, request, item);
      if (isStaff(state, request)) {
        requireNote('providerNote', request.body.providerNote);
      }
      return Object.assign(item, request.body, {
        status: 'cancelled',
        cancellableUntil: undefined,
      });
    },
  );
}
