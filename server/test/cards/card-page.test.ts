import { describe, expect, test } from 'vitest';
import { createScheduledDispatch, type DispatchFixture } from '../../dev/factories/dispatches.js';
import { getCardUrl } from '../../src/modules/cards/card-url.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const VALID_TITLE = '<h1>오늘 배차된 장비입니다';
const ABSENT_TITLE = '<h1>오늘 배차된 장비가 아닙니다';
const INVALID_TITLE = '<h1>자격 서류를 확인해 주세요';

async function openCardOn(date: string, { dispatch }: DispatchFixture) {
  server.setSeoulTime(date, '00:05');
  const { pathname } = new URL(getCardUrl(server.context.config, dispatch.cardToken));
  return (await server.requestAnonymously().get(pathname).expect(200)).text;
}

describe('the card page of a dispatch from 2027-05-21 to 2027-05-25', () => {
  test.each([
    ['2027-05-20', ABSENT_TITLE],
    ['2027-05-21', VALID_TITLE],
    ['2027-05-25', VALID_TITLE],
    ['2027-05-26', ABSENT_TITLE],
  ])('on %s shows %s', async (date, expectedTitle) => {
    expect(await openCardOn(date, await createScheduledDispatch(server.context))).toContain(expectedTitle);
  });

  test('is not valid after cancellation', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await server.context.db
      .updateTable('dispatches')
      .set({ status: 'cancelled' })
      .where('id', '=', fixture.dispatch.id)
      .execute();
    expect(await openCardOn('2027-05-22', fixture)).toContain(ABSENT_TITLE);
  });

  test('warns from the day after a document expires, before the daily job has run', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await server.context.db
      .updateTable('equipment')
      .set({ documentsValidUntil: '2027-05-22' })
      .where('id', '=', fixture.equipment.id)
      .execute();
    expect(await openCardOn('2027-05-22', fixture)).toContain(VALID_TITLE);
    expect(await openCardOn('2027-05-23', fixture)).toContain(INVALID_TITLE);
  });

  test('warns when the operator is no longer verified', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await server.context.db
      .updateTable('operators')
      .set({ verification: 'pending' })
      .where('id', '=', fixture.operator.id)
      .execute();
    expect(await openCardOn('2027-05-22', fixture)).toContain(INVALID_TITLE);
  });

  test('shows no full name, plate, phone number, company or site', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const page = await openCardOn('2027-05-22', fixture);
    const privateValues = [
      fixture.operator.name,
      fixture.equipment.plateNo,
      '010-5550',
      '0105550',
      '한울중기',
      '세진건설',
      fixture.site.name,
    ];
    expect(privateValues.filter((value) => page.includes(value))).toEqual([]);
  });
});

test.each(['unknown', '%00'])('answers the card token %s with a page that says it is unknown', async (token) => {
  const response = await server.requestAnonymously().get(`/cards/${token}`).expect(404);
  expect(response.text).toContain('등록되지 않은 카드입니다');
});
