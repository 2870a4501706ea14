import {Faker, en} from '@faker-js/faker';
import type {Factory} from '../data/Factory';
import type {ProviderOptions} from '../data/types';
import * as vocabulary from './vocabulary';

interface City {
  name: string;
  lat: number;
  lng: number;
}

const defaultPracticeCount = 3;
const clinicInterval = 12;
const linkedProfessionalCount = 2;

// A fixed seed gives every developer the same directory.
const faker = new Faker({locale: en, seed: 383});
const {arrayElement, arrayElements} = faker.helpers;
const usedNames = new Set<string>();

function createUniqueName(createName: () => string): string {
  const name = createName();
  if (usedNames.has(name)) {
    return createUniqueName(createName);
  }
  usedNames.add(name);
  return name;
}

function createPersonName(city: City): string {
  const isSerbian = vocabulary.serbianSpeakingCities.includes(city.name);
  const {first, last} = isSerbian
    ? vocabulary.serbianNames
    : vocabulary.albanianNames;
  // Results are sorted by name, so a repeated first name would fill a screen.
  const unusedFirstNames = first.filter(name => !usedNames.has(name));
  const firstName = arrayElement(
    unusedFirstNames.length > 0 ? unusedFirstNames : first,
  );
  usedNames.add(firstName);
  return createUniqueName(() => `Dr. ${firstName} ${arrayElement(last)}`);
}

function createClinicName(specialty: string): string {
  const prefixes =
    specialty === 'dentistry'
      ? ['Klinika Dentare', 'Ordinanca Stomatologjike']
      : ['Poliklinika', 'Qendra Mjekësore'];
  return createUniqueName(
    () => `${arrayElement(prefixes)} ${arrayElement(vocabulary.clinicNames)}`,
  );
}

function createLocation(city: City): ProviderOptions {
  const maxOffset = city.name === 'Prishtinë' ? 0.014 : 0.005;
  const addOffset = (degrees: number) =>
    faker.number.float({
      min: degrees - maxOffset,
      max: degrees + maxOffset,
      fractionDigits: 5,
    });
  return {
    city: city.name,
    address: `${arrayElement(vocabulary.streets)} ${faker.number.int({min: 1, max: 120})}`,
    position: {lat: addOffset(city.lat), lng: addOffset(city.lng)},
  };
}

function createPractice(city: City, specialty: string): ProviderOptions {
  const isSerbian = vocabulary.serbianSpeakingCities.includes(city.name);
  const surchargeEur = arrayElement([0, 0, 5, 10]);
  return {
    specialties: [specialty],
    phone: `+38344000${faker.string.numeric(3)}`,
    languages: [
      isSerbian ? 'sr' : 'sq',
      ...arrayElements(['en', 'de', 'tr'], {min: 0, max: 2}),
    ],
    services: vocabulary.listServices(specialty).map(service => ({
      ...service,
      priceEur: service.priceEur && service.priceEur + surchargeEur,
    })),
    hours: arrayElement(vocabulary.schedules),
    slotMinutes: arrayElement([20, 30, 30, 30]),
    requestsEnabled: faker.datatype.boolean(0.7),
    bookingsEnabled: faker.datatype.boolean(0.75),
  };
}

function createProfessional(city: City, specialty: string): ProviderOptions {
  return {
    ...createPractice(city, specialty),
    name: createPersonName(city),
    title: arrayElement(['Specialist', undefined]),
    description: arrayElement(vocabulary.descriptions),
  };
}

/** Dentists first, then a family doctor, then distinct specialties until all are present. */
function listSpecialties(city: City): string[] {
  const count =
    vocabulary.practiceCountByCity[city.name] ?? defaultPracticeCount;
  const dentistCount = Math.round(
    count * (city.name === 'Prishtinë' ? 0.45 : 0.3),
  );
  const others = faker.helpers.shuffle(vocabulary.otherSpecialties);
  return [
    ...Array<string>(dentistCount).fill('dentistry'),
    'family-medicine',
    ...others,
    ...others,
    ...others,
  ].slice(0, count);
}

async function seedCity(factory: Factory, city: City) {
  for (const [index, specialty] of listSpecialties(city).entries()) {
    const location = createLocation(city);
    if (index % clinicInterval !== clinicInterval / 2) {
      await factory.createProvider({
        ...createProfessional(city, specialty),
        ...location,
      });
      continue;
    }
    const clinic = await factory.createProvider({
      ...createPractice(city, specialty),
      ...location,
      kind: 'clinic',
      name: createClinicName(specialty),
    });
    for (let linked = 0; linked < linkedProfessionalCount; linked++) {
      await factory.createProvider({
        ...createProfessional(city, specialty),
        ...location,
        clinic,
      });
    }
  }
}

/** Creates about 300 published providers, without owners, in all municipalities. */
export async function seedDirectory(factory: Factory, reservedNames: string[]) {
  reservedNames.forEach(name => usedNames.add(name));
  const cities = await factory.query<City>(
    'SELECT name, lat, lng FROM cities ORDER BY id',
  );
  for (const city of cities) {
    await seedCity(factory, city);
  }
}
