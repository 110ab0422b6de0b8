import { z } from 'zod';

export const roleSchema = z.enum(['requester', 'supplier', 'approver']).meta({ id: 'Role' });
export type Role = z.infer<typeof roleSchema>;

export const dispatchSideSchema = z.enum(['requester', 'supplier']).meta({ id: 'DispatchSide' });
