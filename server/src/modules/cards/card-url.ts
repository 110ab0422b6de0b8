import type { Config } from '../../config.js';

export function getCardUrl(config: Config, cardToken: string): string {
  return `${config.PUBLIC_URL}/cards/${cardToken}`;
}
