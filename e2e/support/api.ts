import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Schema } from '@/services/apiTypes';
import type { ClockState, InboxMessage, TestLogin } from '@dev/panel/devApi';
import { API_URL } from './environment';

export type Role = 'requester' | 'supplier' | 'approver';

export interface TestAccount {
  id: string;
  companyId: string;
  displayName: string;
  email: string;
  password: string;
  accessToken: string;
}

interface AccountOptions {
  roles: Role[];
  displayName?: string;
  language?: 'ko' | 'en';
  /** Joins this company instead of creating one. */
  companyId?: string;
  companyName?: string;
}

/** Calls the real API, as `account` unless it is null. Throws on an error status. */
export async function callApi<Body = { id: string }>(
  account: TestAccount | null,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: object,
): Promise<Body> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Idempotency-Key': randomUUID(),
      ...(account && { Authorization: `Bearer ${account.accessToken}` }),
      ...(body && !isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

export function createAccount(options: AccountOptions): Promise<TestAccount> {
  return callApi(null, 'POST', '/dev/accounts', options);
}

/** Inserts a site, a verified unit or a verified operator. server/dev/fixture-routes.ts lists the `overrides`. */
export function createFixture(
  owner: TestAccount,
  resource: 'sites' | 'equipment' | 'operators',
  overrides: object = {},
): Promise<{ id: string }> {
  return callApi(owner, 'POST', `/dev/${resource}`, overrides);
}

/** One of the demo data's test logins. Only the screenshots run with demo data. */
export async function getDemoAccount(role: Role): Promise<TestAccount> {
  const logins = await callApi<TestLogin[]>(null, 'GET', '/dev/logins');
  const { email, password } = logins.find(({ roles }) => roles.includes(role))!;
  const { account, accessToken } = await callApi<Schema<'Session'>>(null, 'POST', '/auth/signin', {
    identifier: email,
    password,
  });
  return {
    id: account.id,
    companyId: account.company.id,
    displayName: account.displayName,
    email,
    password,
    accessToken,
  };
}

/** The server's date, `dayCount` days from now, as YYYY-MM-DD. Earlier tests may have advanced the clock. */
export async function getServerDate(dayCount = 0): Promise<string> {
  const { today } = await callApi<ClockState>(null, 'GET', '/dev/clock');
  return lightFormat(addDays(parseISO(today), dayCount), 'yyyy-MM-dd');
}

/** Resolves after the jobs that fell due have run. */
export function advanceClock(hours: number): Promise<ClockState> {
  return callApi(null, 'POST', '/dev/clock/advance', { hours });
}

/** Newest first. Mail is sent by a job, so read it with `expect.poll`. */
export async function listMail(recipient: string): Promise<InboxMessage[]> {
  return (await callApi<InboxMessage[]>(null, 'GET', '/dev/inbox')).filter(({ to }) => to === recipient);
}
