import { parseArgs } from 'node:util';
import type { AppContext } from '../context.js';
import { removeSeparators, reasonSchema } from '../http/input-schemas.js';
import { parseInput } from '../http/validation.js';
import { setRejection } from '../modules/qual-docs/set-rejection.js';
import { subjectSchema } from '../modules/qual-docs/subjects.js';
import { rewrapFiles, rewrapQueuedMail } from './rewrap.js';

const USAGE = `Usage:
  find <plate or operator name>                       Print the ids of matching units and operators
  reject <equipment|operator> <id> --reason <text>    Reject it; the owner sees the reason
  reject <equipment|operator> <id> --clear            Clear the rejection
  rewrap                                              Move files and queued mail to the highest master key`;

async function runFindCommand({ db }: AppContext, args: string[]): Promise<string> {
  const searchText = args.join(' ').normalize('NFC');
  if (!searchText) throw new Error(`find requires a plate or a name.\n${USAGE}`);
  const units = await db
    .selectFrom('equipment')
    .innerJoin('users', 'users.id', 'equipment.ownerUserId')
    .select(['equipment.id', 'equipment.verification', 'users.authId'])
    .where('equipment.plateNo', '=', removeSeparators(searchText))
    .where('equipment.deletedAt', 'is', null)
    .execute();
  const operators = await db
    .selectFrom('operators')
    .innerJoin('users', 'users.id', 'operators.ownerUserId')
    .select(['operators.id', 'operators.verification', 'users.authId'])
    .where('operators.name', '=', searchText)
    .where('operators.deletedAt', 'is', null)
    .execute();
  const lines = [
    ...units.map((row) => `equipment ${row.id} ${row.verification} owner=${row.authId}`),
    ...operators.map((row) => `operator ${row.id} ${row.verification} owner=${row.authId}`),
  ];
  return lines.join('\n') || `No unit or operator matches "${searchText}".`;
}

async function runRejectCommand(context: AppContext, args: string[]): Promise<string> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { reason: { type: 'string' }, clear: { type: 'boolean', default: false } },
  });
  if (values.clear === (values.reason !== undefined)) {
    throw new Error(`reject requires exactly one of --reason and --clear.\n${USAGE}`);
  }
  const subject = parseInput(subjectSchema, { subjectType: positionals[0], subjectId: positionals[1] });
  const rejectReason = values.clear ? null : parseInput(reasonSchema, values.reason);
  const verification = await setRejection(context, subject, rejectReason);
  return `${subject.subjectType} ${subject.subjectId} is ${verification}.`;
}

async function runRewrapCommand(context: AppContext): Promise<string> {
  const fileCount = await rewrapFiles(context);
  const messageCount = await rewrapQueuedMail(context);
  return `Rewrapped ${fileCount} files and ${messageCount} queued messages.`;
}

/** Returns the text to print. Throws on invalid `args`. */
export async function runAdminCommand(context: AppContext, [commandName, ...args]: string[]): Promise<string> {
  if (commandName === 'find') return runFindCommand(context, args);
  if (commandName === 'reject') return runRejectCommand(context, args);
  if (commandName === 'rewrap') return runRewrapCommand(context);
  throw new Error(`Unknown command "${commandName ?? ''}".\n${USAGE}`);
}
