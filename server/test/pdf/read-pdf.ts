import { getDocument, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPage(page: PDFPageProxy) {
  const items = (await page.getTextContent()).items.filter((item) => 'str' in item).filter(({ str }) => str.trim());
  const { fnArray } = await page.getOperatorList();
  return {
    /** Runs of white space, line breaks included, become one space. */
    text: items
      .map(({ str }) => str)
      .join(' ')
      .replaceAll(/\s+/g, ' '),
    /** In points, from the bottom left corner. */
    textBoxes: items.map(({ transform, width }) => ({
      left: transform[4],
      right: transform[4] + width,
      baseline: transform[5],
    })),
    imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
  };
}

export async function readPdfPages(content: Uint8Array) {
  const pdf = await getDocument({ data: new Uint8Array(content), isEvalSupported: false }).promise;
  const pageNumbers = Array.from({ length: pdf.numPages }, (_, pageIndex) => pageIndex + 1);
  const pages = await Promise.all(pageNumbers.map(async (pageNumber) => readPage(await pdf.getPage(pageNumber))));
  await pdf.destroy();
  return pages;
}

export async function readPdfText(content: Uint8Array) {
  return (await readPdfPages(content)).map((page) => page.text).join(' ');
}
