import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/theme';

export function FormIntroduction({ heading, message }: { heading?: string; message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      {heading ? (
        <AppText role="heading" variant="title">
          {heading}
        </AppText>
      ) : null}
      {message ? (
        <AppText variant="bodySmall" color="textSecondary">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs, paddingTop: spacing.sm } });
