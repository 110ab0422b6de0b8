import type { Selectable } from 'kysely';
import type { Sites } from '../../src/db/generated/schema.js';
import type { Account } from '../factories/accounts.js';
import { createSite } from '../factories/sites.js';
import type { Timeline } from './timeline.js';

export type DemoSites = Record<'dongtan' | 'suwon' | 'pangyo' | 'yangyang', Selectable<Sites>>;

export async function createDemoSites(timeline: Timeline, requester: Account): Promise<DemoSites> {
  return {
    yangyang: await createSite(timeline.getContextOnDay(-88), requester, {
      name: '양양 남대천 교량 공사',
      address: '강원특별자치도 양양군 서면 구룡령로 1120',
      region: '51',
      district: '51830',
      lat: 38.03,
      lng: 128.56,
    }),
    suwon: await createSite(timeline.getContextOnDay(-86), requester, {
      name: '수원역 타워',
      address: '경기도 수원시 팔달구 덕영대로 924',
      district: '41110',
      lat: 37.266,
      lng: 127.001,
      guaranteeType: 'directPayment',
    }),
    pangyo: await createSite(timeline.getContextOnDay(-84), requester, {
      name: '판교 오피스 C동',
      address: '경기도 성남시 분당구 판교역로 235',
      district: '41130',
      lat: 37.394,
      lng: 127.108,
      guaranteeType: 'perContract',
      guarantor: '전문건설공제조합',
    }),
    dongtan: await createSite(timeline.getContextOnDay(-82), requester, {
      clientName: '(주)동탄로지스',
      guaranteeType: 'perSite',
      guarantor: '건설공제조합',
      guaranteeNo: '제2026-104-5521호',
    }),
  };
}
