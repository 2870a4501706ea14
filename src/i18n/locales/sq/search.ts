import type {Translation} from '../../types';
import type {search as english} from '../en/search';

export const search: Translation<typeof english> = {
  placeholder: 'Mjek, specialitet, shërbim a qytet',
  clearQuery: 'Pastro kërkimin',
  city: 'Qyteti',
  anyCity: 'Çdo qytet',
  nearMe: 'Afër meje',
  map: 'Harta',
  list: 'Lista',
  allSpecialties: 'Të gjitha specialitetet',
  allSpecialtiesShort: 'Të gjitha',
  recent: 'Kërkimet e fundit',
  count_one: '{{count}} rezultat',
  count_other: '{{count}} rezultate',
  correctedCount_one: '{{count}} rezultat për “{{query}}”',
  correctedCount_other: '{{count}} rezultate për “{{query}}”',
  loadMore: 'Shfaq më shumë ({{shown}} nga {{total}})',
  card: {
    request: 'Kërkesë',
    book: 'Rezervo',
    online: 'Rezervim online',
    byRequest: 'Me kërkesë',
    byPhone: 'Me telefon',
    full: 'Pa termine të lira',
  },
  filters: {
    title: 'Rendit dhe filtro',
    button: 'Filtrat',
    buttonWithCount: 'Filtrat ({{count}})',
    reset: 'Hiq filtrat',
    any: 'Të gjitha',
    sort: 'Renditja',
    bestMatch: 'Më të përshtatshmit',
    nearest: 'Më të afërtit',
    soonest: 'Termini më i hershëm',
    availability: 'Termin i lirë',
    today: 'Sot',
    threeDays: 'Brenda 3 ditësh',
    kind: 'Lloji',
    doctor: 'Mjek',
    language: 'Gjuha që flitet',
  },
  location: {
    denied:
      'Vizita nuk ka qasje në lokacion, prandaj nuk e dimë kush është afër jush.',
    timeout: 'Nuk mundëm ta gjejmë lokacionin tuaj.',
    pickCity: 'Zgjidhni një qytet',
  },
  empty: {
    title: 'Asnjë profesionist i listuar nuk përputhet.',
    hint: 'Provoni një qytet ose specialitet tjetër.',
    allKosovo: 'Kërko në gjithë Kosovën',
    reset: 'Fillo kërkim të ri',
  },
  offline: {
    emptyTitle: 'Nuk ka rezultate të ruajtura',
    emptyHint:
      'Për të kërkuar nevojitet internet. Thirrjet emergjente punojnë edhe pa të.',
    saved: '{{search}}, ruajtur {{time}}',
    allProviders: 'Gjithë Kosova',
  },
  saved: {
    title: 'Mjekët e ruajtur',
    emptyTitle: 'Ende nuk keni mjekë të ruajtur',
    emptyHint:
      'Prekni zemrën te një profil për ta pasur këtu, edhe pa internet.',
    findDoctor: 'Gjej mjek',
  },
};
