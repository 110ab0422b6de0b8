import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareAdapter, ShareResult } from './types';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success, message = '' } = await Share.open({ ...options, failOnCancel: false });
  if (success) return { status: 'shared', target: message };
  return { status: Platform.OS === 'android' ? 'unconfirmed' : 'cancelled' };
}

export const phoneShare: ShareAdapter = {
  shareFile: (file, title) => openShareSheet({ url: file.uri, type: file.mimeType, title, subject: title }),
  shareText: (message) => openShareSheet({ message }),
};
