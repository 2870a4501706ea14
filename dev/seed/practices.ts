import type {Factory} from '../data/Factory';
import type {ProviderOptions} from '../data/types';
import {listServices} from './vocabulary';

const openHours = [
  {weekdays: [1, 2, 3, 4, 5], start: '08:30', end: '12:00'},
  {weekdays: [1, 2, 3, 4, 5], start: '13:00', end: '17:00'},
  {weekdays: [6], start: '09:00', end: '13:00'},
];

const dentalPractice: ProviderOptions = {
  address: 'Rr. Agim Ramadani 24',
  position: {lat: 42.6561, lng: 21.1634},
  services: listServices('dentistry'),
  hours: openHours,
};

const childrensPractice: ProviderOptions = {
  specialties: ['paediatrics'],
  address: 'Rr. Ilir Konushevci 8',
  position: {lat: 42.6702, lng: 21.1689},
  services: listServices('paediatrics'),
  hours: openHours,
};

/** Creates the providers that the test logins own or have appointments with. */
export async function seedPractices(factory: Factory) {
  const dentalClinic = await factory.createProvider({
    ...dentalPractice,
    kind: 'clinic',
    name: 'Klinika Dentare Ulpiana',
    specialties: ['dentistry', 'orthodontics'],
    description:
      'Klinikë dentare familjare me tri karrige, rëntgen digjital dhe qasje për karroca.',
  });
  const childrensClinic = await factory.createProvider({
    ...childrensPractice,
    kind: 'clinic',
    name: 'Poliklinika Fëmija',
  });
  const dentist = await factory.createProvider({
    ...dentalPractice,
    name: 'Dr. Arta Krasniqi',
    title: 'Specialiste',
    languages: ['sq', 'en', 'de'],
    description:
      'Stomatologe me dymbëdhjetë vjet përvojë në trajtimin e kanaleve dhe stomatologjinë estetike. Pacientët që kanë frikë nga dentisti janë veçanërisht të mirëseardhur.',
    clinic: dentalClinic,
  });
  const orthodontist = await factory.createProvider({
    ...dentalPractice,
    name: 'Dr. Blerim Çeku',
    specialties: ['orthodontics', 'dentistry'],
    services: listServices('orthodontics'),
    clinic: dentalClinic,
  });
  const paediatrician = await factory.createProvider({
    ...childrensPractice,
    name: 'Dr. Drita Gashi',
    clinic: childrensClinic,
  });
  const cardiologist = await factory.createProvider({
    name: 'Dr. Valon Çela',
    title: 'Prof. dr.',
    specialties: ['cardiology'],
    address: 'Rr. Garibaldi 11',
    position: {lat: 42.6598, lng: 21.1571},
    services: listServices('cardiology'),
    hours: openHours,
    bookingsEnabled: false,
  });

  return {
    dentalClinic,
    childrensClinic,
    dentist,
    orthodontist,
    paediatrician,
    cardiologist,
  };
}

export type Practices = Awaited<ReturnType<typeof seedPractices>>;
