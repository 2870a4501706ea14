import type {Page} from '@playwright/test';
import type {Factory} from '../../dev/data/Factory';
import {
  captureScreen,
  expect,
  getKosovoDate,
  getKosovoInstant,
} from '../harness';

export const tapFirst = (
  page: Page,
  role: 'button' | 'tab' | 'switch' | 'radio' | 'checkbox',
  name: string,
) => page.getByRole(role, {name}).first().click();

export async function captureLoaded(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, name);
}

/** A dentist whose tomorrow holds every kind of agenda item. */
export async function createBusyPractice(factory: Factory) {
  const {provider, owner} = await factory.createOwnedProvider({
    name: 'Dr. Teuta Gashi',
    hours: [
      {weekdays: [0, 1, 2, 3, 4, 5, 6], start: '08:30', end: '12:00'},
      {weekdays: [1, 2, 3, 4, 5], start: '13:00', end: '17:00'},
    ],
  });
  const patient = await factory.createPatient({displayName: 'Liridona Morina'});
  const parent = await factory.createPatient({displayName: 'Faton Shala'});
  const service = provider.services[0];
  await factory.createBooking({
    provider,
    service,
    callerName: 'Besnik Hoxha',
    start: getKosovoInstant(1, '08:30'),
  });
  await factory.createBooking({
    provider,
    service,
    patient: parent,
    attendeeName: 'Ema Shala',
    note: 'Ka pak frikë nga dentisti.',
    start: getKosovoInstant(1, '10:00'),
  });
  await factory.createRequest({
    provider,
    patient,
    fromDate: getKosovoDate(1),
    partOfDay: 'morning',
    reason: 'Më dhemb dhëmballa e poshtme që nga e premtja.',
  });
  await factory.createRequest({
    provider,
    patient: parent,
    createdAt: new Date(Date.now() - 6.1 * 86_400_000),
  });
  await factory.createRequest({
    provider,
    patient,
    proposedStart: getKosovoInstant(1, '10:15'),
  });
  await factory.insertRow('blocked_dates', {
    provider_id: provider.id,
    from_date: getKosovoDate(1),
    to_date: getKosovoDate(3),
    start_minute: 11 * 60,
    end_minute: 12 * 60,
    reason: 'Trajnim',
  });
  return owner;
}
