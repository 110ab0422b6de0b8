import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconText } from '@/components/common/IconText';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { spacing } from '@/constants/theme';

export interface FieldMessageProps {
  errorMessage?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ errorMessage, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(errorMessage);
  if (errorMessage) {
    return (
      <View role="alert" style={styles.message}>
        <IconText icon={OctagonX} text={errorMessage} variant="label" color="error" />
      </View>
    );
  }
  return hint ? (
    <AppText variant="caption" color="textSecondary" style={styles.message}>
      {hint}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({ message: { paddingTop: 6, paddingHorizontal: spacing.xs } });
