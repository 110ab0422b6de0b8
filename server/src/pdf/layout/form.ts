// A form is plain data: `forms/` builds it from an input, and `draw-form.ts` lays it out on pages.

export type CellStyle = 'label' | 'value' | 'strong' | 'placeholder';
export type Alignment = 'left' | 'center' | 'right';

export interface Cell {
  text: string;
  style: CellStyle;
  alignment?: Alignment;
  columnSpan?: number;
  /** Draws a line to write on by hand when `text` is empty. */
  isFillable?: boolean;
}

export interface Table {
  type: 'table';
  /** Relative widths. */
  columnWeights: number[];
  /** Repeated on each page that the table spans. */
  headerRow?: Cell[];
  rows: Cell[][];
  fontSize?: number;
  minRowHeight?: number;
  /** Reduces the font size until the table is at most this tall. */
  maxHeight?: number;
  /** Starts on a new page rather than breaking between rows. */
  keepTogether?: boolean;
  /** This many rows at the end move to the next page together. */
  closingRowCount?: number;
}

export type Block =
  | Table
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string; style: 'body' | 'note' | 'declaration' }
  | { type: 'photo'; jpeg: Uint8Array }
  | { type: 'qrCode'; url: string; title: string; description: string }
  | { type: 'newPage'; title: string };

export interface ApprovalBox {
  authorName: string;
  authoredOn: string;
  approval: { approverName: string; approvedOn: string } | null;
}

export interface Form {
  title: string;
  subtitle: string | null;
  /** The document number and version, printed under the title and in each footer. */
  reference: string;
  createdAt: Date;
  approvalBox: ApprovalBox | null;
  blocks: Block[];
}
