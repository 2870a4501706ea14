import type {
  AppointmentRequest,
  Booking,
  Provider,
  Session,
} from '../../src/api/generated';
import {FakeProblem, type FakeRequest} from './FakeApi';

/** The records of the fake API. Tests read and change them directly. */
export interface FakeState {
  providers: Provider[];
  sessions: Session[];
  bookings: Booking[];
  requests: AppointmentRequest[];
}

const pageSize = 20;

/** Returns the page of `items` that `request` asks for. */
export function paginate<Item>(items: Item[], request: FakeRequest) {
  const page = Number(request.query.page ?? 1);
  return {
    items: items.slice((page - 1) * pageSize, page * pageSize),
    nextPage: page * pageSize < items.length ? page + 1 : null,
  };
}

/** Resolves the caller's session and membership, or throws a 401 or 403. */
export function authenticate(state: FakeState, request: FakeRequest) {
  const session = state.sessions.find(
    ({token}) => request.getHeader('Authorization') === `Bearer ${token}`,
  );
  if (!session) {
    throw new FakeProblem(401, 'unauthorized');
  }
  const membershipId = request.getHeader('X-Membership-Id');
  const membership = session.memberships.find(({id, role}) =>
    membershipId ? id === membershipId : role === 'patient',
  );
  if (!membership) {
    throw new FakeProblem(403, 'forbidden');
  }
  return {session, membership};
}

/** Returns the record with `id`, or throws a 404. */
export function getRecord<Item extends {id: string}>(
  items: Item[],
  id: string | undefined,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new FakeProblem(404, 'not_found');
  }
  return item;
}
