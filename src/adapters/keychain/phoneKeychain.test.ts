import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { phoneKeychain } from './phoneKeychain';

jest.mock('react-native-keychain', () => jest.requireActual('@dev/jest/keychainMock'));

test('stores a secret so that it is readable while locked and stays on this device', async () => {
  await phoneKeychain.setSecret('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses a secret', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(phoneKeychain.setSecret('tokens', 'secret')).rejects.toThrow('key=tokens');
});

test.each([
  [{ username: 'tokens', password: 'secret' }, 'secret'],
  [false, null],
])('reads %j as %j', async (credentials, expectedSecret) => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(credentials);

  expect(await phoneKeychain.getSecret('tokens')).toBe(expectedSecret);
});

test('removes only the named secret', async () => {
  await phoneKeychain.removeSecret('tokens');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'tokens' });
});
