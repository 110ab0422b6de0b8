import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText } from '@/components/common/IconText';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerTime';

const MINUTES_PER_HOUR = 60;
const URGENT_MINUTES = 3 * MINUTES_PER_HOUR;
const UPDATE_INTERVAL_MS = 15_000;

interface CountdownBarProps {
  sentAt: string;
  lapsesAt: string;
}

/** The time left to answer an offer, on the server's clock. */
export function CountdownBar({ sentAt, lapsesAt }: CountdownBarProps): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow(UPDATE_INTERVAL_MS);
  const totalMinutes = differenceInMinutes(lapsesAt, sentAt, { roundingMethod: 'ceil' });
  const minutesLeft = Math.min(totalMinutes, differenceInMinutes(lapsesAt, now, { roundingMethod: 'ceil' }));
  const hours = Math.floor(minutesLeft / MINUTES_PER_HOUR);
  const minutes = minutesLeft % MINUTES_PER_HOUR;
  const tone = minutesLeft < URGENT_MINUTES ? 'warning' : 'info';

  function getText(): string {
    if (minutesLeft <= 0) return t('requests.offers.status.lapsed');
    if (minutes === 0) return t('requests.offers.wholeHoursLeft', { hours });
    return hours > 0
      ? t('requests.offers.hoursLeft', { hours, minutes })
      : t('requests.offers.minutesLeft', { minutes });
  }

  const filledWidth = `${(100 * Math.max(minutesLeft, 0)) / totalMinutes}%` as const;
  return (
    <View style={[styles.bar, { backgroundColor: tones[tone].background }]}>
      <IconText
        icon={tone === 'warning' ? AlarmClock : Timer}
        text={getText()}
        variant="chip"
        color={tone}
        style={styles.text}
      />
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: filledWidth, backgroundColor: tones[tone].foreground }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  track: { width: '22%', height: 6, borderRadius: radii.full, backgroundColor: colors.surface, overflow: 'hidden' },
  progress: { height: '100%', borderRadius: radii.full },
});
