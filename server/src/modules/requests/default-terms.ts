import type { EquipmentKind } from '../../domain/equipment.js';

export const DEFAULT_TERMS = {
  paymentDays: 30,
  transportFee: 0,
  transportPayer: 'lessee',
  fuelPayer: 'lessee',
} as const;

export function isSignalmanDefault(kind: EquipmentKind): boolean {
  return kind === 'crane';
}
