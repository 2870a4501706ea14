import {expect} from '@playwright/test';
import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import type {Actor, Provider} from '../../dev/data/types';
import type {CaughtMessage} from '../../dev/stack/mailCatcher';
import {
  getServerBinaryPath,
  getServerEnvironment,
} from '../../dev/stack/settings';
import type {Session} from '../../src/api/generated';
import {settings} from './settings';

interface ApiRequest {
  /** Sends the request signed in, under this membership. */
  actor?: Actor;
  body?: unknown;
}

/** Calls the real server and returns the decoded body. Rejects on a status other than 2xx. */
export async function callApi<Body>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  {actor, body}: ApiRequest = {},
): Promise<Body> {
  const response = await fetch(`http://127.0.0.1:${settings.apiPort}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': crypto.randomUUID(),
      ...(actor && {
        Authorization: `Bearer ${(await signIn(actor)).token}`,
        'X-Membership-Id': actor.membershipId,
      }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export function signIn({email, password}: Actor): Promise<Session> {
  return callApi('POST', '/auth/login', {body: {email, password}});
}

/** Search follows the database with a short delay. */
export async function waitUntilSearchable({
  id,
  name,
}: Pick<Provider, 'id' | 'name'>) {
  async function listResultIds() {
    const path = `/providers?${new URLSearchParams({q: name})}`;
    const {items} = await callApi<{items: {id: string}[]}>('GET', path);
    return items.map(item => item.id);
  }
  await expect.poll(listResultIds).toContain(id);
}

/** Runs the `vizita` binary and returns its output. Rejects on a non-zero exit code. */
export async function runConsole(...args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(
    getServerBinaryPath(settings),
    args,
    {
      env: getServerEnvironment(settings),
    },
  );
  return stdout;
}

/** The messages sent to `email`, oldest first. */
export async function listMail(email: string): Promise<CaughtMessage[]> {
  const response = await fetch(`http://127.0.0.1:${settings.mailPort}`);
  const messages: CaughtMessage[] = await response.json();
  return messages.filter(({to}) => to.includes(email.toLowerCase()));
}

/** Waits until `email` has received `count` codes, and returns the last one. */
export async function waitForCode(email: string, count = 1): Promise<string> {
  const listCodes = async () =>
    (await listMail(email)).flatMap(({code}) => code ?? []);
  await expect.poll(listCodes).toHaveLength(count);
  return (await listCodes()).at(-1) ?? '';
}
