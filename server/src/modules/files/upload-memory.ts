import { finished } from 'node:stream';
import type { Response } from 'express';
import type { StorageEngine } from 'multer';
import { UploadRefusal } from '../../masking/upload-refusal.js';

interface MemoryLimits {
  /** For the files of one request together. */
  maxUploadBytes: number;
  /** For all open requests together. */
  maxTotalBytes: number;
}

/** Keeps uploaded files in memory, so that no unmasked original reaches the disk, and bounds that memory. */
export class UploadMemory {
  private readonly openUploads = new Set<{ byteCount: number }>();

  constructor(private readonly limits: MemoryLimits) {}

  /** Counts bytes as they arrive, since a client need not declare a length, and until `response` has ended. */
  createStorage(response: Response): StorageEngine {
    const upload = { byteCount: 0 };
    this.openUploads.add(upload);
    finished(response, () => this.openUploads.delete(upload));

    return {
      _handleFile: (_request, { stream }, callback) => {
        const chunks: Buffer[] = [];
        const storeFile = (): void => callback(null, { buffer: Buffer.concat(chunks.splice(0)) });
        const storeChunk = (chunk: Buffer): void => {
          chunks.push(chunk);
          upload.byteCount += chunk.length;
          const refusal = this.findRefusal(upload.byteCount);
          if (!refusal) return;
          stream.off('data', storeChunk).off('end', storeFile);
          // multer discards the rest of the body before the response, which can take long.
          for (const { length } of chunks.splice(0)) upload.byteCount -= length;
          callback(refusal);
        };
        stream.on('data', storeChunk).on('end', storeFile);
      },
      _removeFile: (_request, _file, callback) => callback(null),
    };
  }

  private findRefusal(uploadByteCount: number): UploadRefusal | null {
    if (uploadByteCount > this.limits.maxUploadBytes) return new UploadRefusal('fileTooLarge');
    const totalByteCount = [...this.openUploads].reduce((sum, { byteCount }) => sum + byteCount, 0);
    return totalByteCount > this.limits.maxTotalBytes ? new UploadRefusal('maskingBusy') : null;
  }
}
