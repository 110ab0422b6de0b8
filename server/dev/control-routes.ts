import { z } from 'zod';
import { getToday } from '../src/clock.js';
import { definePublicRoute, type Route } from '../src/http/route.js';
import type { AdjustableClock } from './adjustable-clock.js';
import { saveClock } from './clock-store.js';
import { advanceClock } from './due-jobs.js';
import type { MailInbox } from './mail-inbox.js';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins.js';

const MAX_ADVANCE_HOURS = 24 * 366 * 5;

/** The routes behind the preview's control panel. */
export function createControlRoutes(clock: AdjustableClock, inbox: MailInbox): Route[] {
  const getClockState = (): object => ({ now: clock.getNow(), today: getToday(clock) });

  return [
    definePublicRoute({
      operationId: 'listTestLogins',
      summary: 'List the test logins',
      method: 'get',
      path: '/dev/logins',
      response: z.unknown(),
      handler: () =>
        Promise.resolve(Object.values(TEST_LOGINS).map((login) => ({ ...login, password: TEST_PASSWORD }))),
    }),
    definePublicRoute({
      operationId: 'listInboxMessages',
      summary: 'List the received mail, newest first',
      method: 'get',
      path: '/dev/inbox',
      response: z.unknown(),
      handler: () => Promise.resolve(inbox.messages.toReversed()),
    }),
    definePublicRoute({
      operationId: 'getClock',
      summary: 'Get the development clock',
      method: 'get',
      path: '/dev/clock',
      response: z.unknown(),
      handler: () => Promise.resolve(getClockState()),
    }),
    definePublicRoute({
      operationId: 'advanceClock',
      summary: 'Advance the development clock, and run the jobs that fell due',
      method: 'post',
      path: '/dev/clock/advance',
      body: z.object({ hours: z.number().min(0).max(MAX_ADVANCE_HOURS) }),
      response: z.unknown(),
      async handler({ context, body }) {
        await advanceClock(context, clock, body.hours);
        await saveClock(context.db, clock);
        return getClockState();
      },
    }),
  ];
}
