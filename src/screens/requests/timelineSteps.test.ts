import { createRequest, SERVER_TIME } from '@dev/jest/requestFixtures';
import { listTimelineSteps } from './timelineSteps';

test.each([
  ['open', ['requested'], ['requested', 'pickUnit', 'offerSent', 'offerAccepted']],
  ['offered', ['requested', 'offerSent'], ['requested', 'offerSent', 'awaitReply', 'offerAccepted']],
  ['open', ['requested', 'offerSent', 'offerLapsed'], ['requested', 'offerLapsed', 'pickUnit', 'offerAccepted']],
  ['matched', ['requested', 'offerSent', 'offerAccepted'], ['requested', 'offerSent', 'offerAccepted']],
] as const)('a request that is %s after %j shows the steps %j', (status, eventTypes, expectedNames) => {
  const timeline = eventTypes.map((type) => ({ type, occurredAt: SERVER_TIME }));

  const steps = listTimelineSteps(createRequest({ status, timeline }));

  expect(steps.map((step) => step.name)).toEqual(expectedNames);
});
