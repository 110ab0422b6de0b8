import type { ShareAdapter, ShareResult } from '@/adapters/share/types';
import { showSystemDialog } from './systemDialog';

const RESULTS_BY_LABEL: Record<string, ShareResult> = {
  KakaoTalk: { status: 'shared', target: 'com.iwilab.KakaoTalk.Share' },
  Messages: { status: 'shared', target: 'com.apple.UIKit.activity.Message' },
  'Any app on Android': { status: 'unconfirmed' },
};

async function showShareSheet(message: string): Promise<ShareResult> {
  const label = await showSystemDialog({ message, buttonLabels: [...Object.keys(RESULTS_BY_LABEL), 'Cancel'] });
  return RESULTS_BY_LABEL[label] ?? { status: 'cancelled' };
}

export const fakeShare: ShareAdapter = {
  shareFile: (file) => showShareSheet(file.name),
  shareText: showShareSheet,
};
