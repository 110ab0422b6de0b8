import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROLE_ICONS } from '@/components/account/roleIcons';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { FieldMessage } from '@/components/form/FieldMessage';
import { SelectionMark } from '@/components/form/SelectionMark';
import { useChoices } from '@/components/form/useChoices';
import type { FieldProps } from '@/components/form/useField';
import { colors, radii, spacing } from '@/constants/theme';

const ROLE_CARDS = [
  { role: 'requester', tone: 'aerial' },
  { role: 'supplier', tone: 'excavator' },
] as const;

export function RoleCards<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { viewRef, label, errorMessage, isSelected, selectValue } = useChoices({ ...props, multiple: true });
  return (
    <View ref={viewRef} role="group" aria-label={label}>
      <View style={styles.cards}>
        {ROLE_CARDS.map(({ role, tone }) => (
          <AppPressable
            key={role}
            role="checkbox"
            aria-checked={isSelected(role)}
            onPress={() => selectValue(role)}
            style={[styles.card, isSelected(role) && styles.selectedCard]}
          >
            <IconTile icon={ROLE_ICONS[role]} tone={tone} />
            <View style={styles.texts}>
              <AppText variant="strong">{t(`common.roles.${role}`)}</AppText>
              <AppText variant="note" color="textSecondary">
                {t(`account.roleDescriptions.${role}`)}
              </AppText>
            </View>
            <SelectionMark shape="checkbox" checked={isSelected(role)} />
          </AppPressable>
        ))}
      </View>
      <FieldMessage errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selectedCard: { borderColor: colors.text, backgroundColor: colors.surface },
  texts: { flex: 1 },
});
