import type {Page, Route} from '@playwright/test';
import type {Actor} from '../../dev/data/types';
import {standInStateKey} from '../../dev/preview/bridge';
import type {StandInState} from '../../dev/standIns/state';
import type {NotificationData} from '../../src/device/types';
import {emulatePhone, phones} from './phones';
import {signIn} from './server';

/**
 * A method and an API path, such as `GET /providers`. `*` stands for one path
 * segment, and the query string is ignored.
 */
type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Ends an interception. */
type Restore = () => void;

interface LaunchOptions extends Partial<StandInState> {
  /** Starts signed in, under this membership. */
  actor?: Actor;
}

/** What a sign-in leaves on the phone. The record is `storedSchemas.session` of src/store. */
async function createSignedInState(
  actor: Actor,
): Promise<Partial<StandInState>> {
  const {token, ...account} = await signIn(actor);
  const record = {account, activeMembershipId: actor.membershipId};
  return {token, storage: {'vizita/v1/session': JSON.stringify(record)}};
}

/** One simulated phone that runs the app. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly language: string,
  ) {}

  /** Starts a fresh installation. */
  async launch({actor, ...overrides}: LaunchOptions = {}) {
    const state: Partial<StandInState> = {
      languages: [this.language],
      ...(actor && (await createSignedInState(actor))),
      ...overrides,
    };
    await emulatePhone(this.page, phones.regular);
    // Any page of the preview's origin gives access to its localStorage.
    await this.page.goto('/api/healthz');
    await this.page.evaluate(
      ({key, value}) => localStorage.setItem(key, value),
      {key: standInStateKey, value: JSON.stringify(state)},
    );
    await this.restart();
  }

  /** Kills and reopens the app. The keychain and the storage survive. */
  async restart() {
    await this.page.goto('/app.html');
    await this.page.waitForFunction(() => 'standIns' in window);
  }

  getDeviceState(): Promise<StandInState> {
    return this.page.evaluate(() => window.standIns.getState());
  }

  async setDeviceState(changes: Partial<StandInState>) {
    await this.page.evaluate(state => window.standIns.setState(state), changes);
  }

  async tapNotification(data: NotificationData) {
    await this.page.evaluate(tap => window.standIns.tapNotification(tap), data);
  }

  /** Keeps requests pending, for loading and submitting states. Restoring sends them. */
  async holdRequests(endpoint: Endpoint): Promise<Restore> {
    const heldRoutes: Route[] = [];
    const restore = await this.intercept(endpoint, async route => {
      heldRoutes.push(route);
    });
    return () => {
      restore();
      heldRoutes.splice(0).forEach(route => void route.fallback());
    };
  }

  /** Answers requests with a problem document. */
  failRequests(
    endpoint: Endpoint,
    {status = 500, code = 'internal_error'} = {},
  ): Promise<Restore> {
    return this.intercept(endpoint, route =>
      route.fulfill({
        status,
        contentType: 'application/problem+json',
        json: {status, code, title: code},
      }),
    );
  }

  private async intercept(
    endpoint: Endpoint,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<Restore> {
    const [method, path = ''] = endpoint.split(' ');
    const pattern = new RegExp(`/api${path.replaceAll('*', '[^/?]+')}(\\?|$)`);
    let isActive = true;
    await this.page.route(pattern, route =>
      isActive && route.request().method() === method
        ? handleRoute(route)
        : route.fallback(),
    );
    return () => {
      isActive = false;
    };
  }
}
