import { expect, it } from 'vitest';
import { listStrips } from '../../src/masking/scan/area-strips.js';

const LINE_HEIGHT = 20;
const center = { x: 0, y: 0 };

function listAngles(strips) {
  return [...new Set(strips.map(({ angle }) => angle))];
}

it('reads a round area along the text only', () => {
  const seal = { center, width: 100, height: 90, angle: 1 };
  expect(listAngles(listStrips(seal, 0, LINE_HEIGHT))).toEqual([0]);
});

it('also reads a line that crosses the text in both of its own directions', () => {
  const note = { center, width: 140, height: 30, angle: 1 };
  expect(listAngles(listStrips(note, 0, LINE_HEIGHT))).toEqual([0, 1, 1 + Math.PI]);
});

it('covers a long diagonal area with one strip for each direction', () => {
  const border = { center, width: 2000, height: LINE_HEIGHT, angle: Math.PI / 4 };
  expect(listStrips(border, 0, LINE_HEIGHT)).toHaveLength(2);
});
