/** The password of every account that the seed and the browser tests create. */
export const testPassword = 'vizita-test';

export const testLogins = {
  patient: {
    email: 'patient@vizita.test',
    displayName: 'Liridona Morina',
    description: 'patient',
  },
  professional: {
    email: 'doctor@vizita.test',
    displayName: 'Arta Krasniqi',
    description: 'Dr. Arta Krasniqi, a dentist linked to a clinic',
  },
  clinicManager: {
    email: 'clinic@vizita.test',
    displayName: 'Mimoza Berisha',
    description: 'manager of Klinika Dentare Ulpiana',
  },
  allRoles: {
    email: 'all@vizita.test',
    displayName: 'Drita Gashi',
    description: 'patient, paediatrician and clinic manager',
  },
};
