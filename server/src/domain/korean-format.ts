import { parseISO } from 'date-fns';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { formatInSeoul, type DateRange } from './calendar.js';
import { CAPACITY_CLASSES, type EquipmentKind } from './equipment.js';

// Values as Korean paperwork, mail and public pages print them.

/** `2027-06-04` gives `2027. 6. 4.` */
export function formatDate(date: string): string {
  const day = parseISO(date);
  return `${day.getFullYear()}. ${day.getMonth() + 1}. ${day.getDate()}.`;
}

export function formatWeekday(date: string): string {
  return '일월화수목금토'.charAt(parseISO(date).getDay());
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate)} ~ ${formatDate(endDate)}`;
}

export function formatSeoulDate(instant: Date): string {
  return formatInSeoul(instant, 'yyyy. M. d.');
}

export function formatSeoulDateTime(instant: Date): string {
  return formatInSeoul(instant, 'yyyy. M. d. HH:mm');
}

export function formatNumber(value: number): string {
  return value.toLocaleString('ko-KR');
}

export function formatWon(amount: number): string {
  return `${formatNumber(amount)}원`;
}

export function formatBizRegNo(bizRegNo: string): string {
  return bizRegNo.replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone, 'KR')?.formatNational() ?? phone;
}

export function formatKoreanCapacity({ kind, tonnage }: { kind: EquipmentKind; tonnage: number }): string {
  const tradeName = CAPACITY_CLASSES[kind].find((capacityClass) => capacityClass.tonnage === tonnage)?.tradeName;
  return tradeName ? `${tonnage}톤 (${tradeName})` : `${tonnage}톤`;
}
