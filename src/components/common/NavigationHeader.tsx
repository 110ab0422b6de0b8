import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface NavigationHeaderProps {
  title: string;
  subtitle?: string;
  leading?: 'back' | 'close';
  /** Defaults to going back one screen. */
  onBack?: () => void;
  trailing?: ReactNode;
  /** `hero` goes inside a HeroHeader, which supplies the background and the top inset. */
  variant?: 'surface' | 'dark' | 'hero';
}

export function NavigationHeader({
  title,
  subtitle,
  leading = 'back',
  onBack,
  trailing,
  variant = 'surface',
}: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isOnSurface = variant === 'surface';
  const color = isOnSurface ? 'text' : 'onInverse';
  return (
    <View style={[styles[variant], variant !== 'hero' && { paddingTop: top }]}>
      <View style={styles.row}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(`common.${leading}`)}
          color={color}
          onPress={onBack ?? navigation.goBack}
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={isOnSurface ? 'textSecondary' : 'onInverseSecondary'} numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.surface },
  dark: { backgroundColor: colors.inverse },
  hero: { backgroundColor: colors.transparent },
  row: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, paddingRight: spacing.sm },
});
