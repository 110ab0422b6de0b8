// Stands in for react-native-keychain, which publishes no mock.

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' };
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };
export const getGenericPassword = jest.fn(async () => false);
export const setGenericPassword = jest.fn(async () => ({ service: 'service', storage: 'keychain' }));
export const resetGenericPassword = jest.fn(async () => true);
