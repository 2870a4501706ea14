// Valid API records for tests. Each builder takes the fields that matter to the test.
import {randomUUID} from 'node:crypto';
import type {
  City,
  Membership,
  Provider,
  ProviderSummary,
  Role,
  Session,
  Specialty,
} from '../../src/api/generated';

function buildCity(
  name: string,
  nameEn: string,
  lat: number,
  lng: number,
): City {
  return {id: randomUUID(), name, nameEn, aliases: [], lat, lng};
}

function buildSpecialty(
  nameSq: string,
  nameEn: string,
  ...searchTerms: string[]
): Specialty {
  return {
    id: randomUUID(),
    slug: nameEn.toLowerCase(),
    nameSq,
    nameEn,
    searchTerms,
  };
}

export const cities = {
  prishtina: buildCity('Prishtinë', 'Pristina', 42.6633, 21.1622),
  prizren: buildCity('Prizren', 'Prizren', 42.21389, 20.73972),
};

export const specialties = {
  dentistry: buildSpecialty('Stomatologji', 'Dentistry', 'dentist'),
  cardiology: buildSpecialty('Kardiologji', 'Cardiology', 'heart'),
  urology: buildSpecialty('Urologji', 'Urology', 'prostata'),
};

/** A published dentist in Prishtina, open every day from 09:00 to 17:00. */
export function buildProvider(fields: Partial<Provider> = {}): Provider {
  const id = fields.id ?? randomUUID();
  return {
    id,
    kind: 'professional',
    name: 'Dr. Arta Krasniqi',
    specialtyIds: [specialties.dentistry.id],
    cityId: cities.prishtina.id,
    address: 'Rr. Agim Ramadani 24',
    lat: 42.6633,
    lng: 21.1622,
    pinApproximate: false,
    phone: '+38344123456',
    languages: ['sq', 'en'],
    description: '',
    requestsEnabled: true,
    bookingsEnabled: true,
    status: 'published',
    updatedAt: '2027-01-04T09:00:00Z',
    slotMinutes: 30,
    services: [
      {
        id: randomUUID(),
        providerId: id,
        name: 'Check-up',
        priceEur: '15.00',
        durationMin: 30,
      },
    ],
    weeklyHours: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
      weekday,
      start: '09:00',
      end: '17:00',
    })),
    professionals: [],
    ...fields,
  };
}

export function toProviderSummary(provider: Provider): ProviderSummary {
  const {
    languages,
    description,
    clinicId,
    clinicName,
    updatedAt,
    slotMinutes,
    services,
    weeklyHours,
    openUntil,
    opensAt,
    nextSlotStart,
    clinic,
    professionals,
    ...summary
  } = provider;
  return summary;
}

/** A user with a patient membership, then one membership for each of `providers`. */
export function buildSession(
  user: Partial<Session['user']> = {},
  providers: Provider[] = [],
): Session {
  const userId = user.id ?? randomUUID();
  const buildMembership = (role: Role, provider?: Provider): Membership => ({
    id: randomUUID(),
    userId,
    role,
    active: true,
    providerId: provider?.id,
    providerName: provider?.name,
    reviewState:
      provider &&
      (provider.status === 'pending' ? 'inReview' : provider.status),
    pendingRequestCount: 0,
  });
  return {
    token: randomUUID(),
    user: {
      id: userId,
      email: 'liridona@example.com',
      displayName: 'Liridona Morina',
      language: 'en',
      remindersEnabled: true,
      hasPassword: true,
      createdAt: '2027-01-04T09:00:00Z',
      ...user,
    },
    memberships: [
      buildMembership('patient'),
      ...providers.map(provider =>
        buildMembership(
          provider.kind === 'clinic' ? 'clinicManager' : 'professional',
          provider,
        ),
      ),
    ],
  };
}
