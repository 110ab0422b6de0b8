import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { GreyImage } from '../image.js';
import { OCR_DATA_PATHS } from '../ocr-data.js';
import { editModel, type GraphEdit } from './edit-model.js';
import { simplifyGraph } from './simplify-graph.js';
import { appendStepSummary } from './step-summary.js';

export interface OcrModels {
  detection: InferenceSession;
  direction: InferenceSession;
  recognition: InferenceSession;
  /** The recognition model's classes. Index 0 is the CTC blank. */
  alphabet: string[];
  korean: Worker;
  /** Milliseconds since the epoch. Native code cannot be interrupted safely, so each model call checks it first. */
  deadline: number;
}

/** The models' input for each grey value. */
const INPUT_VALUES = Float32Array.from({ length: 256 }, (_, value) => value / 127.5 - 1);

// The pool gives each page one thread, so the runtime must not start more.
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  enableMemPattern: false,
};

async function loadPaddleModel(path: string, edits: GraphEdit[]): Promise<InferenceSession> {
  return InferenceSession.create(editModel(await readFile(path), edits), SESSION_OPTIONS);
}

async function loadKoreanModel(): Promise<Worker> {
  const langPath = dirname(OCR_DATA_PATHS.koreanModel);
  const worker = await createWorker('kor', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.RAW_LINE, tessedit_do_invert: '0', user_defined_dpi: '300' });
  return worker;
}

export async function loadModels(): Promise<Omit<OcrModels, 'deadline'>> {
  const characters = await readFile(OCR_DATA_PATHS.alphabet, 'utf8');
  const alphabet = ['', ...characters.trimEnd().split('\n'), ' '];
  const summarizeSteps: GraphEdit = (graph) => appendStepSummary(graph, alphabet.indexOf('-'));
  const [korean, detection, direction, recognition] = await Promise.all([
    loadKoreanModel(),
    loadPaddleModel(OCR_DATA_PATHS.detectionModel, [simplifyGraph]),
    loadPaddleModel(OCR_DATA_PATHS.directionModel, []),
    loadPaddleModel(OCR_DATA_PATHS.recognitionModel, [simplifyGraph, summarizeSteps]),
  ]);
  return { detection, direction, recognition, korean, alphabet };
}

export function assertBeforeDeadline({ deadline }: OcrModels): void {
  if (Date.now() > deadline) throw new Error(`The scan passed its deadline by ${Date.now() - deadline} ms.`);
}

/** Runs a PaddleOCR model, each of which takes three planes of values from -1 to 1 and has one output. */
export async function runModel(
  models: OcrModels,
  name: 'detection' | 'direction' | 'recognition',
  { pixels, width, height }: GreyImage,
): Promise<Float32Array> {
  assertBeforeDeadline(models);
  const pixelCount = width * height;
  const planes = new Float32Array(3 * pixelCount);
  for (let index = 0; index < pixelCount; index++) planes[index] = INPUT_VALUES[pixels[index] ?? 0] ?? 0;
  planes.copyWithin(pixelCount, 0, pixelCount).copyWithin(2 * pixelCount, 0, pixelCount);

  const [output] = Object.values(await models[name].run({ x: new Tensor(planes, [1, 3, height, width]) }));
  if (!(output?.data instanceof Float32Array)) throw new Error(`The ${name} model returned no float32 output.`);
  return output.data;
}
