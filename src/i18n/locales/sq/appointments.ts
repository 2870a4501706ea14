import type {Translation} from '../../types';
import type {appointments as english} from '../en/appointments';

export const appointments: Translation<typeof english> = {
  title: 'Terminet e mia',
  tabs: {
    bookings: 'Terminet',
    requests: 'Kërkesat',
    requestsWithCount: 'Kërkesat ({{count}})',
  },
  sections: {
    past: 'Të kaluara dhe të anuluara',
    pending: 'Në pritje të përgjigjes',
    closed: 'Kërkesat e mëparshme',
  },
  guest: {
    title: 'Terminet tuaja, në një vend',
    hint: 'Kyçuni për t’i parë, zhvendosur dhe anuluar terminet dhe kërkesat.',
  },
  empty: {
    bookingsTitle: 'Ende s’keni termine',
    bookingsHint: 'Gjeni një mjek ose klinikë dhe zgjidhni një termin të lirë.',
    requestsTitle: 'Ende s’keni kërkesa',
    requestsHint:
      'Dërgoni kërkesë nga një profil dhe mjeku ju propozon orarin.',
    action: 'Gjej mjek',
  },
  bookingStatuses: {
    confirmed: 'I konfirmuar',
    completed: 'I përfunduar',
    cancelledByPatient: 'E anuluat ju',
    cancelledByProvider: 'Anuluar nga ordinanca',
  },
  staffBookingStatuses: {
    cancelledByPatient: 'Anuluar nga pacienti',
  },
  requestStatuses: {
    pending: 'Në pritje',
    accepted: 'E pranuar',
    declined: 'E refuzuar',
    cancelled: 'E anuluar',
    expired: 'E skaduar',
  },
  reply: 'Përgjigjja: {{note}}',
  attendee: 'Për {{name}}',
  cancellableUntil: 'Afati për anulim: {{time}}.',
  notCancellable: 'Kanë mbetur më pak se 2 orë. Për anulim, telefononi.',
  actions: {
    reschedule: 'Zhvendos',
    bookAgain: 'Rezervo sërish',
    requestAgain: 'Kërko sërish',
  },
  cancel: {
    booking: {
      action: 'Anulo terminin',
      title: 'Të anulohet termini?',
      done: 'Termini u anulua',
    },
    request: {
      action: 'Anulo kërkesën',
      title: 'Të anulohet kërkesa?',
      done: 'Kërkesa u anulua',
    },
    keep: 'Mbaje',
    confirm: 'Po, anuloje',
    tooLateTitle: 'Termini është shumë afër',
  },
  earlierSlot: {
    toggle: 'Më njofto nëse lirohet një termin më herët',
    toggleHint: 'Më së shumti një njoftim në ditë',
    offer: 'U lirua një termin më herët',
    move: 'Zhvendose në këtë orar',
  },
  detail: {
    bookingTitle: 'Termini',
    requestTitle: 'Kërkesa',
    patient: 'Pacienti',
    phone: 'Telefoni juaj',
    note: 'Shënimi juaj',
    reason: 'Arsyeja',
    preferred: 'Koha që keni kërkuar',
    proposed: 'Orari i propozuar',
    pending:
      'Do të njoftoheni kur të përgjigjen. Pa përgjigje, kërkesa skadon {{time}}.',
    expired:
      'Nuk erdhi përgjigje brenda 7 ditësh. Dërgojeni sërish ose telefononi.',
  },
};
