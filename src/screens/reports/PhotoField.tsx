import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { usePhotoSource } from '@/components/photo/usePhotoSource';
import { colors, radii, spacing } from '@/constants/theme';
import { WorkPhoto, type PhotoSource } from './WorkPhoto';

interface PhotoFieldProps {
  photo: PhotoSource | null;
  onChange: (photo: PhotoSource | null) => void;
}

export function PhotoField({ photo, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { takePhoto, choosePhoto, overlays } = usePhotoSource({
    title: t('reports.photo'),
    hint: t('reports.photoHint'),
    accept: 'image',
    onPick: (file) => onChange({ file }),
  });
  const buttonProps = { variant: 'translucent', size: 'small', style: styles.button } as const;

  return (
    <View style={styles.frame}>
      {photo ? (
        <View>
          <WorkPhoto source={photo} resizeMode="cover" />
          <View style={styles.removeButton}>
            <IconButton
              variant="floating"
              icon={Trash2}
              label={t('reports.removePhoto')}
              onPress={() => onChange(null)}
            />
          </View>
        </View>
      ) : (
        <AppPressable onPress={() => takePhoto()} style={styles.placeholder}>
          <IconTile icon={Camera} />
          <AppText variant="note" color="textSecondary" align="center">
            {t('reports.photoHint')}
          </AppText>
        </AppPressable>
      )}
      <View style={styles.strip}>
        <AppText variant="label" color="onInverse" style={styles.label}>
          {t('reports.photo')}
        </AppText>
        <ActionButton
          {...buttonProps}
          icon={Camera}
          label={t(photo ? 'reports.retakePhoto' : 'reports.takePhoto')}
          onPress={takePhoto}
        />
        <ActionButton {...buttonProps} icon={ImageIcon} label={t('reports.library')} onPress={choosePhoto} />
      </View>
      {overlays}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
  placeholder: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl, backgroundColor: colors.fill },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: 2,
    backgroundColor: colors.inverse,
  },
  label: { flex: 1 },
  button: { backgroundColor: colors.transparent, paddingHorizontal: spacing.md },
});
