import type {Translation} from '../../types';
import type {clinic as english} from '../en/clinic';

export const clinic: Translation<typeof english> = {
  team: {
    title: 'Ekipi',
    professionals: 'Profesionistët',
    noProfessionals:
      'Shtoni ata që punojnë këtu. Secili ka kalendarin e vet dhe shfaqet në profilin e klinikës.',
    noAccount: 'Pa llogari',
    invite: 'Fto një profesionist',
    inviteHint: 'Tashmë ka profil në Vizita',
    create: 'Shto pa llogari',
    createHint: 'Profilin dhe kalendarin i menaxhoni ju',
    invitations: 'Në pritje të përgjigjes',
    invitationKinds: {
      link: 'Ftesë për t’u bashkuar',
      manager: 'Ftesë për menaxher',
      ownership: 'Dorëzimi i profilit {{name}}',
    },
  },
  revoke: {
    label: 'Tërhiq ftesën për {{name}}',
    title: 'Të tërhiqet ftesa?',
    message: '{{name}} nuk do të mund ta pranojë më.',
    confirm: 'Tërhiq',
    done: 'Ftesa u tërhoq',
  },
  managers: {
    title: 'Menaxherët',
    you: '{{name}} (ju)',
    invite: 'Fto një menaxher',
    inviteHint: 'Secili kyçet me llogarinë e vet',
    inviteMessage:
      'Menaxheri i sheh terminet e klinikës dhe të dhënat e pacientëve, si dhe mund ta ndryshojë profilin, oraret dhe ekipin.',
    remove: {
      label: 'Largo {{name}}',
      title: 'Të largohet ky menaxher?',
      message:
        '{{name}} e humb menjëherë qasjen në klinikë dhe në terminet e saj.',
      confirm: 'Largo',
      done: 'Menaxheri u largua',
    },
    leave: {
      label: 'Largohu nga klinika',
      title: 'Të largoheni nga klinika?',
      message:
        'E humbni qasjen në klinikë dhe në terminet e saj. Vetëm një menaxher tjetër mund t’ju ftojë sërish.',
      confirm: 'Largohu',
      done: 'U larguat nga klinika',
    },
  },
  invite: {
    title: 'Fto një profesionist',
    search: 'Emri, specialiteti ose qyteti',
    emptyTitle: 'Askush me këtë emër',
    emptyHint: 'Nëse ende nuk është në Vizita, mund t’ia krijoni ju profilin.',
    invited: 'Ftesa u dërgua',
    inTeam: 'Në ekipin tuaj',
    confirmTitle: 'Të ftohet {{name}}?',
    confirmMessage:
      'Pasi ta pranojë ftesën, shfaqet në profilin e klinikës dhe ju mund t’ia menaxhoni terminet e reja dhe orarin.',
    confirm: 'Fto',
    noOwner:
      'Këtë profil ende nuk e menaxhon askush, prandaj nuk mund ta pranojë ftesën.',
    email: 'Adresa e emailit',
    emailHint: 'Nëse nuk ka llogari, mund të regjistrohet me këtë adresë.',
    send: 'Dërgo ftesën',
    sent: 'Ftesa u dërgua',
  },
  professional: {
    title: 'Profesionisti',
    notInTeam: 'Nuk është më në ekipin tuaj',
    viewProfile: 'Profili publik',
    viewProfileHint: 'E ndryshon vetëm pronari',
    editProfile: 'Profili dhe shqyrtimi',
    editProfileHint: 'Të dhënat, shërbimet dhe fotoja',
    schedule: 'Orari',
    scheduleHint: 'Orari i punës dhe pushimet',
    handOver: 'Dorëzo profilin',
    handOverHint: 'Ftojeni ta menaxhojë vetë',
    handOverMessage:
      'Ai që e pranon ftesën e merr profilin {{name}} dhe i sheh terminet e tij. Profili mbetet i lidhur me klinikën.',
    remove: 'Largo nga klinika',
  },
  unlink: {
    linked: {
      title: 'Të largohet nga klinika?',
      message:
        '{{name}} e mban profilin. Terminet e rezervuara përmes klinikës mbeten te Pranimi juaj.',
      confirm: 'Largo',
      done: 'U largua nga klinika',
    },
    withoutOwner: {
      title: 'Të hiqet ky profil nga Vizita?',
      message:
        '{{name}} nuk ka llogari, prandaj profili nuk shfaqet më dhe terminet e ardhshme anulohen. Pacientët që rezervuan online njoftohen; të tjerët telefonojini më parë.',
      confirm: 'Largo',
      done: 'U largua nga klinika',
    },
    own: {
      title: 'Të largoheni nga klinika?',
      message:
        '{{name}} nuk mund ta ndryshojë më orarin tuaj, as t’i shohë terminet e reja. I mban ato që u rezervuan sa ishit të lidhur.',
      confirm: 'Largohu',
      done: 'U larguat nga klinika',
    },
  },
  link: {
    title: 'Klinika juaj',
    leave: 'Largohu nga klinika',
    description: 'I sheh terminet tuaja dhe mund ta ndryshojë orarin',
  },
  invitations: {
    title: 'Ftesat',
    waiting_one: '{{count}} ftesë pret përgjigjen tuaj',
    waiting_other: '{{count}} ftesa presin përgjigjen tuaj',
    emptyTitle: 'Nuk keni ftesa të hapura',
    emptyHint:
      'Kur një klinikë ju fton t’i bashkoheni ose ta menaxhoni, ftesa shfaqet këtu.',
    unreviewed:
      'Vizita ende nuk e ka verifikuar këtë klinikë. Pranoni vetëm nëse e njihni.',
    accept: 'Prano',
    decline: 'Refuzo',
    declineTitle: 'Të refuzohet ftesa?',
    declineMessage: 'Nuk mund ta pranoni më vonë, veç nëse dërgohet sërish.',
    declined: 'Ftesa u refuzua',
    link: {
      summary: 'Fton {{name}} t’i bashkohet klinikës.',
      termsTitle: 'Çfarë do të shohë dhe të bëjë klinika',
      appointments:
        'I sheh dhe i menaxhon terminet që rezervohen prej tani, me emrat, telefonat dhe shënimet e pacientëve.',
      editing:
        'Mund t’jua ndryshojë orarin dhe pushimet, ndërsa profilet tuaja lidhen mes vete.',
      privacy:
        'Secila palë mund ta ndërpresë lidhjen. Klinika i mban terminet e rezervuara gjatë saj.',
      accepted: 'Iu bashkuat klinikës',
    },
    manager: {
      summary: 'Ju fton ta menaxhoni klinikën.',
      termsTitle: 'Si menaxher',
      appointments:
        'I shihni dhe i menaxhoni kërkesat dhe terminet e klinikës.',
      editing: 'Mund ta ndryshoni profilin, oraret dhe ekipin e saj.',
      privacy:
        'Menaxherët e tjerë e shohin emrin dhe emailin tuaj, por jo terminet tuaja diku tjetër.',
      accepted: 'Klinika u shtua në llogarinë tuaj',
    },
    handover: {
      summary:
        'Ka krijuar për ju profilin {{name}} dhe ju fton ta merrni përsipër.',
      termsTitle: 'Çfarë do të shohë dhe të bëjë klinika',
      appointments:
        'Vazhdon t’i shohë dhe t’i menaxhojë terminet tuaja, me emrat, telefonat dhe shënimet e pacientëve.',
      editing:
        'Mund t’jua ndryshojë orarin dhe pushimet. Profilin e ndryshoni vetëm ju.',
      privacy:
        'Secila palë mund ta ndërpresë lidhjen. Klinika i mban terminet e rezervuara gjatë saj.',
      accepted: 'Profili u shtua në llogarinë tuaj',
    },
    listing: {
      summary: 'Ky profil e ka emailin tuaj si pronar. A është i juaji?',
      termsTitle: 'Si pronar',
      appointments: 'Mund të pranoni kërkesa dhe rezervime nga pacientët.',
      editing: 'Mund t’i ndryshoni të dhënat, shërbimet dhe orarin.',
      privacy: 'Profili juaj i pacientit mbetet i ndarë dhe privat.',
      accepted: 'Profili u shtua në llogarinë tuaj',
    },
  },
};
