import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {FieldError, ProblemCode} from '../../src/api/generated';

export interface FakeRequest<Body = unknown> {
  /** Such as `GET /providers/123`. */
  route: string;
  /** The values of the pattern's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string | number | undefined>;
  body: Body;
  getHeader(name: string): string | undefined;
}

type Handler<Response, Body> = (
  request: FakeRequest<Body>,
) => Response | Promise<Response>;

/** Thrown by a handler to answer with a problem. */
export class FakeProblem extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    readonly errors?: FieldError[],
  ) {
    super(code);
  }
}

function compilePattern(pattern: string) {
  return new RegExp(`^${pattern.replace(/:(\w+)/g, '([^/]+)')}$`);
}

/** An in-memory API behind an axios adapter. */
export class FakeApi {
  /** Every request that reached the API, oldest first. */
  readonly requests: FakeRequest[] = [];
  /** Requests fail without a response while this returns false. */
  isReachable = () => true;
  private routes: {pattern: string; handler: Handler<unknown, never>}[] = [];

  /** Handles `pattern`, such as `GET /providers/:id`. A later handler replaces an earlier one. */
  on<Response, Body = unknown>(
    pattern: string,
    handler: Handler<Response, Body>,
  ) {
    this.routes.unshift({pattern, handler});
  }

  /** Answers `pattern` with a problem. */
  fail(
    pattern: string,
    status: number,
    code: ProblemCode,
    errors?: FieldError[],
  ) {
    this.on(pattern, () => {
      throw new FakeProblem(status, code, errors);
    });
  }

  /** Delays the responses to `pattern` until the returned function is called. */
  hold(pattern: string): () => void {
    const handler = this.routes.find(
      route => route.pattern === pattern,
    )?.handler;
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    this.on<unknown, never>(pattern, async request => {
      await released;
      return handler?.(request);
    });
    return release;
  }

  listRequests(pattern: string): FakeRequest[] {
    return this.requests.filter(({route}) =>
      compilePattern(pattern).test(route),
    );
  }

  readonly adapter: AxiosAdapter = async config => {
    if (!this.isReachable()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const createResponse = (status: number, body: unknown): AxiosResponse => ({
      status,
      statusText: '',
      headers: {},
      config,
      // Text, like a real response, so that the app shares no object with the fake.
      data: JSON.stringify(body),
    });
    try {
      return createResponse(200, (await this.handle(config)) ?? null);
    } catch (error) {
      if (!(error instanceof FakeProblem)) {
        throw error;
      }
      const {status, code, errors} = error;
      const response = createResponse(status, {status, code, errors});
      throw new AxiosError(code, undefined, config, undefined, response);
    }
  };

  private handle(config: InternalAxiosRequestConfig) {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const match = this.routes.find(({pattern}) =>
      compilePattern(pattern).test(route),
    );
    const names = match?.pattern.match(/:\w+/g) ?? [];
    const values = match
      ? (compilePattern(match.pattern).exec(route) ?? [])
      : [];
    const request: FakeRequest = {
      route,
      params: Object.fromEntries(
        names.map((name, index) => [name.slice(1), values[index + 1] ?? '']),
      ),
      query: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      getHeader: name => config.headers.get(name)?.toString(),
    };
    this.requests.push(request);
    if (!match) {
      throw new FakeProblem(404, 'not_found');
    }
    return match.handler(request as FakeRequest<never>);
  }
}
