import type {AppointmentRequest, Booking} from '../../src/api/generated';
import {FakeProblem, type FakeRequest} from './FakeApi';
import {authenticate, type FakeState} from './state';

export const isFuture = (instant: string) => Date.parse(instant) > Date.now();

export const isStaff = (state: FakeState, request: FakeRequest) =>
  authenticate(state, request).membership.role !== 'patient';

/** Returns the caller's session, or throws a 403 unless they act as a patient. */
export function requirePatient(state: FakeState, request: FakeRequest) {
  if (isStaff(state, request)) {
    throw new FakeProblem(403, 'forbidden');
  }
  return authenticate(state, request).session;
}

/** The `appointments` that the caller may see, within the `providerId` filter of `request`. */
export function listVisible<Item extends Booking | AppointmentRequest>(
  state: FakeState,
  request: FakeRequest,
  appointments: Item[],
): Item[] {
  const {role, userId, providerId} = authenticate(state, request).membership;
  const isInScope = (item: Item) =>
    ({
      patient: item.patientUserId === userId,
      professional: item.providerId === providerId,
      clinicManager: item.clinicId === providerId,
    })[role];
  const filter = request.query.providerId;
  return appointments.filter(
    item => isInScope(item) && (!filter || item.providerId === filter),
  );
}

/** Applies the 2-hour rule, which binds only patients. */
export function checkCancellationWindow(
  state: FakeState,
  request: FakeRequest,
  {cancellableUntil}: {cancellableUntil?: string},
) {
  const isLate = cancellableUntil && Date.now() > Date.parse(cancellableUntil);
  if (isLate && !isStaff(state, request)) {
    throw new FakeProblem(422, 'cancellation_window_closed');
  }
}

export function requireNote(field: string, note: string | undefined) {
  if (!note?.trim()) {
    throw new FakeProblem(422, 'validation_failed', [
      {field, code: 'required'},
    ]);
  }
}

/** Wraps a handler so that a repeated `Idempotency-Key` returns the first result. */
export function makeIdempotent<Body, Result>(
  create: (request: FakeRequest<Body>) => Result,
) {
  const attempts = new Map<string, {body: string; result: Result}>();
  return (request: FakeRequest<Body>): Result => {
    const key = request.getHeader('Idempotency-Key');
    if (!key) {
      return create(request);
    }
    const body = JSON.stringify(request.body);
    const attempt = attempts.get(key) ?? {body, result: create(request)};
    if (attempt.body !== body) {
      throw new FakeProblem(422, 'idempotency_key_reused');
    }
    attempts.set(key, attempt);
    return attempt.result;
  };
}
