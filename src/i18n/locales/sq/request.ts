import type {Translation} from '../../types';
import type {request as english} from '../en/request';

export const request: Translation<typeof english> = {
  title: 'Kërko termin',
  intro:
    'Ordinanca ju propozon një orar. Pa përgjigje, kërkesa skadon pas 7 ditësh.',
  when: 'Kur ju përshtatet?',
  fromDate: 'Nga',
  toDate: 'Deri më',
  partOfDay: 'Pjesa e ditës',
  partsOfDay: {
    any: 'Kurdo',
    morning: 'Paradite',
    afternoon: 'Pasdite',
  },
  reason: 'Arsyeja e vizitës',
  submit: 'Dërgo kërkesën',
  sent: 'Kërkesa u dërgua',
};
