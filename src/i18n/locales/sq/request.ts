import type {Translation} from '../../types';
import type {request as english} from '../en/request';

export const request: Translation<typeof english> = {
  title: 'Kërko termin',
  intro:
    'Tregoni kur ju përshtatet. Ata ju propozojnë një orar brenda 7 ditësh, përndryshe kërkesa skadon.',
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
