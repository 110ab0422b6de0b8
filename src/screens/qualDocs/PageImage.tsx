import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { getQueryFailure } from '@/components/common/queryState';
import { Spinner } from '@/components/common/Spinner';
import { colors, spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePageImage } from '@/hooks/useQualDocs';
import type { FilePage } from '@/services/qualDocService';

/** Fills its parent, which has the page's aspect ratio. */
export function PageImage({ page, label }: { page: FilePage; label: string }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = usePageImage(page);
  const failure = getQueryFailure(query);

  if (query.data) {
    // Android would otherwise decode the file at the view's first size, which blurs it when zoomed.
    return (
      <Image accessible aria-label={label} source={{ uri: query.data.uri }} resizeMethod="scale" style={styles.image} />
    );
  }
  return (
    <View style={styles.placeholder}>
      {failure ? (
        <>
          <AppText variant="label" align="center">
            {getErrorMessage(failure)}
          </AppText>
          <ActionButton
            variant="outline"
            size="small"
            icon={RotateCw}
            label={t('common.retry')}
            onPress={() => void query.refetch()}
          />
        </>
      ) : (
        <Spinner color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.skeleton,
  },
});
