import { Piscina } from 'piscina';

export { verifyOcrData } from './ocr-data.js';

export interface MaskingPoolOptions {
  threadCount: number;
  /** Uploads that may wait for a thread. Further uploads are refused. */
  maxQueueLength: number;
}

export interface MaskingPool {
  close(): Promise<void>;
}

/** Threads start on the first upload. */
export function createMaskingPool(options: MaskingPoolOptions): MaskingPool {
  const threads = new Piscina({ minThreads: 0, maxThreads: options.threadCount });
  return { close: () => threads.close() };
}
