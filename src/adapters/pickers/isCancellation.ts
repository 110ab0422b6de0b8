import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker rejects when the user closes its dialog. */
export function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
