import type {ClientBase} from 'pg';
import {Factory} from '../data/Factory';
import {testLogins} from '../data/testLogins';
import {seedAppointments} from './appointments';
import {seedDirectory} from './directory';
import {seedPractices} from './practices';

/** Seeds a database that has no users and no providers, and leaves any other untouched. */
export async function seedIfEmpty(client: ClientBase) {
  const factory = new Factory(client);
  const existingRows = await factory.query(
    'SELECT id FROM users UNION ALL SELECT id FROM providers LIMIT 1',
  );
  if (existingRows.length > 0) {
    return;
  }

  await client.query('BEGIN');
  const practices = await seedPractices(factory);
  await seedDirectory(
    factory,
    Object.values(practices).map(({name}) => name),
  );

  const patient = await factory.createPatient(testLogins.patient);
  const professional = await factory.createPatient(testLogins.professional);
  const manager = await factory.createPatient(testLogins.clinicManager);
  const allRolesUser = await factory.createPatient(testLogins.allRoles);
  await factory.addStaff(practices.dentist, professional);
  await factory.addStaff(practices.dentalClinic, manager);
  await factory.addStaff(practices.paediatrician, allRolesUser);
  await factory.addStaff(practices.childrensClinic, allRolesUser);

  await seedAppointments(factory, practices, patient, allRolesUser);
  await client.query('COMMIT');
}
