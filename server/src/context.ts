import { mkdir } from 'node:fs/promises';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import { createConnectionPool, createDatabase, type Database } from './db/database.js';
import { createMailer, type Mailer } from './mail/mailer.js';
import { createMaskingPool, verifyOcrData, type MaskingPool } from './masking/masking-pool.js';
import { checkPdfFonts } from './pdf/font-files.js';
import { createPdfPool, type PdfPool } from './pdf/pdf-pool.js';
import { createFileStore, type FileStore } from './storage/file-store.js';

/** Every dependency of an operation. It is built once per process and passed in. */
export interface AppContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  connectionPool: pg.Pool;
  db: Database;
  fileStore: FileStore;
  mailer: Mailer;
  maskingPool: MaskingPool;
  pdfPool: PdfPool;
}

/** Throws if the fonts or the OCR data are missing, or if the file directory cannot be created. */
export async function createContext(config: Config, clock: Clock, logger: Logger): Promise<AppContext> {
  await Promise.all([checkPdfFonts(), verifyOcrData(), mkdir(config.FILE_DIRECTORY, { recursive: true, mode: 0o700 })]);
  const connectionPool = createConnectionPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const niceIncrement = config.THREAD_NICE_INCREMENT;
  return {
    config,
    clock,
    logger,
    connectionPool,
    db: createDatabase(connectionPool),
    fileStore: createFileStore(config.FILE_DIRECTORY, config.MASTER_KEYS),
    mailer: createMailer(config),
    maskingPool: createMaskingPool({
      threadCount: config.OCR_THREAD_COUNT,
      maxQueueLength: config.OCR_QUEUE_LENGTH,
      niceIncrement,
    }),
    pdfPool: createPdfPool({ threadCount: config.PDF_THREAD_COUNT, niceIncrement }),
  };
}

export async function closeContext({ connectionPool, maskingPool, pdfPool }: AppContext): Promise<void> {
  await Promise.all([connectionPool.end(), maskingPool.close(), pdfPool.close()]);
}
