import type {Translation} from '../../types';
import type {auth as english} from '../en/auth';

export const auth: Translation<typeof english> = {
  titles: {
    password: 'Kyçu',
    signUp: 'Krijo llogari',
    codeEmail: 'Kyçu me kod',
    resetEmail: 'Rivendos fjalëkalimin',
    code: 'Shikoni emailin',
    name: 'Si quheni?',
  },
  subtitles: {
    password: 'për të caktuar dhe menaxhuar terminet',
    expired: 'Sesioni ka përfunduar. Kyçuni sërish për të vazhduar.',
    email: 'Ju dërgojmë me email një kod 6-shifror.',
    code: 'Dërguam një kod 6-shifror te {{email}}. Vlen 10 minuta.',
    name: 'Ky email nuk ka ende llogari. Shënoni emrin për ta krijuar.',
  },
  email: 'Emaili',
  emailPlaceholder: 'emri@example.com',
  password: 'Fjalëkalimi',
  newPassword: 'Fjalëkalimi i ri',
  passwordHint: 'Së paku 8 karaktere.',
  name: 'Emri dhe mbiemri',
  nameHint: 'Mjekët e shohin te terminet tuaja.',
  code: 'Kodi 6-shifror',
  codeHint: 'Nuk ju erdhi? Shikoni edhe te “Spam”.',
  forgotPassword: 'E harruat fjalëkalimin?',
  useCode: 'Më dërgo kod me email',
  sendCode: 'Dërgo kodin',
  resend: 'Dërgo kod të ri',
  resendIn: 'Kod i ri pas {{seconds}} s',
  codeResent: 'Ju dërguam një kod të ri',
  confirm: 'Konfirmo',
  setPassword: 'Vendos fjalëkalimin',
  createAccount: 'Krijo llogari',
  newHere: 'Nuk keni llogari?',
  privacyIntro: 'Të dhënat tuaja i përdorim vetëm për caktimin e termineve.',
  accountExisted:
    'E kishit një llogari, prandaj ju kyçëm. Fjalëkalimi nuk ka ndryshuar.',
};
