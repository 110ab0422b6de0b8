import { ApiError } from '../http/api-error.js';

interface Transition<Status extends string, Actor extends string> {
  from: Status[];
  to: Status;
  by: Actor[];
}

/** A table of every transition of one entity, by action name. */
export type StatusMachine<Action extends string, Status extends string, Actor extends string> = Record<
  Action,
  Transition<Status, Actor>
>;

/** Lists the actions that a caller who plays any of `actors` may take from `status`. */
export function listAllowedActions<Action extends string, Status extends string, Actor extends string>(
  machine: StatusMachine<Action, Status, Actor>,
  status: Status,
  actors: Actor[],
): Action[] {
  const allowedActions: Action[] = [];
  for (const action in machine) {
    const { from, by } = machine[action];
    if (from.includes(status) && by.some((actor) => actors.includes(actor))) allowedActions.push(action);
  }
  return allowedActions;
}

/** Returns the target status. Throws 403 for the wrong actor, and 409 for a transition that is not declared. */
export function applyTransition<Action extends string, Status extends string, Actor extends string>(
  machine: StatusMachine<Action, Status, Actor>,
  action: Action,
  status: Status,
  actors: Actor[],
): Status {
  const { from, to, by } = machine[action];
  if (!by.some((actor) => actors.includes(actor))) {
    throw new ApiError('forbidden', `Action ${action} requires one of these actors: ${by.join(', ')}.`);
  }
  if (!from.includes(status))
    throw new ApiError('invalidTransition', `Action ${action} is invalid in status ${status}.`);
  return to;
}
