import type {Factory} from '../data/Factory';
import {getKosovoDate, getKosovoInstant} from '../data/time';
import type {Actor, Provider} from '../data/types';
import type {Practices} from './practices';

const otherPatientNames = [
  'Erion Hoti',
  'Fjolla Bytyqi',
  'Gent Kelmendi',
  'Vesa Rexhepi',
  'Andi Maloku',
  'Rrezarta Leka',
  'Dren Zeqiri',
];
const requestReasons = [
  'Më duhet një kontroll sa më shpejt. Mundem vetëm pas orës 14.',
  'Dua një mendim të dytë për trajtimin që më është propozuar.',
];

/** The offset of the `count`-th Monday-to-Friday day after today, or before it if negative. */
function getWorkdayOffset(count: number): number {
  const offsets = Array.from(
    {length: 60},
    (_, index) => (index + 1) * Math.sign(count),
  );
  const workdayOffsets = offsets.filter(
    offset => new Date(getKosovoDate(offset)).getUTCDay() % 6 !== 0,
  );
  return workdayOffsets[Math.abs(count) - 1] ?? 0;
}

function getWorkdayInstant(count: number, time: string): Date {
  return getKosovoInstant(getWorkdayOffset(count), time);
}

/** Fills part of the calendar of `provider`, on one workday for each of `callerNames`, starting today. */
async function seedAgenda(
  factory: Factory,
  provider: Provider,
  patients: Actor[],
  time: string,
  callerNames: string[],
) {
  for (const [day, callerName] of callerNames.entries()) {
    await factory.createBooking({
      provider,
      callerName,
      start: getWorkdayInstant(day, '08:30'),
    });
    await factory.createBooking({
      provider,
      patient: patients[day],
      service: provider.services[0],
      start: getWorkdayInstant(day, time),
    });
    await factory.createBooking({
      provider,
      patient: patients[day + callerNames.length],
      service: provider.services[1],
      start: getWorkdayInstant(day, '16:00'),
    });
  }
}

export async function seedAppointments(
  factory: Factory,
  {dentist, orthodontist, paediatrician, cardiologist}: Practices,
  patient: Actor,
  allRolesUser: Actor,
) {
  const otherPatients: Actor[] = [];
  for (const displayName of otherPatientNames) {
    otherPatients.push(await factory.createPatient({displayName}));
  }
  await seedAgenda(factory, dentist, otherPatients, '10:00', [
    'Faton Shala',
    'Shqipe Ukaj',
    'Hajrije Sadiku',
  ]);
  await seedAgenda(
    factory,
    orthodontist,
    [...otherPatients].reverse(),
    '11:00',
    ['Valbona Gërvalla', 'Naim Bislimi', 'Lirije Kabashi'],
  );
  await seedAgenda(factory, paediatrician, otherPatients.slice(1), '13:30', [
    'Ardita Musliu',
    'Sami Thaçi',
    'Blerta Osmani',
  ]);

  for (const provider of [dentist, orthodontist, paediatrician]) {
    for (const reason of requestReasons) {
      const requester = otherPatients.pop() ?? allRolesUser;
      await factory.createRequest({provider, patient: requester, reason});
    }
  }

  const checkUp = {provider: dentist, patient, service: dentist.services[0]};
  await factory.createBooking({
    ...checkUp,
    start: getWorkdayInstant(2, '09:30'),
  });
  await factory.createBooking({
    ...checkUp,
    start: getWorkdayInstant(-20, '14:00'),
    status: 'completed',
  });
  await factory.createBooking({
    provider: paediatrician,
    patient,
    start: getWorkdayInstant(-6, '11:00'),
    status: 'cancelledByProvider',
    cancellationNote: 'Mjekja është në trajnim atë ditë. Na vjen keq.',
  });
  await factory.createRequest({
    provider: cardiologist,
    patient,
    partOfDay: 'morning',
    reason: 'Tension i lartë gjatë dy javëve të fundit.',
  });
  await factory.createRequest({
    provider: orthodontist,
    patient,
    reason: 'Konsultë për aparat dhëmbësh.',
    toDate: getKosovoDate(10),
    proposedStart: getWorkdayInstant(5, '15:00'),
    providerNote: 'Merrni me vete rëntgenin e fundit.',
  });
  await factory.createBooking({
    ...checkUp,
    patient: allRolesUser,
    start: getWorkdayInstant(4, '14:30'),
  });
}
