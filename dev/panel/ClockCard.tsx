import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PreviewControls } from '../preview/previewControls';
import { devApi } from './devApi';

const HOURS_BY_LABEL = { '+1 hour': 1, '+12 hours': 12, '+1 day': 24, '+7 days': 168 };
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Asia/Seoul',
});

export function ClockCard({ controls }: { controls: PreviewControls }): ReactElement {
  const clock = useQuery({ queryKey: ['clock'], queryFn: devApi.getClock, refetchInterval: 30_000 });
  const advance = useMutation({
    mutationFn: devApi.advanceClock,
    async onSuccess({ now }) {
      controls.notifications.deliverScheduled(new Date(now));
      await Promise.all([clock.refetch(), controls.refreshData()]);
    },
  });

  return (
    <section>
      <h2>Server clock, in Seoul</h2>
      <time>{clock.data ? TIME_FORMAT.format(new Date(clock.data.now)) : '–'}</time>
      <div className="buttons">
        {Object.entries(HOURS_BY_LABEL).map(([label, hours]) => (
          <button key={label} disabled={advance.isPending} onClick={() => advance.mutate(hours)}>
            {label}
          </button>
        ))}
      </div>
      {advance.error && <p role="alert">The clock did not advance: {advance.error.message}</p>}
    </section>
  );
}
