import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { IconText } from '@/components/common/IconText';
import { ListRow } from '@/components/common/ListRow';
import { NoticeRow } from '@/components/common/NoticeRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { VerificationBadge } from '@/components/equipment/VerificationBadge';
import { OPERATOR_DOC_TYPES } from '@/constants/qualDocs';
import { spacing } from '@/constants/theme';
import type { ListedEquipmentDetail } from '@/services/catalogService';

export function OperatorSummary({ kind, operators }: Pick<ListedEquipmentDetail, 'kind' | 'operators'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('home.detail.operator')} />
      {operators.length === 0 ? (
        <NoticeRow
          tone="warning"
          icon={TriangleAlert}
          text={t('home.detail.noOperator')}
          detail={t('home.detail.noOperatorDetail')}
        />
      ) : (
        <View>
          {operators.map(({ surname }, index) => (
            <ListRow
              key={index}
              leading={<Avatar name={surname} />}
              title={t('home.detail.operatorName', { surname })}
              subtitle={t(`common.licenses.${kind}`)}
              trailing={<VerificationBadge verification="verified" />}
            />
          ))}
          <View style={styles.checks}>
            {OPERATOR_DOC_TYPES.map((docType) => (
              <IconText
                key={docType}
                icon={Check}
                iconColor="success"
                variant="label"
                color="textSecondary"
                text={t(`common.qualDocTypes.${docType}`)}
                style={styles.check}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, paddingVertical: spacing.xs },
  check: { gap: spacing.xs },
});
