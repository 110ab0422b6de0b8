import type { components } from '@/generated/api';

export type EquipmentKind = components['schemas']['EquipmentKind'];

/** The kinds as they are laid out in a grid. */
export const KIND_ROWS: EquipmentKind[][] = [
  ['excavator', 'aerial', 'crane'],
  ['forklift', 'dump', 'other'],
];

export const EQUIPMENT_KINDS = KIND_ROWS.flat();
