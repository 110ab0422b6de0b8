import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import type { Page, Schema } from '@/services/apiTypes';
import { addCalendarDays } from '@/utils/dates';
import type { ClockState, InboxMessage, TestLogin } from '@dev/panel/devApi';
import { API_URL } from './environment';

export type Role = Schema<'Role'>;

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

/** The id of the item at `index` on the first page of the list at `path`. */
export async function getItemId(account: TestAccount, path: string, index = 0): Promise<string> {
  const item = (await callApi<Page<{ id: string }>>(account, 'GET', path)).items[index];
  assert(item, `GET ${path} returned no item at index=${index}`);
  return item.id;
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
  const login = logins.find(({ roles }) => roles.includes(role));
  assert(login, `No test login has role=${role}`);
  const { email, password } = login;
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
  return addCalendarDays(today, dayCount);
}

/** Resolves after the jobs that fell due have run. */
export function advanceClock(hours: number): Promise<ClockState> {
  return callApi(null, 'POST', '/dev/clock/advance', { hours });
}

/** Waits for the one message to `recipient`, which a job sends, and returns the part of it that matches `pattern`. */
export async function findInMail(recipient: string, pattern: RegExp): Promise<string> {
  const listMail = async (): Promise<InboxMessage[]> =>
    (await callApi<InboxMessage[]>(null, 'GET', '/dev/inbox')).filter(({ to }) => to === recipient);
  await expect.poll(listMail).toHaveLength(1);
  const [message] = await listMail();
  const match = message?.text.match(pattern);
  assert(match, `The message to ${recipient} does not match ${pattern}`);
  return match[0];
}
