import { numberToHangul } from 'es-hangul';
import type { DayType } from '../../db/generated/schema.js';
import { countDays, type DateRange } from '../../domain/calendar.js';
import type { EquipmentKind } from '../../domain/equipment.js';
import {
  formatDate,
  formatDateRange,
  formatNumber,
  formatPhone,
  formatSeoulDateTime,
} from '../../domain/korean-format.js';
import type { WorkDetails } from '../../domain/terms.js';
import type { Signature } from '../inputs.js';
import type { Cell } from '../layout/form.js';
import { createPlaceholder, createValue } from './cells.js';

export const DAY_TYPE_NAMES: Record<DayType, string> = { full: '종일', half: '반일', notWorked: '미작업' };

export const LICENSE_NAMES: Record<EquipmentKind, string | null> = {
  excavator: '건설기계조종사면허 (굴착기)',
  aerial: '기중기운전기능사 또는 조종자격 교육 이수',
  crane: '건설기계조종사면허 (기중기)',
  forklift: '건설기계조종사면허 (지게차)',
  dump: '제1종 대형 운전면허',
  other: null,
};

const SIGNAL_METHOD_NAMES = { hand: '수신호', radio: '무전', whistle: '호각' };

/** The Hangul amount guards the digits against alteration, so it spells out each 일 before a unit, as banks do. */
export function describeAmount(amount: number): string {
  const words = numberToHangul(amount).replaceAll(/(?<![일이삼사오육칠팔구])(?=[십백천])/g, '일');
  return `일금 ${words}원정 (₩${formatNumber(amount)})`;
}

export function describePeriod(period: DateRange): string {
  return `${formatDateRange(period)} (${countDays(period)}일)`;
}

export function describeWorkHours(hours: string): string {
  return hours.replace('-', ' ~ ');
}

export function describeExpiry(expiresOn: string | null): string | null {
  return expiresOn && `${formatDate(expiresOn)}까지`;
}

export function describeContact(name: string, phone: string | null): string {
  return phone ? `${name} (${formatPhone(phone)})` : name;
}

export function describeSignalman({ signalmanName, signalmanPhone }: WorkDetails): string | null {
  return signalmanName && describeContact(signalmanName, signalmanPhone);
}

/** Lists every method with a box, so that a form with none chosen can be completed by hand. */
export function describeSignalMethods({ signalMethods }: WorkDetails): string {
  return Object.entries(SIGNAL_METHOD_NAMES)
    .map(([method, name]) => `${signalMethods.some((chosenMethod) => chosenMethod === method) ? '■' : '□'} ${name}`)
    .join('    ');
}

export function createSignatureCell(signature: Signature | null): Cell {
  if (!signature) return createPlaceholder('서명 대기');
  return createValue(`${signature.signerName} (전자서명)\n${formatSeoulDateTime(signature.signedAt)}`);
}
