import type {Hours, ServiceOptions} from '../data/types';

// Names are combined at random: every provider, address and phone number is fictional.

const splitList = (text: string) => text.trim().split(/,\s+/);

export const albanianNames = {
  first: splitList(`
  Adelina, Adnan, Afërdita, Afrim, Agim, Agnesa, Agron, Albana, Albert, Albulena, Alban, Altin,
  Anila, Anita, Antigona, Arben, Arbër, Arbnora, Ardian, Ardita, Arian, Ariana, Arjeta, Arlind,
  Armend, Arsim, Artan, Astrit, Atdhe, Aulona, Avni, Bajram, Bardha, Bardhyl, Bashkim, Behar,
  Bekim, Benet, Berat, Besa, Besart, Besarta, Besiana, Besim, Betim, Blend, Blerina, Blerta,
  Bleta, Bora, Brikena, Bujar, Bukurie, Burim, Çlirim, Dafina, Dardan, Dashmir, Dea, Demir, Diana,
  Diell, Diellza, Dion, Donika, Donjeta, Doruntina, Dren, Drenusha, Drilon, Drin, Driton,
  Dukagjin, Durim, Edita, Edlira, Edmond, Edon, Edona, Egzon, Egzona, Ekrem, Elbasan, Elena,
  Elira, Elona, Elvana, Emira, Endrit, Enis, Enver, Era, Erblin, Ergon, Erisa, Ermal, Ermira,
  Erza, Fadil, Fahrije, Faruk, Fatbardha, Fatlum, Fatmir, Fatos, Festim, Festina, Fidan, Fisnik,
  Fitim, Fitore, Flaka, Flamur, Flora, Florent, Florina, Flutura, Ganimete, Gazmend, Genc, Genta,
  Gentian, Gentiana, Gëzim, Gjergj, Granit, Gresa, Guxim, Hamdi, Hana, Haris, Hekuran, Ibadete,
  Igballe, Ilir, Iliriana, Ilirida, Isak, Jehona, Jeta, Jetmir, Jeton, Jon, Jona, Kaltrina,
  Kastriot, Kreshnik, Krenar, Kujtim, Kushtrim, Labinot, Laura, Lavdim, Learta, Lendita, Leon,
  Leonora, Leotrim, Liburn, Linda, Lindita, Lirak, Lirije, Lirim, Lorik, Luan, Luljeta, Lulzim,
  Lumnije, Lundrim, Majlinda, Marigona, Medina, Mentor, Mergim, Merita, Milot, Miranda, Mirjeta,
  Mirlinda, Muhamet, Naim, Nazmi, Nderim, Nita, Njomza, Nora, Norik, Orhan, Osman, Pajtim,
  Përparim, Petrit, Pranvera, Qendresa, Qendrim, Ramadan, Redon, Rexhep, Rina, Rinor, Rita,
  Rrezart, Rron, Rudina, Sabri, Sadete, Sami, Saranda, Selvije, Shkëlqim, Shkëlzen, Shkumbin,
  Shpend, Shpresa, Shqiponja, Sihana, Skënder, Sokol, Taulant, Teuta, Tringa, Trim, Urim, Uran,
  Valbona, Valdet, Valdrin, Valentina, Valmira, Valton, Vehbi, Venera, Veton, Vigan, Violeta,
  Visar, Vjollca, Vjosa, Vlora, Vullnet, Xhevahire, Xhevdet, Yll, Yllka, Ylber, Zana, Zamira, Zef`),
  last: splitList(`
  Ahmeti, Bajrami, Berisha, Bytyqi, Çela, Dushi, Elshani, Gashi, Gërvalla, Haliti, Hoti, Hoxha,
  Hyseni, Jashari, Kabashi, Kastrati, Kelmendi, Krasniqi, Kryeziu, Leka, Maloku, Morina, Musliu,
  Osmani, Rexhepi, Sadiku, Shala, Shabani, Tahiri, Ukaj, Veseli, Zeka, Zeqiri`),
};

export const serbianNames = {
  first: splitList(
    'Ana, Bojan, Dejan, Dragana, Goran, Ivana, Jelena, Jovana, Marija, Marko, Milica, Miloš, Nemanja, Nikola, Sanja, Stefan, Tijana, Vesna, Zoran',
  ),
  last: splitList(
    'Đorđević, Ilić, Jovanović, Marković, Petrović, Ristić, Savić',
  ),
};

export const serbianSpeakingCities = splitList(`
  Graçanicë, Leposaviq, Mitrovicë e Veriut, Partesh, Ranillug, Shtërpcë, Zubin Potok, Zveçan`);

export const clinicNames = splitList(`
  Agimi, Bliri, Burimi, Drini, Dritarja, Harmonia, Jeta, Kujdesi, Lisi, Lumbardhi, Mirëqenia,
  Pranvera, Rrezja, Sharri, Shëndeti, Ura, Vatra, Ylberi, Zambaku, Gurra, Mali, Bora, Blerimi`);

export const streets = splitList(`
  Rr. Nëna Terezë, Rr. Skënderbeu, Rr. Adem Jashari, Rr. Ismail Qemali, Rr. Hasan Prishtina,
  Rr. Luan Haradinaj, Rr. Fehmi Agani, Rr. Naim Frashëri, Rr. 28 Nëntori, Rr. Isa Boletini`);

/** Practice counts of the larger municipalities. Each other one has three. */
export const practiceCountByCity: Record<string, number> = {
  Prishtinë: 92,
  Prizren: 18,
  Pejë: 14,
  Gjakovë: 12,
  Ferizaj: 12,
  Gjilan: 12,
  'Mitrovicë e Jugut': 10,
  'Fushë Kosovë': 8,
};

const workdays = [1, 2, 3, 4, 5];

export const schedules: Hours[][] = [
  [{weekdays: workdays, start: '09:00', end: '17:00'}],
  [
    {weekdays: workdays, start: '08:00', end: '16:00'},
    {weekdays: [6], start: '09:00', end: '13:00'},
  ],
  [
    {weekdays: workdays, start: '09:00', end: '12:00'},
    {weekdays: workdays, start: '14:00', end: '19:00'},
  ],
  [{weekdays: [...workdays, 6], start: '10:00', end: '19:00'}],
  [{weekdays: workdays, start: '15:30', end: '20:00'}],
  [{weekdays: [2, 4, 6], start: '10:00', end: '18:00'}],
];

type ServiceRow = [name: string, durationMin: number, priceEur?: number];

// prettier-ignore
const serviceRows: Record<string, ServiceRow[]> = {
  dentistry: [['Kontroll', 30, 15], ['Pastrim i dhëmbëve', 30, 25], ['Mbushje', 45, 30], ['Trajtim i kanalit', 60, 60]],
  orthodontics: [['Konsultë', 30, 20], ['Rregullim i aparatit', 30, 30], ['Aparat fiks', 90]],
  'family-medicine': [['Vizitë', 20, 10], ['Kontroll i përgjithshëm', 40, 25]],
  paediatrics: [['Vizitë pediatrike', 30, 20], ['Kontroll i foshnjës', 30, 20], ['Vaksinim', 15]],
  'gynaecology-and-obstetrics': [['Kontroll gjinekologjik', 30, 25], ['Ultrazë në shtatzëni', 30, 30], ['Pap test', 20, 20]],
  cardiology: [['Konsultë me EKG', 30, 30], ['Ekokardiografi', 45, 40], ['Holter 24 orë', 20, 50]],
  dermatology: [['Konsultë', 20, 25], ['Kontroll i nishaneve', 30, 35]],
  ophthalmology: [['Kontroll i syve', 30, 25], ['Matje e dioptrisë', 20, 15]],
  'ear-nose-and-throat': [['Konsultë', 20, 25], ['Audiometri', 30, 20]],
  orthopaedics: [['Konsultë', 30, 30], ['Ultrazë e nyjeve', 30, 30]],
  'internal-medicine': [['Vizitë internistike', 30, 25], ['Ultrazë e abdomenit', 30, 25]],
  neurology: [['Konsultë', 30, 30], ['EEG', 60, 40]],
  psychiatry: [['Konsulta e parë', 60, 40], ['Kontroll', 30, 25]],
  'clinical-psychology': [['Seancë individuale', 60, 30], ['Seancë në çift', 90, 45]],
  urology: [['Konsultë me ultrazë', 30, 30]],
  nephrology: [['Konsultë', 30, 30]],
  endocrinology: [['Konsultë', 30, 30], ['Ultrazë e tiroides', 20, 25]],
  gastroenterology: [['Konsultë', 30, 30], ['Gastroskopi', 45, 70]],
  physiotherapy: [['Vlerësim fillestar', 45, 20], ['Seancë terapie', 60, 15]],
  radiology: [['Rëntgen', 15, 15], ['Ultrazë', 30, 25], ['Rezonancë magnetike', 45, 120]],
};

export const otherSpecialties = Object.keys(serviceRows).filter(
  slug => slug !== 'dentistry',
);

export function listServices(specialtySlug: string): ServiceOptions[] {
  return (serviceRows[specialtySlug] ?? []).map(
    ([name, durationMin, priceEur]) => ({name, durationMin, priceEur}),
  );
}

export const descriptions = [
  'Punoj me të rritur dhe fëmijë. Ju lutem, ejani dhjetë minuta para terminit dhe merrni me vete raportet e mëparshme.',
  'Mbi dhjetë vjet përvojë në praktikë klinike. Ordinanca është në katin përdhes dhe ka parking falas.',
  'Çdo vizitë fillon me një bisedë të qetë për ankesat tuaja dhe përfundon me një plan të qartë trajtimi.',
  '',
];
