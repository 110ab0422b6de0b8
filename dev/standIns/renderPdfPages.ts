import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

const PAGE_PIXEL_WIDTH = 1400;

/** One canvas per page. Its fallback content is the page's text, which assistive technology and tests can read. */
export async function renderPdfPages(uri: string): Promise<HTMLCanvasElement[]> {
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await getDocument({ data, isEvalSupported: false }).promise;
  const canvases: HTMLCanvasElement[] = [];

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: PAGE_PIXEL_WIDTH / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;
    const { items } = await page.getTextContent();
    canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join('');
    canvases.push(canvas);
  }

  await pdf.destroy();
  return canvases;
}
