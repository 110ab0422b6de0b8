import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { OCR_DATA_PATHS } from '../../src/masking/ocr-data.js';
import { simplifyModel } from '../../src/masking/ocr/simplify-model.js';
import { readFixture } from '../files/support.js';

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
  const actual = await runOnCard(simplifyModel(model), width, height);
  const maxError = expected.reduce((max, value, index) => Math.max(max, Math.abs(value - actual[index])), 0);
  expect(maxError).toBeLessThan(0.001);
});
