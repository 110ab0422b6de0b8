import { Linking } from 'react-native';
import type { LinkingAdapter } from './types';

export const phoneLinking: LinkingAdapter = {
  openSettings: () => Linking.openSettings(),
  dialPhoneNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
