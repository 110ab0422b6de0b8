import { z } from 'zod/v3';
import { getAdapters } from '@/adapters/registry';
import type { Account } from '@/stores/useSessionStore';
import { parseJson } from '@/utils/parseJson';

const STORAGE_KEY = 'account';

const actionSchema = z.enum([
  'editCompany',
  'addRequesterRole',
  'addSupplierRole',
  'addApproverRole',
  'inviteApprover',
  'inviteRequester',
  'leaveCompany',
]);

const accountSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  roles: z.array(z.enum(['requester', 'supplier', 'approver'])),
  language: z.enum(['ko', 'en']),
  companyId: z.string(),
  company: z.object({
    id: z.string(),
    name: z.string(),
    bizRegNo: z.string(),
    ownerUserId: z.string(),
    representativeName: z.string().nullable(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
  }),
  // An action that a newer server has added must not end the session. The next fetch restores the list.
  allowedActions: z.array(actionSchema).catch([]),
});

/** The copy that a cold start uses until the server responds. Null if it is absent or has another shape. */
export async function loadAccount(): Promise<Account | null> {
  return parseJson(await getAdapters().storage.getItem(STORAGE_KEY), accountSchema);
}

export function saveAccount(account: Account): Promise<void> {
  return getAdapters().storage.setItem(STORAGE_KEY, JSON.stringify(account));
}

export function clearAccount(): Promise<void> {
  return getAdapters().storage.removeItem(STORAGE_KEY);
}
