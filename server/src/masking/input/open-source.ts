import { fileTypeFromBuffer } from 'file-type';
import { UploadRefusal } from '../upload-refusal.js';
import { openHeicSource, openImageSource } from './image-source.js';
import type { PageSource } from './page-source.js';

const OPENERS_BY_MEDIA_TYPE: Record<string, (content: Uint8Array) => Promise<PageSource>> = {
  'image/jpeg': openImageSource,
  'image/png': openImageSource,
  'image/webp': openImageSource,
  'image/tiff': openImageSource,
  'image/heic': openHeicSource,
  'image/heif': openHeicSource,
  // Loading pdf.js takes about a second, which a thread's first photo should not wait for.
  'application/pdf': async (content) => (await import('./pdf-source.js')).openPdfSource(content),
};

/** Opens `content` as the type that its bytes show, passes it to `read`, and closes it. */
export async function readSource<Result>(
  content: Uint8Array,
  read: (source: PageSource) => Result | Promise<Result>,
): Promise<Result> {
  let source: PageSource | undefined;
  try {
    const fileType = await fileTypeFromBuffer(content);
    const openSource = fileType && OPENERS_BY_MEDIA_TYPE[fileType.mime];
    if (!openSource) throw new UploadRefusal('unsupportedFileType');
    source = await openSource(content);
    return await read(source);
  } catch (error) {
    throw error instanceof UploadRefusal ? error : new UploadRefusal('unreadableFile');
  } finally {
    await source?.close?.();
  }
}
