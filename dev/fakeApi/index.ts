import {addAccountRoutes} from './accountRoutes';
import {addBookingRoutes} from './bookingRoutes';
import {addDirectoryRoutes} from './directoryRoutes';
import {FakeApi} from './FakeApi';
import {FakeLiveServer} from './FakeLiveServer';
import {addNotificationRoutes} from './notificationRoutes';
import {addRequestRoutes} from './requestRoutes';
import type {FakeState} from './state';

export * from './appointmentBuilders';
export * from './builders';
export * from './FakeApi';
export * from './state';

export function createFakeApi(records: Partial<FakeState> = {}) {
  const state: FakeState = {
    providers: [],
    sessions: [],
    bookings: [],
    requests: [],
    ...records,
  };
  const api = new FakeApi();
  addDirectoryRoutes(api, state);
  addAccountRoutes(api, state);
  addBookingRoutes(api, state);
  addRequestRoutes(api, state);
  addNotificationRoutes(api);
  return Object.assign(api, {state, live: new FakeLiveServer()});
}
