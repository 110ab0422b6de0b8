import { colors, tones, type ColorName } from './theme';

const AA_TEXT_RATIO = 4.5;
const AA_GRAPHIC_RATIO = 3;

const LIGHT_SURFACES: ColorName[] = ['surface', 'background', 'fill'];
const BRAND_SURFACES: ColorName[] = ['brand', 'brandDark', 'brandDeep'];
const DARK_SURFACES: ColorName[] = ['inverse', 'inverseRaised'];

/** WCAG 2's relative luminance of a #RRGGBB colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]): [ColorName, ColorName][] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): [ColorName, ColorName] => [foreground, background]),
  );
}

const OPAQUE_TONES = Object.entries(tones).filter(([, { background }]) => background.startsWith('#'));

test.each([
  ...listPairs(
    ['text', 'textSecondary', 'textTertiary', 'brand', 'success', 'info', 'warning', 'error'],
    LIGHT_SURFACES,
  ),
  ...listPairs(['onBrand', 'onBrandSecondary'], BRAND_SURFACES),
  ...listPairs(['onInverse', 'onInverseSecondary', 'accent'], DARK_SURFACES),
  ...listPairs(['text'], ['accent', 'kakao', 'viewerBackground']),
])('%s text on %s has AA contrast', (foreground, background) => {
  expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
});

test.each(OPAQUE_TONES)('the %s tone has AA contrast', (_name, { foreground, background }) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
});

test.each(OPAQUE_TONES)('secondary text on the %s tint has AA contrast', (_name, { background }) => {
  expect(getContrastRatio(colors.textSecondary, background)).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
});

test("a field's outline has AA contrast", () => {
  expect(getContrastRatio(colors.outline, colors.surface)).toBeGreaterThanOrEqual(AA_GRAPHIC_RATIO);
});
