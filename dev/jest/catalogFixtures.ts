import type { EquipmentCounts, ListedEquipment } from '@/services/catalogService';

export const EXCAVATOR: ListedEquipment = {
  id: 'equipment-1',
  kind: 'excavator',
  model: 'DX140LC-7',
  capacity: '14 t',
  tonnage: 14,
  region: '41',
  district: '41590',
  dailyRate: 750_000,
  verification: 'verified',
};

const EQUIPMENT_COUNTS: EquipmentCounts = {
  total: 1284,
  byKind: { excavator: 1136, crane: 148 },
  byRegion: { 11: 972, 41: 312 },
  byDistrict: { 11110: 972, 41110: 248, 41590: 64 },
};

export const CATALOG_STUBS = {
  'GET /equipment': { items: [EXCAVATOR], nextCursor: null },
  'GET /equipment/counts': EQUIPMENT_COUNTS,
};
