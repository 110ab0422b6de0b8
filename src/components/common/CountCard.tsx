import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';
import { colors, fonts, radii, shadows, spacing, tones, type Tone } from '@/constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Gradient } from './Gradient';

interface CountCardProps {
  tone: Tone;
  label: string;
  value: string;
  unit?: string;
  image?: ImageSourcePropType;
  onPress?: () => void;
}

/** A tinted figure that shares a row's width equally with its siblings. */
export function CountCard({ tone, label, value, unit, image, onPress }: CountCardProps): ReactElement {
  const content = (
    <>
      <Gradient stops={[colors.surface, tones[tone].background]} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {label}
        </AppText>
        <AppText variant="heading" tone={tone} numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {value}
          {unit ? (
            <AppText variant="badge" tone={tone}>
              {unit}
            </AppText>
          ) : null}
        </AppText>
      </View>
      {image && <Image aria-hidden source={image} resizeMode="contain" style={styles.image} />}
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <AppPressable onPress={onPress} style={styles.card}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...shadows.card,
  },
  texts: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  label: { fontFamily: fonts.bold },
  value: { fontFamily: fonts.extraBold, fontSize: 20 },
  image: {
    alignSelf: 'flex-end',
    width: 84,
    height: 56,
    marginTop: -spacing.md,
    marginRight: spacing.xs,
    marginBottom: 2,
  },
});
