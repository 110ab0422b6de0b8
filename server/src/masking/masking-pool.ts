import { Piscina } from 'piscina';
// sharp requires that the main thread loads it before any worker thread does.
import 'sharp';
import { assessScans, type Assessment, type UploadPurpose } from './assess-scans.js';
import { MAX_PAGE_COUNT } from './limits.js';
import type { MaskedPage, PageTask, SourceSummary, TaskResult } from './masking-worker.js';
import { buildStoredDocument, type StoredDocument } from './output/stored-document.js';
import { UploadRefusal } from './upload-refusal.js';

export { verifyOcrData } from './ocr-data.js';

export interface MaskingPoolOptions {
  threadCount: number;
  /** Uploads that may wait for a thread. Further uploads are refused with `maskingBusy`. */
  maxQueueLength: number;
  /** Counted from the call, waiting included. Pages not scanned by then make the upload `needsReview`. */
  scanTimeoutMs?: number;
  /** Lowers the threads' scheduling priority, so that requests are served first when the cores are busy. */
  niceIncrement?: number;
}

export interface Upload {
  /** The files of one document, in page order. */
  contents: Uint8Array[];
  purpose: UploadPurpose;
  /** YYYY-MM-DD, for telling an expiry date from a date of issue. */
  today: string;
}

export interface MaskedUpload extends Assessment {
  document: StoredDocument;
  pages: MaskedPage[];
}

export interface MaskingPool {
  /** Rejects with an `UploadRefusal` for a file that cannot be accepted, or a full queue. */
  maskUpload(upload: Upload): Promise<MaskedUpload>;
  /** Starts every thread now, so that the first uploads do not spend their scan timeout on loading the models. */
  preloadModels(): Promise<void>;
  close(): Promise<void>;
}

const DEFAULT_SCAN_TIMEOUT_MS = 12_000;

/** Waits for every task even when one refuses, so that a refused upload keeps its queue slot while it uses threads. */
async function runTasks<Value>(threads: Piscina, name: string, inputs: unknown[]): Promise<Value[]> {
  const tasks = inputs.map((input): Promise<TaskResult<Value>> => threads.run(input, { name }));
  return (await Promise.all(tasks)).map((result) => {
    if ('refusalCode' in result) throw new UploadRefusal(result.refusalCode);
    return result.value;
  });
}

async function maskOnThreads(
  threads: Piscina,
  { contents, purpose, today }: Upload,
  deadline: number,
): Promise<MaskedUpload> {
  const sources = await runTasks<SourceSummary>(threads, 'summarizeSource', contents);
  const pageCount = sources.reduce((sum, source) => sum + source.pageCount, 0);
  if (sources.some((source) => source.pageCount === 0)) throw new UploadRefusal('unreadableFile');
  if (pageCount > (purpose === 'workPhoto' ? 1 : MAX_PAGE_COUNT)) throw new UploadRefusal('tooManyPages');

  const pageTasks = contents.flatMap((content, index): PageTask[] =>
    Array.from({ length: sources[index]?.pageCount ?? 0 }, (_, pageIndex) => ({ content, pageIndex, deadline })),
  );
  const pages = await runTasks<MaskedPage>(threads, 'maskPage', pageTasks);
  const prefersPdf = purpose !== 'workPhoto' && sources.some((source) => source.isPdf);
  const document = await buildStoredDocument(
    pages.map((page) => page.image),
    prefersPdf,
  );
  return {
    ...assessScans(
      pages.map((page) => page.scan),
      purpose,
      today,
    ),
    document,
    pages,
  };
}

/** Threads start on first use and then stay, because each takes seconds to load the models. */
export function createMaskingPool({
  threadCount,
  maxQueueLength,
  scanTimeoutMs = DEFAULT_SCAN_TIMEOUT_MS,
  niceIncrement = 0,
}: MaskingPoolOptions): MaskingPool {
  // ONNX Runtime reads this from the process's environment when a thread loads it.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const threads = new Piscina({
    filename: import.meta.resolve('./masking-worker.js'),
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: Infinity,
    niceIncrement,
  });
  let activeUploadCount = 0;

  return {
    async maskUpload(upload) {
      if (activeUploadCount >= threadCount + maxQueueLength) throw new UploadRefusal('maskingBusy');
      activeUploadCount++;
      try {
        return await maskOnThreads(threads, upload, Date.now() + scanTimeoutMs);
      } finally {
        activeUploadCount--;
      }
    },
    async preloadModels() {
      await Promise.all(Array.from({ length: threadCount }, () => threads.run(null, { name: 'preloadModels' })));
    },
    close: () => threads.close(),
  };
}
