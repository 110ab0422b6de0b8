import { formatBizRegNo, formatPhone } from '../../domain/korean-format.js';
import type { ContractParty } from '../../domain/terms.js';
import type { Cell, Table } from '../layout/form.js';
import { createFieldTable, createLabel } from './cells.js';

const PARTY_FIELDS: [label: string, getValue: (party: ContractParty) => string | null][] = [
  ['상호', (party) => party.companyName],
  ['사업자등록번호', (party) => formatBizRegNo(party.bizRegNo)],
  ['대표자', (party) => party.representativeName],
  ['주소', (party) => party.address],
  ['담당자', (party) => party.contactName],
  ['연락처', (party) => party.phone && formatPhone(party.phone)],
];

interface PartyColumn {
  title: string;
  party: ContractParty;
}

/** Two companies side by side, optionally closed by a row with their signatures. */
export function createPartyTable(left: PartyColumn, right: PartyColumn, signatures?: [Cell, Cell]): Table {
  const table = createFieldTable(
    PARTY_FIELDS.map(([label, getValue]) => [
      [label, getValue(left.party)],
      [label, getValue(right.party)],
    ]),
    { headerRow: [createLabel(left.title, 2), createLabel(right.title, 2)], keepTogether: true },
  );
  if (signatures) table.rows.push(signatures.flatMap((signature) => [createLabel('서명'), signature]));
  return table;
}
