import decodeHeic from 'heic-decode';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { toColorImage, type ColorImage } from '../image.js';
import { MAX_PAGE_SIDE } from '../limits.js';
import type { PageSource } from './page-source.js';
import { assertWithinPixelLimit } from './pixel-limit.js';

async function readHeader(content: Uint8Array, pageIndex: number): Promise<Metadata> {
  const header = await sharp(content, { page: pageIndex, limitInputPixels: false }).metadata();
  assertWithinPixelLimit(header);
  return header;
}

function limitPageSize(pipeline: Sharp): Promise<ColorImage> {
  const opaquePage = pipeline.flatten({ background: 'white' });
  return toColorImage(opaquePage.resize(MAX_PAGE_SIDE, MAX_PAGE_SIDE, { fit: 'inside', withoutEnlargement: true }));
}

export async function openImageSource(content: Uint8Array): Promise<PageSource> {
  const { format, pages = 1 } = await readHeader(content, 0);
  return {
    isPdf: false,
    // Only TIFF has pages; the frames of an animated WebP are not.
    pageCount: format === 'tiff' ? pages : 1,
    async decodePage(pageIndex) {
      await readHeader(content, pageIndex);
      // Phone cameras write JPEGs with harmless warnings, which sharp refuses by default.
      return limitPageSize(sharp(content, { page: pageIndex, autoOrient: true, failOn: 'error' }));
    },
  };
}

/** sharp's prebuilt binary reads a HEIC header but has no HEVC decoder. */
export async function openHeicSource(content: Uint8Array): Promise<PageSource> {
  await readHeader(content, 0);
  return {
    isPdf: false,
    pageCount: 1,
    async decodePage() {
      const { data, width, height } = await decodeHeic({ buffer: content });
      return limitPageSize(sharp(data, { raw: { width, height, channels: 4 } }));
    },
  };
}
