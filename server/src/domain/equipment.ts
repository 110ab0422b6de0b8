import { z } from 'zod';

export const equipmentKindSchema = z
  .enum(['excavator', 'aerial', 'crane', 'forklift', 'dump', 'other'])
  .meta({ id: 'EquipmentKind' });
export type EquipmentKind = z.infer<typeof equipmentKindSchema>;

export const verificationSchema = z.enum(['pending', 'verified', 'rejected', 'expired']).meta({ id: 'Verification' });
export type Verification = z.infer<typeof verificationSchema>;

export const qualDocTypeSchema = z
  .enum(['registration', 'inspection', 'insurance', 'license', 'safetyTraining', 'idCard'])
  .meta({ id: 'QualDocType' });
export type QualDocType = z.infer<typeof qualDocTypeSchema>;

interface CapacityClass {
  tonnage: number;
  /** The name that the trade uses for the class, such as the bucket size "06" of a 14 t excavator. */
  tradeName?: string;
}

function listTonnages(...tonnages: number[]): CapacityClass[] {
  return tonnages.map((tonnage) => ({ tonnage }));
}

export const CAPACITY_CLASSES: Record<EquipmentKind, CapacityClass[]> = {
  excavator: [
    { tonnage: 1.7, tradeName: '미니' },
    { tonnage: 3.5, tradeName: '미니' },
    { tonnage: 5, tradeName: '02' },
    { tonnage: 8, tradeName: '03' },
    { tonnage: 14, tradeName: '06' },
    { tonnage: 21, tradeName: '08' },
    { tonnage: 30, tradeName: '10' },
  ],
  aerial: listTonnages(1, 1.2, 2, 2.5, 3.5, 5),
  crane: listTonnages(5, 11, 18, 25, 50, 100, 160, 200),
  forklift: listTonnages(2, 2.5, 3, 4.5, 5, 7, 11.5, 15, 25),
  dump: listTonnages(5, 15, 25.5),
  other: [],
};

export const KOREAN_KIND_NAMES: Record<EquipmentKind, string> = {
  excavator: '굴착기',
  aerial: '고소작업차',
  crane: '기중기',
  forklift: '지게차',
  dump: '덤프트럭',
  other: '기타 건설기계',
};

export function formatCapacity(tonnage: number): string {
  return `${tonnage} t`;
}
