import axios, {isAxiosError, type CreateAxiosDefaults} from 'axios';
import type {Factory} from '../../dev/data/Factory';
import {
  buildBooking,
  buildProvider,
  buildSession,
  createFakeApi,
} from '../../dev/fakeApi';
import type {Session} from '../../src/api/generated';
import {signIn} from '../harness/server';
import {settings} from '../harness/settings';

/** The outcome of a call: the `id` and `status` of a record, or a problem such as "409 conflict". */
export interface Outcome {
  id?: string;
  status?: string;
  start?: string;
  problem?: string;
}

type Client = (
  method: 'GET' | 'POST' | 'PATCH',
  url: string,
  body?: object,
  idempotencyKey?: string,
) => Promise<Outcome>;

/** A provider who works 09:00 to 17:00 daily, its owner, and two patients. */
export interface Practice {
  providerId: string;
  asOwner: Client;
  asPatient: Client;
  asOtherPatient: Client;
  /** Inserts a booking of the first patient without checking any rule, and returns its id. */
  insertBooking(start: Date): Promise<string>;
}

/** Acts as the professional of `session` if it has one, and else as its patient. */
function createClient(config: CreateAxiosDefaults, session: Session): Client {
  const httpClient = axios.create(config);
  const membership = session.memberships.find(
    ({role}) => role === 'professional',
  );
  return async (method, url, data, idempotencyKey) => {
    const headers = {
      Authorization: `Bearer ${session.token}`,
      'X-Membership-Id': membership?.id,
      'Idempotency-Key': idempotencyKey,
    };
    try {
      return (await httpClient.request({method, url, data, headers})).data;
    } catch (error) {
      if (!isAxiosError(error) || !error.response) {
        throw error;
      }
      return {problem: `${error.response.status} ${error.response.data.code}`};
    }
  };
}

async function createFakePractice(): Promise<Practice> {
  const provider = buildProvider();
  const [owner, patient, otherPatient] = [
    buildSession({}, [provider]),
    buildSession(),
    buildSession(),
  ];
  const {adapter, state} = createFakeApi({
    providers: [provider],
    sessions: [owner, patient, otherPatient],
  });
  return {
    providerId: provider.id,
    asOwner: createClient({adapter}, owner),
    asPatient: createClient({adapter}, patient),
    asOtherPatient: createClient({adapter}, otherPatient),
    async insertBooking(start) {
      const booking = buildBooking(provider, patient, {
        start: start.toISOString(),
      });
      state.bookings.push(booking);
      return booking.id;
    },
  };
}

async function createServerPractice(factory: Factory): Promise<Practice> {
  const config = {
    baseURL: `http://127.0.0.1:${settings.apiPort}`,
    proxy: false as const,
  };
  const {provider, owner} = await factory.createOwnedProvider();
  const patient = await factory.createPatient();
  return {
    providerId: provider.id,
    asOwner: createClient(config, await signIn(owner)),
    asPatient: createClient(config, await signIn(patient)),
    asOtherPatient: createClient(
      config,
      await signIn(await factory.createPatient()),
    ),
    insertBooking: start => factory.createBooking({provider, patient, start}),
  };
}

export const backends: Record<string, (factory: Factory) => Promise<Practice>> =
  {
    'the fake': createFakePractice,
    'the server': createServerPractice,
  };
