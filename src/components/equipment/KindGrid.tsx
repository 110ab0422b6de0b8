import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { kindImages } from '@/assets/images';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { SelectionMark } from '@/components/form/SelectionMark';
import { KIND_ROWS, type EquipmentKind } from '@/constants/equipment';
import { colors, radii, spacing, tones } from '@/constants/theme';

interface KindGridProps {
  role: 'radio' | 'checkbox';
  isSelected: (kind: EquipmentKind) => boolean;
  onPress: (kind: EquipmentKind) => void;
}

export function KindGrid({ role, isSelected, onPress }: KindGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {KIND_ROWS.map((kinds) => (
        <View key={kinds.join()} style={styles.row}>
          {kinds.map((kind) => (
            <AppPressable
              key={kind}
              role={role}
              aria-checked={isSelected(kind)}
              onPress={() => onPress(kind)}
              style={[
                styles.tile,
                isSelected(kind) && { backgroundColor: tones[kind].background, borderColor: colors.text },
              ]}
            >
              <Image aria-hidden source={kindImages[kind]} style={styles.image} />
              <AppText variant="label" align="center">
                {t(`common.kinds.${kind}`)}
              </AppText>
              {isSelected(kind) && (
                <View style={styles.mark}>
                  <SelectionMark checked shape={role} size={20} />
                </View>
              )}
            </AppPressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  image: { width: 75, height: 50 },
  mark: { position: 'absolute', top: 6, left: 6 },
});
