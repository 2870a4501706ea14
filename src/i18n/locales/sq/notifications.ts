import type {Translation} from '../../types';
import type {notifications as english} from '../en/notifications';

export const notifications: Translation<typeof english> = {
  title: 'Njoftimet',
  bell_one: 'Njoftimet, {{count}} i palexuar',
  bell_other: 'Njoftimet, {{count}} të palexuara',
  unread: 'I palexuar',
  markAllRead: 'Shëno të gjitha si të lexuara',
  emptyTitle: 'Ende nuk keni njoftime',
  emptyHint:
    'Këtu shfaqen konfirmimet, ndryshimet dhe përkujtuesit për terminet tuaja.',
  deletedPatient: 'Llogari e fshirë',
  previousStart: 'Më parë: {{time}}',
  types: {
    bookingConfirmed: 'Termini u konfirmua',
    bookingReceived: 'Rezervim i ri',
    bookingMoved: 'Termini u zhvendos',
    bookingCancelled: 'Termini u anulua',
    bookingReminder: 'Përkujtues për terminin',
    earlierSlot: 'U lirua një termin më i hershëm',
    requestReceived: 'Kërkesë e re',
    requestAccepted: 'Kërkesa u pranua',
    requestDeclined: 'Kërkesa u refuzua',
    requestCancelled: 'Kërkesa u anulua',
    requestExpired: 'Kërkesa skadoi',
    requestReminder: 'Përkujtues për terminin',
    addressChanged: 'Adresa ka ndryshuar',
    invitationReceived: 'Ftesë nga një klinikë',
    profilePublished: 'Profili u publikua',
    profileRejected: 'Profili kërkon ndryshime',
    profileHidden: 'Profili u fsheh',
  },
  reminders: {
    channel: 'Përkujtuesit e termineve',
    dayBefore: 'Keni termin nesër në ora {{time}}',
    hoursBefore: 'Termini juaj është në ora {{time}}',
    body: 'Hapni Vizitën për të kontrolluar nëse ka ndryshime.',
  },
  permission: {
    undetermined: {
      title: 'Mos e harroni terminin',
      description: 'Merrni përkujtues 24 orë dhe 3 orë përpara.',
      action: 'Lejo njoftimet',
    },
    denied: {
      title: 'Njoftimet janë të fikura',
      description:
        'Lejojini te cilësimet e telefonit për të marrë përkujtues këtu. Emailet vazhdojnë të vijnë.',
      action: 'Hap cilësimet',
    },
  },
};
