import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '@/adapters/types';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { usePhotoSource } from '@/components/photo/usePhotoSource';
import { colors, radii, spacing } from '@/constants/theme';
import { PhotoImage, StoredPhoto } from './StoredPhoto';

/** A photo on this phone, or the key of one that the server already has. */
export type ReportPhoto = { file: LocalFile } | { key: string } | null;

interface PhotoFieldProps {
  photo: ReportPhoto;
  onChange: (photo: ReportPhoto) => void;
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
      {photo && (
        <View>
          {'file' in photo ? <PhotoImage uri={photo.file.uri} /> : <StoredPhoto photoKey={photo.key} />}
          <View style={styles.removeButton}>
            <IconButton
              variant="floating"
              icon={Trash2}
              label={t('reports.removePhoto')}
              onPress={() => onChange(null)}
            />
          </View>
        </View>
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
  frame: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.inverse },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  strip: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingVertical: 2 },
  label: { flex: 1 },
  button: { backgroundColor: colors.transparent, paddingHorizontal: spacing.md },
});
