import type {Translation} from '../../types';
import type {listing as english} from '../en/listing';

export const listing: Translation<typeof english> = {
  title: 'Profili publik',
  managedTitle: 'Profili i profesionistit',
  edit: 'Ndrysho',
  preview: {
    open: 'Shiko',
    title: 'Pamja e profilit',
    published: 'Kështu e shohin pacientët profilin.',
    unpublished: 'Kështu do ta shohin pacientët profilin pasi të publikohet.',
  },
  status: {
    inReview: {
      title: 'Po e shqyrtojmë profilin',
      hint: 'Shfaqet në kërkim sapo të miratohet. Do t’ju njoftojmë me email.',
    },
    published: {
      title: 'I dukshëm për pacientët',
      hint: 'Pacientët e gjejnë këtë profil në kërkim dhe në hartë.',
    },
    rejected: {
      title: 'Ende nuk është miratuar',
      hint: 'Ndryshojeni profilin dhe dërgojeni sërish për shqyrtim.',
    },
    hidden: {
      title: 'I fshehur nga pacientët',
      hint: 'Nuk shfaqet në kërkim dhe nuk pranon termine. Vetëm administratori i Vizitës mund ta publikojë sërish.',
    },
    reason: 'Arsyeja',
    changesRejected: 'Ndryshimet e fundit nuk u miratuan',
  },
  pending: {
    title: 'Ndryshime në shqyrtim',
    approved: 'Deri atëherë shfaqet: {{value}}',
    noTitle: 'Asgjë',
  },
  nextSteps: {
    title: 'Hapat e radhës',
    hours: {
      title: 'Cakto orarin e punës',
      hint: 'Tregoni kur jeni hapur',
    },
    appointments: {
      title: 'Prano termine',
      hint: 'Aktivizoni rezervimet ose kërkesat',
    },
    pin: {
      title: 'Cakto lokacionin e saktë',
      hint: 'Që udhëzimet të çojnë te dera',
    },
    services: {
      title: 'Shto shërbime',
      hint: 'Me kohëzgjatje dhe çmim',
    },
    photo: {
      title: 'Shto një foto',
      hint: 'Që pacientët t’ju njohin më lehtë',
    },
  },
  editor: {
    titles: {
      professional: 'Profil i ri profesional',
      clinic: 'Profil i ri i klinikës',
      createForClinic: 'Shto profesionist',
      edit: 'Ndrysho profilin',
    },
    progress: 'Hapi {{current}} nga {{total}}',
    submit: 'Dërgo për shqyrtim',
    unsaved: 'Ndryshimet ende nuk janë ruajtur',
    saved: 'Profili u ruajt',
  },
  steps: {
    identity: {
      title: 'Emri dhe specialitetet',
      hint: 'Me këto ju gjejnë pacientët.',
    },
    about: {
      title: 'Fotoja dhe prezantimi',
      hint: 'Ndihmojini pacientët t’ju njohin para vizitës.',
    },
    services: {
      title: 'Shërbimet',
      hint: 'Pacientët zgjedhin një shërbim kur rezervojnë, dhe ai e cakton kohëzgjatjen e terminit.',
    },
    contact: {
      title: 'Telefoni dhe adresa',
      hint: 'Të dyja shfaqen në profilin publik.',
    },
    pin: {
      title: 'Lokacioni në hartë',
      hint: 'Udhëzimet dhe “Afër meje” e përdorin këtë pikë.',
    },
    summary: {
      title: 'Kontrolloni dhe dërgoni',
      hint: 'Çdo profil e verifikojmë para se ta shohin pacientët. Prekni një pjesë për ta ndryshuar.',
    },
  },
  fields: {
    name: {
      professional: 'Emri dhe mbiemri',
      clinic: 'Emri i klinikës',
    },
    namePlaceholder: {
      professional: 'p.sh. Dr. Arta Krasniqi',
      clinic: 'p.sh. Poliklinika Dardania',
    },
    title: {
      professional: 'Titulli',
      clinic: 'Lloji i klinikës',
    },
    titlePlaceholder: {
      professional: 'p.sh. Specialiste',
      clinic: 'p.sh. Ordinancë stomatologjike',
    },
    specialties: 'Specialitetet',
    addSpecialty: 'Shto specialitet',
    remove: 'Hiq: {{name}}',
    licenceNumber: 'Numri i licencës',
    licenceHint: 'Përdoret për verifikimin e profilit. Pacientët nuk e shohin.',
    reviewedNotice:
      'Emri, titulli ose specialiteti i ri shqyrtohet së pari. Deri atëherë pacientët i shohin ato aktualet.',
    description: 'Prezantimi',
    descriptionPlaceholder: 'Përvoja, shkollimi dhe çfarë trajtoni',
    languages: 'Gjuhët që fliten',
    phone: 'Telefoni',
    phoneHint: 'Numër mobil ose fiks i Kosovës.',
    city: 'Qyteti',
    address: 'Adresa',
    addressPlaceholder: 'Rruga dhe numri',
    addressHint: 'Shtoni katin ose një objekt të njohur afër, nëse ndihmon.',
    relocationNotice:
      'Nëse adresa ndryshon, i njoftojmë pacientët që kanë termin.',
  },
  photo: {
    title: 'Fotoja',
    hint: {
      professional: 'Më së miri një portret i qartë.',
      clinic: 'Më së miri hyrja ose logoja.',
    },
    library: 'Zgjidh foto',
    camera: 'Bëj foto',
    remove: 'Hiq foton',
    denied: 'Vizita nuk ka qasje në foto ose në kamerë.',
    pickFailed: 'Kjo foto nuk u hap. Provoni një tjetër.',
    uploadFailed: 'Profili u dërgua pa foto. {{reason}}',
  },
  services: {
    emptyTitle: 'Ende pa shërbime',
    emptyHint: 'Shtojini tani, ose vazhdoni dhe shtojini më vonë.',
    add: 'Shto shërbim',
    heading: 'Shërbimi {{number}}',
    name: 'Emri i shërbimit',
    namePlaceholder: 'Emri, p.sh. Kontroll',
    duration: 'Kohëzgjatja',
    price: 'Çmimi (€)',
    pricePlaceholder: 'Opsional',
    removeTitle: 'Të hiqet “{{name}}”?',
    removeMessage: 'Terminet e caktuara mbeten siç janë.',
    remove: 'Hiq',
  },
  pin: {
    searching: 'Po e kërkojmë adresën…',
    notFound: 'Nuk e gjetëm këtë adresë. Vendoseni vetë pikën.',
    required: 'Vendosni pikën për të vazhduar.',
  },
  summary: {
    licence: 'Licenca {{licenceNumber}}',
    noLicence: 'Pa numër licence',
    noPhoto: 'Pa foto',
    services_one: '{{count}} shërbim',
    services_other: '{{count}} shërbime',
    exactPin: 'Lokacion i saktë',
    approximatePin: 'Lokacion i përafërt',
  },
};
