import type { Schema } from '@/services/apiTypes';
import type { DispatchRequest } from '@/services/requestService';

export type StepName = Schema<'RequestEvent'>['type'] | 'pickUnit' | 'awaitReply';

export interface TimelineStep {
  name: StepName;
  state: 'past' | 'current' | 'future';
  occurredAt?: string;
}

const STEP_COUNT = 4;

function listRemainingSteps({ status, timeline }: DispatchRequest): StepName[] {
  if (status === 'offered') return ['awaitReply', 'offerAccepted'];
  if (status !== 'open') return [];
  return timeline.length > 1 ? ['pickUnit', 'offerAccepted'] : ['pickUnit', 'offerSent', 'offerAccepted'];
}

/** At most four steps: the first event, the latest events that fit, and the remaining steps. */
export function listTimelineSteps(request: DispatchRequest): TimelineStep[] {
  const remainingSteps = listRemainingSteps(request).map((name, index): TimelineStep => ({
    name,
    state: index === 0 ? 'current' : 'future',
  }));
  const pastSteps = request.timeline.map(({ type, occurredAt }): TimelineStep => ({
    name: type,
    state: 'past',
    occurredAt,
  }));
  const omittedCount = Math.max(0, pastSteps.length + remainingSteps.length - STEP_COUNT);
  return [...pastSteps.slice(0, 1), ...pastSteps.slice(1 + omittedCount), ...remainingSteps];
}
