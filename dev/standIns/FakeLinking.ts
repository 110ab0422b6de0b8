import type { LinkingAdapter } from '@/adapters/linking/types';
import { Emitter } from './Emitter';
import { showSystemDialog } from './systemDialog';

export class FakeLinking implements LinkingAdapter {
  readonly urls = new Emitter<string>();

  constructor(private readonly initialUrl: string | null) {}

  openSettings = async (): Promise<void> => {
    await showSystemDialog({ message: 'A phone opens its settings for Jangbiro here.', buttonLabels: ['OK'] });
  };

  dialPhoneNumber = async (phoneNumber: string): Promise<void> => {
    await showSystemDialog({ message: `A phone dials ${phoneNumber} here.`, buttonLabels: ['OK'] });
  };

  getInitialUrl = async (): Promise<string | null> => this.initialUrl;

  subscribeToUrls = this.urls.subscribe;
}
