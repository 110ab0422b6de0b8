import { buildForm } from './forms/build-form.js';
import type { DocumentInput, MergeInput } from './inputs.js';
import { drawForm } from './layout/draw-form.js';
import { mergeParts } from './merge.js';

// The tasks of `pdf-pool.ts`, which refers to them by name.

export function renderDocument(input: DocumentInput): Promise<Uint8Array> {
  return drawForm(buildForm(input));
}

export function mergeDocuments(input: MergeInput): Promise<Uint8Array> {
  return mergeParts(input);
}
