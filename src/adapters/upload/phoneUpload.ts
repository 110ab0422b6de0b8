import type { UploadAdapter } from './types';

export const phoneUpload: UploadAdapter = {
  // React Native streams the part from `uri`. Android rejects a part that has no `type`.
  async appendFile(formData, fieldName, { uri, name, mimeType }) {
    formData.append(fieldName, { uri, name, type: mimeType });
  },
};
