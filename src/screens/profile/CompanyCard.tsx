import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatBizRegNo } from '@/utils/numbers';

export function CompanyCard({ siteCount }: { siteCount: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company, roles } = useCurrentUser();
  const bizRegNoText = company.bizRegNo
    ? t('account.profile.bizRegNo', { bizRegNo: formatBizRegNo(company.bizRegNo) })
    : t('account.profile.noBizRegNo');
  return (
    <RowGroup>
      <View style={styles.company}>
        <ListRow
          leading={<IconTile icon={Building} />}
          title={company.name}
          subtitle={bizRegNoText}
          onPress={() => navigation.navigate('Company')}
        />
      </View>
      {roles.includes('requester') && (
        <ListRow
          icon={MapPinned}
          title={t('account.profile.sites')}
          value={siteCount?.toString()}
          onPress={() => navigation.navigate('Sites')}
        />
      )}
      <ListRow
        icon={ReceiptText}
        title={t('account.profile.statements')}
        onPress={() => navigation.navigate('Statements')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ company: { paddingVertical: spacing.sm } });
