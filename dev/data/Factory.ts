import {hashSync} from 'bcryptjs';
import {addMinutes} from 'date-fns/addMinutes';
import {createHmac, randomUUID} from 'node:crypto';
import type {ClientBase, QueryResultRow} from 'pg';
import {testPassword} from './testLogins';
import {getKosovoDate, toMinuteOfDay} from './time';
import type {
  Actor,
  BookingOptions,
  Hours,
  Provider,
  ProviderOptions,
  RequestOptions,
  ServiceOptions,
  UserOptions,
} from './types';

// The scheme of server/internal/account/hashing.go, at bcrypt's lowest cost.
const passwordHash = hashSync(
  createHmac('sha256', 'vizita password')
    .update(testPassword)
    .digest('base64')
    .replace('=', ''),
  4,
);
const contactPhone = '+38349000123';
const defaultServices: ServiceOptions[] = [
  {name: 'Kontroll', durationMin: 30, priceEur: 15},
];
const defaultHours: Hours[] = [
  {weekdays: [0, 1, 2, 3, 4, 5, 6], start: '09:00', end: '17:00'},
];

/** Inserts rows for the seed and the browser tests, without checking the server's rules. */
export class Factory {
  constructor(private readonly client: ClientBase) {}

  async query<Row extends QueryResultRow>(sql: string, values: unknown[] = []) {
    return (await this.client.query<Row>(sql, values)).rows;
  }

  async queryRow<Row extends QueryResultRow>(
    sql: string,
    values: unknown[] = [],
  ) {
    const [row] = await this.query<Row>(sql, values);
    if (!row) {
      throw new Error(`No row for ${JSON.stringify(values)} from: ${sql}`);
    }
    return row;
  }

  /** An undefined value leaves the column at its default. */
  async insertRow(table: string, row: Record<string, unknown>) {
    const entries = Object.entries(row).filter(
      ([, value]) => value !== undefined,
    );
    const columns = entries.map(([column]) => column);
    const parameters = entries.map((_entry, index) => `$${index + 1}`);
    await this.query(
      `INSERT INTO ${table} (${columns}) VALUES (${parameters})`,
      entries.map(([, value]) => value),
    );
  }

  private async insertEntity(table: string, row: Record<string, unknown>) {
    const id = randomUUID();
    await this.insertRow(table, {id, ...row});
    return id;
  }

  getCity(name: string) {
    return this.queryRow<{id: string; lat: number; lng: number}>(
      'SELECT id, lat, lng FROM cities WHERE name = $1',
      [name],
    );
  }

  async getSpecialtyId(slug: string) {
    const sql = 'SELECT id FROM specialties WHERE slug = $1';
    return (await this.queryRow<{id: string}>(sql, [slug])).id;
  }

  async createPatient({
    email = `user-${randomUUID().slice(0, 8)}@example.com`,
    displayName = 'Liridona Morina',
    language = 'en',
  }: UserOptions = {}): Promise<Actor> {
    const userId = await this.insertEntity('users', {
      email,
      password_hash: passwordHash,
      display_name: displayName,
      language,
    });
    const membershipId = await this.insertEntity('memberships', {
      user_id: userId,
      role: 'patient',
    });
    return {userId, membershipId, email, password: testPassword, displayName};
  }

  /** Returns an existing user, such as a test login, under their membership with `role`. */
  async getActor(
    email: string,
    role: 'patient' | 'professional' | 'clinicManager' = 'patient',
  ): Promise<Actor> {
    const actor = await this.queryRow<Omit<Actor, 'password'>>(
      `SELECT user_id AS "userId", memberships.id AS "membershipId", email, display_name AS "displayName"
       FROM users
       JOIN memberships ON user_id = users.id
       WHERE email = $1 AND role = $2`,
      [email, role],
    );
    return {...actor, password: testPassword};
  }

  /** Makes `user` the owner or a manager of `provider`, and returns them under that membership. */
  async addStaff(provider: Provider, user: Actor): Promise<Actor> {
    const membershipId = await this.insertEntity('memberships', {
      user_id: user.userId,
      provider_id: provider.id,
      role: provider.kind === 'clinic' ? 'clinicManager' : 'professional',
    });
    return {...user, membershipId};
  }

  /**
   * The default is a published dentist in Prishtina, with one service, who takes
   * requests and bookings from 09:00 to 17:00 on all seven days.
   */
  async createProvider(options: ProviderOptions = {}): Promise<Provider> {
    const {kind = 'professional', name = 'Dr. Besnik Dervishi'} = options;
    const city = await this.getCity(options.city ?? 'Prishtinë');
    const {lat, lng} = options.position ?? city;
    const specialtyIds = [];
    for (const slug of options.specialties ?? ['dentistry']) {
      specialtyIds.push(await this.getSpecialtyId(slug));
    }
    const id = await this.insertEntity('providers', {
      kind,
      name,
      title: options.title,
      specialty_ids: specialtyIds,
      city_id: city.id,
      address: options.address ?? 'Rr. Agim Ramadani 24',
      lat,
      lng,
      pin_source: options.pinSource,
      phone: options.phone ?? '+38344000100',
      languages: options.languages ?? ['sq', 'en'],
      description: options.description,
      licence_number: 'TEST-0001',
      slot_minutes: options.slotMinutes,
      requests_enabled: options.requestsEnabled ?? true,
      bookings_enabled: options.bookingsEnabled ?? true,
      status: options.status ?? 'published',
      review_reason: options.reviewReason,
      clinic_id: options.clinic?.id,
    });
    await this.insertHours(id, options.hours ?? defaultHours);
    const services = await this.insertServices(
      id,
      options.services ?? defaultServices,
    );
    const clinicId = kind === 'clinic' ? id : options.clinic?.id;
    return {id, kind, name, clinicId, services};
  }

  async createOwnedProvider(options?: ProviderOptions, user?: UserOptions) {
    const provider = await this.createProvider(options);
    const account = await this.createPatient({
      displayName: 'Besnik Dervishi',
      ...user,
    });
    return {provider, owner: await this.addStaff(provider, account)};
  }

  /** Returns the booking's id. `start` need not be a slot, or in the future. */
  createBooking(options: BookingOptions): Promise<string> {
    const {provider, patient, service, start} = options;
    const durationMin = options.durationMin ?? service?.durationMin ?? 30;
    return this.insertEntity('bookings', {
      provider_id: provider.id,
      clinic_id: provider.clinicId,
      patient_user_id: patient?.userId,
      source: patient ? 'online' : 'staff',
      caller_name: patient ? undefined : (options.callerName ?? 'Faton Shala'),
      attendee_name: options.attendeeName,
      contact_phone: contactPhone,
      service_id: service?.id,
      service_name: service?.name,
      price_eur: service?.priceEur,
      starts_at: start,
      ends_at: addMinutes(start, durationMin),
      note: options.note,
      status: options.status,
      cancellation_note: options.cancellationNote,
    });
  }

  /** Returns the request's id. */
  createRequest(options: RequestOptions): Promise<string> {
    const {provider, proposedStart} = options;
    return this.insertEntity('appointment_requests', {
      provider_id: provider.id,
      clinic_id: provider.clinicId,
      patient_user_id: options.patient.userId,
      from_date: options.fromDate ?? getKosovoDate(1),
      to_date: options.toDate ?? getKosovoDate(5),
      part_of_day: options.partOfDay ?? 'any',
      reason: options.reason ?? 'Kam dhimbje dhëmbi që tri ditë.',
      contact_phone: contactPhone,
      status: options.status ?? (proposedStart ? 'accepted' : 'pending'),
      proposed_start: proposedStart,
      proposed_end: proposedStart && addMinutes(proposedStart, 30),
      provider_note: options.providerNote,
      created_at: options.createdAt,
    });
  }

  private async insertHours(providerId: string, hours: Hours[]) {
    for (const {weekdays, start, end} of hours) {
      await this.query(
        `INSERT INTO weekly_hours (provider_id, weekday, start_minute, end_minute)
         SELECT $1, unnest($2::smallint[]), $3, $4`,
        [providerId, weekdays, toMinuteOfDay(start), toMinuteOfDay(end)],
      );
    }
  }

  private async insertServices(providerId: string, options: ServiceOptions[]) {
    const services = [];
    for (const [position, service] of options.entries()) {
      const id = await this.insertEntity('services', {
        provider_id: providerId,
        position,
        name: service.name,
        price_eur: service.priceEur,
        duration_min: service.durationMin,
      });
      services.push({id, ...service});
    }
    return services;
  }
}
