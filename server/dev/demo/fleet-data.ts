import type { EquipmentKind } from '../../src/domain/equipment.js';

interface UnitModel {
  kind: EquipmentKind;
  model: string;
  tonnage: number;
  dailyRate: number;
}

/** Common machines with typical day rates. Kinds appear about as often as they do on sites. */
export const UNIT_MODELS: UnitModel[] = [
  { kind: 'excavator', model: 'ViO17', tonnage: 1.7, dailyRate: 550_000 },
  { kind: 'excavator', model: 'DX35Z-7', tonnage: 3.5, dailyRate: 600_000 },
  { kind: 'excavator', model: 'DX55MT-5', tonnage: 5, dailyRate: 620_000 },
  { kind: 'excavator', model: 'HX85A', tonnage: 8, dailyRate: 680_000 },
  { kind: 'excavator', model: 'DX140LC-7', tonnage: 14, dailyRate: 750_000 },
  { kind: 'excavator', model: 'HW145', tonnage: 14, dailyRate: 780_000 },
  { kind: 'excavator', model: 'EC220E', tonnage: 21, dailyRate: 850_000 },
  { kind: 'excavator', model: 'HX300A', tonnage: 30, dailyRate: 1_000_000 },
  { kind: 'aerial', model: 'SKY200', tonnage: 1, dailyRate: 450_000 },
  { kind: 'aerial', model: 'DS-280', tonnage: 2.5, dailyRate: 550_000 },
  { kind: 'aerial', model: 'SKY450', tonnage: 3.5, dailyRate: 600_000 },
  { kind: 'aerial', model: 'ATOM 540', tonnage: 5, dailyRate: 800_000 },
  { kind: 'crane', model: 'KS1256', tonnage: 11, dailyRate: 750_000 },
  { kind: 'crane', model: 'GR-250N', tonnage: 25, dailyRate: 950_000 },
  { kind: 'crane', model: 'GR-500N', tonnage: 50, dailyRate: 1_400_000 },
  { kind: 'forklift', model: 'D30S-9', tonnage: 3, dailyRate: 450_000 },
  { kind: 'forklift', model: '45D-9', tonnage: 4.5, dailyRate: 500_000 },
  { kind: 'forklift', model: 'D70S-9', tonnage: 7, dailyRate: 650_000 },
  { kind: 'dump', model: '메가트럭', tonnage: 5, dailyRate: 480_000 },
  { kind: 'dump', model: '프리마', tonnage: 15, dailyRate: 600_000 },
  { kind: 'dump', model: '엑시언트', tonnage: 25.5, dailyRate: 720_000 },
  { kind: 'other', model: '진동 롤러 SD110', tonnage: 11, dailyRate: 700_000 },
];

export const COMPANY_PREFIXES =
  '대진 오산 삼호 동방 태성 우리 금강 신흥 명성 한빛 대륙 청운 백두 성우 광진 해동 중앙'.split(' ');
export const COMPANY_SUFFIXES = '중기 건설기계 토건 중장비 산업 건기 기공'.split(' ');
export const SURNAMES = '김 이 박 최 정 강 조 윤 장 임 한'.split(' ');
export const GIVEN_NAMES = '병호 영수 성민 재훈 동욱 정환 기태 상현 용석 종원 미경 철우 현식'.split(' ');
