import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Challenge, ChallengeResult, Leaderboard } from '../../src/challenge/schemas.js';
import type { Me } from '../../src/creators/schemas.js';
import type { ErrorCode, ErrorResponse } from '../../src/http/schemas.js';
import type { CommunityWorld, WorldPage } from '../../src/worlds/worldSchema.js';
import { expectDocumentedResponse } from './openApi.js';
import { createSave, createWorldZip, satisfyRules, THUMBNAIL_PNG, WORLD_ZIP } from './worldZip.js';

interface ApiResponse<Body = unknown> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else a Buffer. */
  body: Body;
}

export interface Session {
  token: string;
  me: Me;
}

export type FormFields = Record<string, string | Buffer | undefined>;

function createForm(fields: FormFields): FormData {
  const form = new FormData();
  const allFields: FormFields = { file: WORLD_ZIP, thumbnail: THUMBNAIL_PNG, ...fields };
  for (const [name, value] of Object.entries(allFields)) {
    if (typeof value === 'string') {
      form.set(name, value);
    } else if (value) {
      form.set(name, new Blob([Buffer.from(value)]), '../../client-name');
    }
  }
  return form;
}

/** Checks every response against the OpenAPI file. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
    /** The creator id, or empty for a client without a token. */
    readonly id = '',
  ) {}

  /** `request` is a method and a URL, such as `GET /me`. A string `body` is sent as it is. */
  async send<Body>(
    request: string,
    body?: object | string,
    extraHeaders: Record<string, string> = {},
  ): Promise<ApiResponse<Body>> {
    const [method = '', url = ''] = request.split(' ');
    const isForm = body instanceof FormData;
    const response = await fetch(`${this.baseUrl}${url}`, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body && !isForm && { 'Content-Type': 'application/json' }),
        ...extraHeaders,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const { status, headers } = response;
    const [type = ''] = headers.get('Content-Type')?.split(';') ?? [];
    const bytes = Buffer.from(await response.arrayBuffer());
    const responseBody = (type === 'application/json' ? JSON.parse(String(bytes)) : bytes) as Body;
    expectDocumentedResponse(method, url, { status, type, body: responseBody });
    return { status, headers, body: responseBody };
  }

  /** Sends a request that must succeed, and returns the body. */
  async call<Body>(request: string, body?: object): Promise<Body> {
    return expectSuccess(await this.send<Body>(request, body));
  }

  async getStatus(request: string, body?: object): Promise<number> {
    return (await this.send(request, body)).status;
  }

  async register(deviceId: string = randomUUID()): Promise<ApiClient> {
    const { token, me } = await this.call<Session>('POST /auth/device', { deviceId });
    return new ApiClient(this.baseUrl, token, me.id);
  }

  sendWorld(fields: FormFields = {}, idempotencyKey: string = randomUUID()) {
    const defaults = { title: 'Pirate Keys', visibility: 'listed', acceptsRules: 'true' };
    return this.send<CommunityWorld>('POST /worlds', createForm({ ...defaults, ...fields }), {
      'Idempotency-Key': idempotencyKey,
    });
  }

  async publishWorld(fields?: FormFields): Promise<CommunityWorld> {
    return expectSuccess(await this.sendWorld(fields));
  }

  async listTitles(url = '/worlds'): Promise<string[]> {
    return (await this.call<WorldPage>(`GET ${url}`)).worlds.map(({ title }) => title);
  }

  getChallenge() {
    return this.call<Challenge>('GET /challenge/today');
  }

  getLeaderboard() {
    return this.call<Leaderboard>('GET /challenge/leaderboard');
  }

  sendEntry(fields: FormFields) {
    return this.send<ChallengeResult>('POST /challenge/submit', createForm(fields));
  }

  /** Submits a world that meets today's rules. Each `marginPercent` costs 20 points. */
  async submitEntry(marginPercent = 0): Promise<ChallengeResult> {
    const { date, rules } = await this.getChallenge();
    const file = await createWorldZip(createSave(satisfyRules(rules, marginPercent)));
    return expectSuccess(await this.sendEntry({ file, date }));
  }
}

function expectSuccess<Body>({ status, body }: ApiResponse<Body>): Body {
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** The OpenAPI check has already tied the code to its status. */
export function expectError(
  response: ApiResponse,
  code: ErrorCode,
  details: Partial<Record<keyof ErrorResponse['error'], unknown>> = {},
) {
  expect(response.body).toMatchObject({ error: { code, ...details } });
}
