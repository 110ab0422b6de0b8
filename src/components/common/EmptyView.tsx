import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { illustrations, type IllustrationName } from '@/assets/images';
import { spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';

const ILLUSTRATION_ASPECT_RATIO = 7 / 5;
/** The compact layout keeps the action in view under Home's filters. */
const ILLUSTRATION_HEIGHTS = { regular: 175, compact: 110 };

interface EmptyViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ActionButtonProps;
  children?: ReactNode;
}

export function EmptyView({ illustration, title, message, action, children }: EmptyViewProps): ReactElement {
  const isCompact = useIsShortWindow();
  const height = isCompact ? ILLUSTRATION_HEIGHTS.compact : ILLUSTRATION_HEIGHTS.regular;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Image
        aria-hidden
        source={illustrations[illustration]}
        style={[styles.illustration, { height, width: height * ILLUSTRATION_ASPECT_RATIO }]}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <ActionButton {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    gap: spacing.xl,
  },
  compactContainer: { paddingVertical: spacing.sm, gap: spacing.lg },
  illustration: { alignSelf: 'center' },
  texts: { gap: spacing.sm },
});
