import type { LocalFile } from '../types';

export type ShareResult =
  /** `target` identifies the chosen app, such as `com.iwilab.KakaoTalk.Share`. It can be empty. */
  | { status: 'shared'; target: string }
  | { status: 'cancelled' }
  /** Android gives the same result for a dismissed sheet as for most completed shares, so only the user knows. */
  | { status: 'unconfirmed' };

export interface ShareAdapter {
  /** `file` must come from `writeCacheFile`: Android exposes only the cache to other apps. */
  shareFile(file: LocalFile, title: string): Promise<ShareResult>;
  shareText(message: string): Promise<ShareResult>;
}
