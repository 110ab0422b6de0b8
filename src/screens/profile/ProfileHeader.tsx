import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROLE_ICONS } from '@/components/account/roleIcons';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { HeroHeader } from '@/components/common/HeroHeader';
import { IconButton } from '@/components/common/IconButton';
import { StatusBadge } from '@/components/common/StatusBadge';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatPhoneNumber } from '@/utils/numbers';

/** The height by which the first card overlaps the header. */
export const CARD_OVERLAP = spacing.xxxl;

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, phone, email, roles } = useCurrentUser();
  return (
    <HeroHeader>
      <View style={styles.row}>
        <Avatar name={displayName} size={72} variant="light" />
        <View style={styles.identity}>
          <View style={styles.nameRow}>
            <View style={styles.texts}>
              <AppText role="heading" variant="title" color="onBrand" numberOfLines={2}>
                {displayName}
              </AppText>
              <AppText variant="bodySmall" color="onBrandSecondary" numberOfLines={1}>
                {phone ? formatPhoneNumber(phone) : email}
              </AppText>
            </View>
            <IconButton
              icon={Pencil}
              variant="onBrand"
              label={t('account.profile.editName')}
              onPress={() => navigation.navigate('EditName')}
            />
          </View>
          <View style={styles.roles}>
            {roles.map((role) => (
              <StatusBadge key={role} tone="onBrand" icon={ROLE_ICONS[role]} label={t(`common.roles.${role}`)} />
            ))}
          </View>
        </View>
      </View>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxl,
    paddingBottom: CARD_OVERLAP + spacing.xxl,
  },
  identity: { flex: 1, gap: 6 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  roles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
