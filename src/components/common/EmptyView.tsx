import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { illustrations, type IllustrationName } from '@/assets/images';
import { spacing } from '@/constants/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';

const ILLUSTRATION_ASPECT_RATIO = 7 / 5;
const MAX_ILLUSTRATION_HEIGHT = 180;
/** Keeps the action in view on a short phone. */
const ILLUSTRATION_WINDOW_FRACTION = 0.21;

interface EmptyViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ActionButtonProps;
  children?: ReactNode;
}

export function EmptyView({ illustration, title, message, action, children }: EmptyViewProps): ReactElement {
  const height = Math.min(MAX_ILLUSTRATION_HEIGHT, useWindowDimensions().height * ILLUSTRATION_WINDOW_FRACTION);
  return (
    <View style={styles.container}>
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
  illustration: { alignSelf: 'center' },
  texts: { gap: spacing.sm },
});
