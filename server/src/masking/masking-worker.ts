import { openRawImage, type ColorImage } from './image.js';
import { readSource } from './input/open-source.js';
import { loadModels, type OcrModels } from './ocr/models.js';
import { paintMasks, type PageImage } from './output/paint-masks.js';
import { scanPage, type PageScan } from './scan/scan-page.js';
import { UploadRefusal, type RefusalCode } from './upload-refusal.js';

export interface SourceSummary {
  isPdf: boolean;
  pageCount: number;
}

export interface PageTask {
  content: Uint8Array;
  pageIndex: number;
  /** Milliseconds since the epoch. */
  deadline: number;
}

export interface MaskedPage {
  image: PageImage;
  /** Null when the scan failed or passed its deadline. */
  scan: PageScan | null;
  scanError?: unknown;
}

/** An error's class and properties do not survive the trip between threads, so a refusal travels as a value. */
export type TaskResult<Value> = { value: Value } | { refusalCode: RefusalCode };

let modelsPromise: Promise<Omit<OcrModels, 'deadline'>> | undefined;

function getModels(): Promise<Omit<OcrModels, 'deadline'>> {
  return (modelsPromise ??= loadModels());
}

async function catchRefusal<Value>(task: Promise<Value>): Promise<TaskResult<Value>> {
  try {
    return { value: await task };
  } catch (error) {
    if (error instanceof UploadRefusal) return { refusalCode: error.code };
    throw error;
  }
}

async function scanBeforeDeadline(page: ColorImage, deadline: number): Promise<Omit<MaskedPage, 'image'>> {
  try {
    return { scan: await scanPage({ ...(await getModels()), deadline }, page) };
  } catch (scanError) {
    return { scan: null, scanError };
  }
}

async function decodeAndMask({ content, pageIndex, deadline }: PageTask): Promise<MaskedPage> {
  const page = await readSource(content, (source) => source.decodePage(pageIndex));
  const outcome = await scanBeforeDeadline(page, deadline);
  const masks = outcome.scan?.numbers.flatMap(({ mask }) => mask ?? []) ?? [];
  return { ...outcome, image: await paintMasks(openRawImage(page), page, masks) };
}

export async function preloadModels(): Promise<void> {
  await getModels();
}

export function summarizeSource(content: Uint8Array): Promise<TaskResult<SourceSummary>> {
  return catchRefusal(readSource(content, ({ isPdf, pageCount }) => ({ isPdf, pageCount })));
}

export function maskPage(task: PageTask): Promise<TaskResult<MaskedPage>> {
  return catchRefusal(decodeAndMask(task));
}
