import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fonts, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { ButtonRow, type ButtonRowProps } from './ButtonRow';
import { IconText } from './IconText';

interface ActionFooterProps extends ButtonRowProps {
  /** A figure to the left of the button, such as a total. */
  summary?: { label: string; value: string };
  hint?: { icon: LucideIcon; text: string };
  /** Rendered above the buttons. */
  children?: ReactNode;
}

export function ActionFooter({ primary, secondary, summary, hint, children }: ActionFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      {children}
      {hint && <IconText icon={hint.icon} text={hint.text} variant="label" color="textSecondary" style={styles.hint} />}
      <View style={styles.row}>
        {summary && (
          <View style={styles.summary}>
            <AppText variant="caption" color="textSecondary">
              {summary.label}
            </AppText>
            <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.summaryValue}>
              {summary.value}
            </AppText>
          </View>
        )}
        <View style={styles.buttons}>
          <ButtonRow primary={primary} secondary={secondary} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    gap: spacing.sm,
  },
  hint: { alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { minWidth: '38%', maxWidth: '52%' },
  summaryValue: { fontFamily: fonts.extraBold },
  buttons: { flex: 1 },
});
