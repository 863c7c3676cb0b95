import { randomUUID } from 'node:crypto';

import type { Server } from './server';

/** A user of the HTTP API, for arranging data and reading what the server stored. */
export class ApiUser {
  constructor(
    readonly server: Server,
    readonly email = '',
    readonly token = '',
  ) {}

  /** Returns the response whatever its status. */
  sendRequest(method: string, path: string, body?: object) {
    return fetch(this.server.url + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
  }

  async requestJson(method: string, path: string, body?: object) {
    const response = await this.sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  get = (path: string) => this.requestJson('GET', path);
  post = (path: string, body?: object) => this.requestJson('POST', path, body);
  put = (path: string, body: object) => this.requestJson('PUT', path, body);
  patch = (path: string, body: object) => this.requestJson('PATCH', path, body);
  delete = (path: string) => this.requestJson('DELETE', path);
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.org`;
}

/** The mail, pushes and SMS that the development server has recorded. */
export function listMessages(server: Server) {
  return new ApiUser(server).get('/dev/messages');
}

export async function readSignInCode(server: Server, email: string) {
  const { mail } = await listMessages(server);
  return mail.findLast(({ recipient }) => recipient === email).subject.slice(-6);
}

export async function signInUser(server: Server, email = generateEmail()) {
  const anonymousUser = new ApiUser(server);
  await anonymousUser.post('/auth/code', { email });
  const code = await readSignInCode(server, email);
  const { token } = await anonymousUser.post('/auth/session', { email, code, language: 'en' });
  return new ApiUser(server, email, token);
}
