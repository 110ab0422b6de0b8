import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyTransition, listAllowedActions, type StatusMachine } from '../../src/domain/status-machine.js';
import { DISPATCH_MACHINE, REVISION_MACHINE } from '../../src/modules/dispatches/status.js';
import { APPROVAL_MACHINE } from '../../src/modules/documents/status.js';
import { OFFER_MACHINE } from '../../src/modules/offers/status.js';
import { REQUEST_MACHINE } from '../../src/modules/requests/status.js';
import { WORK_REPORT_MACHINE } from '../../src/modules/work-reports/status.js';

const PARAMETERS = { seed: 20270520, numRuns: 300 };

/** Name, table, initial status, and the statuses that the product rules make final. */
const MACHINES: [string, StatusMachine<string, string, string>, string, string[]][] = [
  ['request', REQUEST_MACHINE, 'open', ['cancelled', 'expired']],
  ['offer', OFFER_MACHINE, 'sent', ['accepted', 'declined', 'withdrawn', 'lapsed']],
  ['dispatch', DISPATCH_MACHINE, 'scheduled', ['completed', 'cancelled']],
  ['revision', REVISION_MACHINE, 'proposed', ['agreed', 'declined', 'withdrawn', 'lapsed']],
  ['approval', APPROVAL_MACHINE, 'draft', ['approved', 'rejected']],
  ['work report', WORK_REPORT_MACHINE, 'submitted', ['confirmed']],
];

describe.each(MACHINES)('in any sequence of actions on a(n) %s', (_name, machine, initialStatus, finalStatuses) => {
  const allActors = [...new Set(Object.values(machine).flatMap(({ by }) => by))];
  const attempts = fc.array(
    fc.record({ action: fc.constantFrom(...Object.keys(machine)), actors: fc.subarray(allActors) }),
  );

  function listSteps(sequence: { action: string; actors: string[] }[]) {
    let status = initialStatus;
    return sequence.map(({ action, actors }) => {
      const step = { action, actors, status, httpStatus: 200 };
      try {
        status = applyTransition(machine, action, status, actors);
      } catch (error) {
        step.httpStatus = (error as { status: number }).status;
      }
      return step;
    });
  }

  test('an action succeeds if it is offered, and otherwise gives 403 or 409', () => {
    const property = fc.property(attempts, (sequence) => {
      for (const { action, actors, status, httpStatus } of listSteps(sequence)) {
        const isOffered = listAllowedActions(machine, status, actors).includes(action);
        expect(httpStatus).toBeOneOf(isOffered ? [200] : [403, 409]);
      }
    });
    fc.assert(property, PARAMETERS);
  });

  test('an undeclared transition gives 409 to an actor of the action', () => {
    for (const [action, { from, by }] of Object.entries(machine)) {
      for (const status of [initialStatus, ...finalStatuses].filter((candidate) => !from.includes(candidate))) {
        expect(() => applyTransition(machine, action, status, by)).toThrow(expect.objectContaining({ status: 409 }));
      }
    }
  });

  test('a status has no transition only if it is final', () => {
    const property = fc.property(attempts, (sequence) => {
      for (const { status } of listSteps(sequence)) {
        expect(listAllowedActions(machine, status, allActors).length === 0).toBe(finalStatuses.includes(status));
      }
    });
    fc.assert(property, PARAMETERS);
  });
});
