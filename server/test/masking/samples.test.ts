import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { readManifest } from '../../bench/masking/corpus.js';
import { scoreMasks } from '../../bench/masking/score-masks.js';
import { readFixture } from '../files/support.js';
import { maskingPool, TODAY } from '../support/test-server.js';

const samples = await readManifest(fileURLToPath(new URL('../fixtures/masking', import.meta.url)));

async function maskSample(file: string) {
  const sample = samples.find((candidate) => candidate.file === file);
  const upload = await maskingPool.maskUpload({
    contents: [await readFixture(file)],
    purpose: sample.docType,
    today: TODAY,
  });
  return { ...upload, ...scoreMasks(sample, upload.pages) };
}

it.each([
  ['upside-down-card.webp', 'masked'],
  ['fax.png', 'masked'],
  ['two-cards-one-reversed.webp', 'masked'],
  ['sideways-already-masked.webp', 'masked'],
  ['red-seal-in-list.jpg', 'masked'],
  ['red-seal-beside-seventh-digit.jpg', 'masked'],
  ['amid-long-sentence.webp', 'masked'],
  ['faint-unlabelled.jpg', 'masked'],
  ['struck-out.jpg', 'masked'],
  ['statutory-form.webp', 'masked'],
  ['no-number.webp', 'notApplicable'],
])('%s is released as %s, with masks on the last six digits only', async (file, maskStatus) => {
  expect(await maskSample(file)).toMatchObject({
    maskStatus,
    exposedNumberCount: 0,
    hiddenPrefixCount: 0,
    strayMaskCount: 0,
  });
});

it.each([
  'glare-over-birth-date.webp',
  'grey-seal-beside-label.webp',
  'grey-seal-in-sentence.webp',
  'grey-seal-in-column.webp',
  'grey-seal-over-heading.webp',
  'grey-seal-unlabelled.jpg',
  'grey-seal-amid-hangul.jpg',
  'grey-seal-undetected.jpg',
  'grey-seal-in-paragraph.webp',
  'red-seal-in-sentence.jpg',
  'across-the-text.webp',
  'faded.webp',
  'faded-beside-other-number.jpg',
  'faded-after-narrow-label.jpg',
  'two-cards-one-faded.webp',
  'blurred.webp',
  'tiny.webp',
])('%s is not released with a readable number', async (file) => {
  const { maskStatus, exposedNumberCount } = await maskSample(file);
  expect(maskStatus === 'needsReview' ? 0 : exposedNumberCount).toBe(0);
});
