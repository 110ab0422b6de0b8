import type { LocalFile } from '../types';

/** `target` identifies the chosen app, such as `com.kakao.talk/...` or `com.iwilab.KakaoTalk.Share`. */
export type ShareResult = { status: 'shared'; target: string } | { status: 'cancelled' };

export interface ShareAdapter {
  /** `file` must come from `writeCacheFile`: Android exposes only the cache to other apps. */
  shareFile(file: LocalFile, title: string): Promise<ShareResult>;
  shareText(message: string): Promise<ShareResult>;
}
