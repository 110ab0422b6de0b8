import type { Response } from 'express';
import { z } from 'zod';

/** The `response` of a route that returns a file or an HTML page instead of JSON. */
export const rawResponseSchema = z.object({
  content: z.union([z.string(), z.instanceof<new () => Uint8Array>(Uint8Array)]),
  contentType: z.string(),
  /** Makes a browser save the content instead of displaying it. */
  fileName: z.string().optional(),
  status: z.int().optional(),
});
export type RawResponse = z.infer<typeof rawResponseSchema>;

export function sendRawResponse(response: Response, { content, contentType, fileName, status }: RawResponse): void {
  if (fileName) response.attachment(fileName);
  response
    .status(status ?? 200)
    .type(contentType)
    .send(content);
}
