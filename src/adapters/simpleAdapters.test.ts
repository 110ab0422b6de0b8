import { Linking } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { phoneLinking } from './linking/phoneLinking';
import { phoneLocale } from './locale/phoneLocale';
import { phoneStorage } from './storage/phoneStorage';
import { phoneUpload } from './upload/phoneUpload';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'ko', languageTag: 'ko-KR' },
    { languageCode: 'en', languageTag: 'en-US' },
  ],
}));

test('storage returns a value until it is removed', async () => {
  await phoneStorage.setItem('language', 'ko');
  expect(await phoneStorage.getItem('language')).toBe('ko');

  await phoneStorage.removeItem('language');
  expect(await phoneStorage.getItem('language')).toBeNull();
});

test('the locale lists language codes without regions, in order of preference', () => {
  expect(phoneLocale.getLanguageCodes()).toEqual(['ko', 'en']);
});

test('dialling strips the separators from a number', async () => {
  await phoneLinking.dialPhoneNumber('+82 10-1234-5678');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+821012345678');
});

test('a link listener receives the URL of the event', () => {
  const listener = jest.fn();
  phoneLinking.subscribeToUrls(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'jangbiro://invitations/A' });

  expect(listener).toHaveBeenCalledWith('jangbiro://invitations/A');
});

test("an upload becomes a file part of React Native's FormData", async () => {
  const formData = new NativeFormData();

  await phoneUpload.appendFile(formData, 'file', { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' });

  expect(formData.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///a.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});
