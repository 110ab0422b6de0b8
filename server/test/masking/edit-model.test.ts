import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { OCR_DATA_PATHS } from '../../src/masking/ocr-data.js';
import { editModel } from '../../src/masking/ocr/edit-model.js';
import { simplifyGraph } from '../../src/masking/ocr/simplify-graph.js';
import { appendStepSummary, parseStepSummaries } from '../../src/masking/ocr/step-summary.js';
import { readFixture } from '../files/support.js';

const CLASS_COUNT = 6625;

async function runOnCard(model: Uint8Array, width: number, height: number) {
  const card = sharp(await readFixture('id-card.png')).resize(width, height);
  const plane = [...(await card.greyscale().raw().toBuffer())].map((value) => value / 127.5 - 1);
  const input = new Tensor(Float32Array.from([plane, plane, plane].flat()), [1, 3, height, width]);
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1 });
  return Object.values(await session.run({ x: input }))[0].data as Float32Array;
}

it.each([
  ['detection', OCR_DATA_PATHS.detectionModel, 320, 192],
  ['recognition', OCR_DATA_PATHS.recognitionModel, 320, 48],
])('the simplified %s model gives the probabilities of the original', async (_name, path, width, height) => {
  const model = await readFile(path);
  const expected = await runOnCard(model, width, height);
  const actual = await runOnCard(editModel(model, [simplifyGraph]), width, height);
  const maxError = expected.reduce((max, value, index) => Math.max(max, Math.abs(value - actual[index])), 0);
  expect(maxError).toBeLessThan(0.001);
});

it('summarises each time step as its best class, that probability and the dash probability', async () => {
  const dashIndex = 7;
  const model = await readFile(OCR_DATA_PATHS.recognitionModel);
  const probabilities = await runOnCard(model, 320, 48);
  const expected = Array.from({ length: probabilities.length / CLASS_COUNT }, (_, stepIndex) => {
    const step = probabilities.subarray(stepIndex * CLASS_COUNT, (stepIndex + 1) * CLASS_COUNT);
    const bestProbability = Math.max(...step);
    return { bestClassIndex: step.indexOf(bestProbability), bestProbability, dashProbability: step[dashIndex] };
  });

  const summarizingModel = editModel(model, [(graph) => appendStepSummary(graph, dashIndex)]);

  expect(parseStepSummaries(await runOnCard(summarizingModel, 320, 48))).toEqual(expected);
});
