import {addBookingRoutes} from './bookingRoutes';
import type {FakeApi} from './FakeApi';
import {addRequestRoutes} from './requestRoutes';
import type {FakeState} from './state';

export function addAppointmentRoutes(api: FakeApi, state: FakeState) {
  addBookingRoutes(api, state);
  addRequestRoutes(api, state);
}
