import type { Alignment, Block, Cell, Table } from '../layout/form.js';

/** A `null` value prints as a line to fill in by hand. */
type FieldValue = string | null | Cell;
type Field = [label: string, value: FieldValue];

export function createLabel(text: string, columnSpan = 1): Cell {
  return { text, style: 'label', columnSpan };
}

export function createValue(text: string | null, alignment: Alignment = 'left'): Cell {
  return { text: text ?? '', style: 'value', alignment, isFillable: text === null };
}

export function createStrongValue(text: string, alignment: Alignment = 'left'): Cell {
  return { text, style: 'strong', alignment };
}

export function createPlaceholder(text: string, alignment: Alignment = 'left'): Cell {
  return { text, style: 'placeholder', alignment };
}

export function createLabels(...texts: string[]): Cell[] {
  return texts.map((text) => createLabel(text));
}

export function createHeading(text: string): Block {
  return { type: 'heading', text };
}

export function createNote(text: string): Block {
  return { type: 'paragraph', text: `※ ${text}`, style: 'note' };
}

/** A table of labels and values. Each row holds two fields side by side, or one across the full width. */
export function createFieldTable(rows: ([Field] | [Field, Field])[], options: Partial<Table> = {}): Table {
  return {
    type: 'table',
    columnWeights: [17, 33, 17, 33],
    rows: rows.map((fields) =>
      fields.flatMap(([label, value]) => {
        const valueCell = value === null || typeof value === 'string' ? createValue(value) : value;
        return [createLabel(label), { ...valueCell, columnSpan: fields.length === 1 ? 3 : 1 }];
      }),
    ),
    ...options,
  };
}
