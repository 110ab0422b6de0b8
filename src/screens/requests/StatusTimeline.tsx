import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { colors, iconSizes, radii, spacing, tones } from '@/constants/theme';
import { useEventTimeFormatter } from '@/hooks/useEventTimeFormatter';
import { MAX_SIDE_BY_SIDE_FONT_SCALE } from '@/hooks/useIsTextEnlarged';
import type { StepName, TimelineStep } from './timelineSteps';

const MARKER_SIZE = 26;

/** The events that end an offer or a request without a match. Every other past step shows a check mark. */
const INTERRUPTION_ICONS: Partial<Record<StepName, LucideIcon>> = {
  offerDeclined: X,
  offerWithdrawn: Undo2,
  offerLapsed: TimerOff,
  reopened: Undo2,
  cancelled: Ban,
  expired: CalendarX,
};

const LABEL_COLORS = { past: 'text', current: 'info', future: 'textSecondary' } as const;

function StepMarker({ step }: { step: TimelineStep }): ReactElement {
  if (step.state === 'future') return <View style={[styles.marker, styles.futureMarker]} />;
  if (step.state === 'current') {
    return (
      <View style={[styles.marker, styles.currentMarker]}>
        <View style={styles.currentDot} />
      </View>
    );
  }
  const InterruptionIcon = INTERRUPTION_ICONS[step.name];
  return (
    <View style={[styles.marker, InterruptionIcon ? styles.interruptionMarker : styles.pastMarker]}>
      {InterruptionIcon ? (
        <InterruptionIcon size={iconSizes.badge} color={tones.neutral.foreground} />
      ) : (
        <Check size={iconSizes.badge} color={colors.onInverse} strokeWidth={3} />
      )}
    </View>
  );
}

/** Half of the line that leads into `target`. The first and last steps have none on their outer side. */
function Connector({ target }: { target: TimelineStep | undefined }): ReactElement {
  const color = target?.state === 'future' ? colors.outlineSubtle : colors.inverse;
  return <View style={[styles.connector, target && { backgroundColor: color }]} />;
}

export function StatusTimeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  const { t } = useTranslation();
  const formatEventTime = useEventTimeFormatter();
  return (
    <View role="list" aria-label={t('requests.timeline.label')} style={styles.row}>
      {steps.map((step, index) => (
        <View key={index} accessible role="listitem" style={styles.step}>
          <View style={styles.track}>
            <Connector target={index === 0 ? undefined : step} />
            <StepMarker step={step} />
            <Connector target={steps[index + 1]} />
          </View>
          <AppText
            variant="badge"
            color={LABEL_COLORS[step.state]}
            align="center"
            maxFontSizeMultiplier={MAX_SIDE_BY_SIDE_FONT_SCALE}
          >
            {t(`requests.timeline.${step.name}`)}
          </AppText>
          {step.state !== 'future' && (
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_SIDE_BY_SIDE_FONT_SCALE}
              style={styles.time}
            >
              {step.occurredAt ? formatEventTime(step.occurredAt) : t('requests.timeline.now')}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  step: { flex: 1, gap: 2 },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingBottom: 2 },
  time: { paddingHorizontal: 2 },
  connector: { flex: 1, height: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pastMarker: { backgroundColor: colors.inverse },
  interruptionMarker: { backgroundColor: tones.neutral.background },
  currentMarker: { borderWidth: 3, borderColor: colors.info },
  currentDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.info },
  futureMarker: { borderWidth: 2, borderColor: colors.outline },
});
