import { PDFDocument, PDFName, PDFNumber, PDFStream, type PDFDict } from '@cantoo/pdf-lib';
import type { ImageSize } from './pixel-limit.js';

function readDimension(dictionary: PDFDict, name: 'Width' | 'Height'): number {
  const value = dictionary.lookup(PDFName.of(name));
  return value instanceof PDFNumber ? value.asNumber() : 0;
}

/** Lists the declared size of each image in a PDF, without decoding any. */
export async function listPdfImageSizes(content: Uint8Array): Promise<ImageSize[]> {
  const pdf = await PDFDocument.load(content, { ignoreEncryption: true, updateMetadata: false });
  return pdf.context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFStream ? object.dict : []))
    .map((dictionary) => ({ width: readDimension(dictionary, 'Width'), height: readDimension(dictionary, 'Height') }));
}
