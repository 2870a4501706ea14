import type {Translation} from '../../types';
import type {account as english} from '../en/account';

export const account: Translation<typeof english> = {
  guest: {
    title: 'Mirë se vini në Vizita',
    hint: 'Kyçuni për të caktuar dhe menaxhuar terminet.',
  },
  profiles: {
    title: 'Profilet tuaja',
    hint: 'Këshillë: mbajeni shtypur “Llogaria” për ta ndërruar profilin nga kudo.',
    switched: 'Kaluat te {{name}}',
    requests_one: '{{count}} kërkesë',
    requests_other: '{{count}} kërkesa',
  },
  menu: {
    listing: 'Profili publik',
    listingHint: 'Të dhënat dhe shërbimet',
    team: 'Ekipi',
    teamHint: 'Profesionistët dhe menaxherët',
    saved: 'Mjekët e ruajtur',
    savedHint: 'Hapen edhe pa internet',
    addProfessional: 'Shto profil profesional',
    addProfessionalHint: 'Që t’ju gjejnë pacientët',
    addClinic: 'Shto profil klinike',
    addClinicHint: 'Menaxhoni klinikën dhe mjekët',
    addProfileReason: 'për ta shtuar ordinancën tuaj në Vizita',
    settingsHint: 'Gjuha, njoftimet, privatësia',
  },
  settings: {
    title: 'Cilësimet',
    account: 'Llogaria',
    language: 'Gjuha',
    languageNotSaved:
      'Nuk u ruajt, prandaj emailet mbeten në gjuhën e mëparshme.',
    notifications: 'Njoftimet',
    privacy: 'Privatësia',
    about: 'Ndihmë dhe informata',
    emergencyHint: '112, ndihma e shpejtë, policia, zjarrfikësit',
    nameSaved: 'Emri u ruajt',
  },
  reminders: {
    title: 'Përkujtuesit e termineve',
    hint: 'Për ndryshime dhe anulime njoftoheni gjithmonë',
  },
  password: {
    change: 'Ndrysho fjalëkalimin',
    set: 'Vendos fjalëkalim',
    setHint: 'Tani kyçeni me kod në email',
    current: 'Fjalëkalimi i tanishëm',
    notice: 'Pas ruajtjes çkyçeni nga pajisjet e tjera.',
    forgotHint: 'E harruat? Çkyçuni dhe zgjidhni “E harruat fjalëkalimin?”.',
    saved: 'Fjalëkalimi u ruajt',
  },
  history: {
    title: 'Pastro historikun',
    hint: 'Kërkimet dhe profilet e hapura në këtë telefon',
    question: 'Të pastrohet historiku?',
    message:
      'Kërkimet e fundit, rezultatet e ruajtura dhe profilet e hapura hiqen nga ky telefon. Mjekët e ruajtur dhe terminet mbeten.',
    done: 'Historiku u pastrua',
  },
  export: {
    title: 'Eksporto të dhënat',
    hint: 'Kopje e të dhënave tuaja',
    shareTitle: 'Të dhënat e mia në Vizita',
  },
  privacyNotice: 'Njoftimi për privatësinë',
  deletionPage: 'Si fshihet llogaria',
  credits: {
    title: 'Burimet e të dhënave',
    openStreetMap: '© Kontribuuesit e OpenStreetMap',
    openStreetMapUse: 'Kufijtë dhe të dhënat e hartës · ODbL 1.0',
    placesUse: 'Pozitat e qyteteve dhe fshatrave · CC BY 4.0',
    naturalEarthUse: 'Rrugët, hekurudhat dhe lumenjtë · Domen publik',
  },
  signOut: {
    title: 'Çkyçu',
    question: 'Dëshironi të çkyçeni?',
    message:
      'Terminet tuaja mbeten. Kërkimet, mjekët e ruajtur dhe përkujtuesit hiqen nga ky telefon.',
  },
  deletion: {
    title: 'Fshije llogarinë',
    question: 'Të fshihet llogaria?',
    message: 'Ky veprim nuk kthehet mbrapsht.',
    data: 'Emri, emaili, telefoni dhe shënimet tuaja fshihen.',
    appointments:
      'Terminet e ardhshme dhe kërkesat anulohen, dhe mjekët njoftohen.',
    profiles:
      'Profilet që i menaxhoni vetëm ju hiqen nga kërkimi, dhe terminet e pacientëve të tyre anulohen.',
    confirm: 'Fshije',
    done: 'Llogaria juaj u fshi',
  },
};
