import type {BookingList} from '../../src/api/generated';
import type {FakeApi} from './FakeApi';
import {paginate, type FakeState} from './state';

export function addAppointmentRoutes(api: FakeApi, state: FakeState) {
  api.on<BookingList>('GET /bookings', request =>
    paginate(state.bookings, request),
  );
}
