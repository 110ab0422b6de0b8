// Stands in for the native calls of @react-native-documents/picker.

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const types = { images: 'image/*', pdf: 'application/pdf' };
export const isErrorWithCode = (error: object): boolean => 'code' in error;
export const keepLocalCopy = jest.fn();
export const pick = jest.fn();
export const saveDocuments = jest.fn();
