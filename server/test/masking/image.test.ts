import { setTimeout } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { createCanvas } from '@napi-rs/canvas';
import { expect, it } from 'vitest';
import { openCanvas } from '../../src/masking/image.js';

function openWhiteCanvas() {
  const context = createCanvas(1654, 2339).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, 1654, 2339);
  return openCanvas(context);
}

async function collectGarbage() {
  setFlagsFromString('--expose-gc');
  await setTimeout(0);
  runInNewContext('gc')();
  // Native finalizers run after the collection.
  await setTimeout(20);
}

it('reads the pixels of a canvas that was garbage-collected after it was opened', async () => {
  const pipeline = openWhiteCanvas();

  await collectGarbage();

  expect((await pipeline.raw().toBuffer()).every((value) => value === 255)).toBe(true);
});
