import type {Translation} from '../../types';
import type {booking as english} from '../en/booking';

export const booking: Translation<typeof english> = {
  title: 'Rezervo termin',
  signInReason: 'për terminin {{time}} te {{name}}',
  service: {
    title: 'Zgjidhni shërbimin',
    change: 'Ndrysho',
    changeLabel: 'Ndrysho shërbimin',
    none: 'Vizitë e përgjithshme',
    noneHint: 'Nëse nuk e dini çfarë ju nevojitet',
  },
  slots: {
    days: 'Dita',
    free_one: '{{count}} i lirë',
    free_other: '{{count}} të lira',
    full: 'Plot',
    over: 'S’ka orare',
    morning: 'Paradite',
    afternoon: 'Pasdite',
    prompt: 'Zgjidhni orën',
    closedDay: 'Mbyllur në këtë ditë',
    fullDay: 'S’ka termine të lira në këtë ditë',
    firstFree: 'I pari i lirë: {{time}}',
    noneTitle: 'S’ka termine të lira në këto 14 ditë',
    noneHint:
      'Terminet lirohen kur dikush anulon, dhe çdo ditë shtohet një ditë e re.',
    call: 'Telefono {{phone}}',
    disabledTitle: 'Rezervimi online është i ndalur',
    disabledHint: 'Mund të kontaktoni për ta caktuar vizitën.',
  },
  contact: {
    phone: 'Numri i telefonit',
    phoneHint: 'Që t’ju kontaktojnë nëse ndryshon diçka.',
    forSomeoneElse: 'Për dikë tjetër',
    forSomeoneElseHint: 'Fëmijë ose i afërm',
    attendeeName: 'Emri dhe mbiemri i personit',
  },
  confirm: {
    title: 'Konfirmo terminin',
    details: 'Të dhënat tuaja',
    note: 'Shënim për mjekun',
    clinicNotice: 'Këtë termin e sheh edhe stafi i «{{clinic}}».',
    notCancellable:
      'Ky termin është për më pak se 2 orë, prandaj nuk do të mund ta anuloni në aplikacion.',
    submit: 'Konfirmo terminin',
  },
  success: {
    title: 'Termini u rezervua',
    message: 'Po jua dërgojmë ftesën e kalendarit me email.',
    viewAppointments: 'Shiko terminet e mia',
  },
  reschedule: {
    title: 'Zhvendos terminin',
    current: 'Tani: {{time}}',
    submit: 'Zhvendos',
    done: 'Termini u zhvendos: {{time}}',
  },
};
