import { Piscina } from 'piscina';
import type { DocumentInput, MergeInput } from './inputs.js';

export interface PdfPool {
  renderDocument(input: DocumentInput): Promise<Buffer>;
  /** Returns one PDF with the parts in order. Each JPEG becomes an A4 page. */
  mergeDocuments(input: MergeInput): Promise<Buffer>;
  close(): Promise<void>;
}

interface PdfPoolOptions {
  threadCount: number;
  /** Lowers the threads' scheduling priority on Linux. */
  niceIncrement?: number;
}

const IDLE_TIMEOUT_MS = 60 * 60 * 1000;

/** Threads start on first use, and stay for `IDLE_TIMEOUT_MS` so that their parsed fonts are reused. */
export function createPdfPool({ threadCount, niceIncrement = 0 }: PdfPoolOptions): PdfPool {
  const pool = new Piscina<DocumentInput | MergeInput, Uint8Array>({
    filename: import.meta.resolve('./pdf-worker.js'),
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    niceIncrement,
  });
  return {
    renderDocument: async (input) => Buffer.from(await pool.run(input, { name: 'renderDocument' })),
    mergeDocuments: async (input) => Buffer.from(await pool.run(input, { name: 'mergeDocuments' })),
    close: () => pool.close(),
  };
}
