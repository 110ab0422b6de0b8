import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import type { LocalFile } from '@/adapters/types';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { DocumentIcon } from '@/components/equipment/DocumentIcon';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface PageTrayProps {
  files: LocalFile[];
  /** Absent while the files cannot be changed. */
  onRemove?: (file: LocalFile) => void;
}

/** The photos and files chosen for one document, in page order. */
export function PageTray({ files, onRemove }: PageTrayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal contentContainerStyle={styles.tray}>
      {files.map((file, index) => (
        <View key={file.uri} style={styles.page}>
          {/* The name stays visible for a PDF, or for an image format that the phone cannot draw. */}
          <DocumentIcon />
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.fileName}>
            {file.name}
          </AppText>
          {file.mimeType.startsWith('image/') && <Image aria-hidden source={{ uri: file.uri }} style={styles.photo} />}
          {onRemove && (
            <AppPressable
              aria-label={t('fleet.upload.removePage', { pageNumber: index + 1 })}
              onPress={() => onRemove(file)}
              style={styles.removeButton}
            >
              <View style={styles.removeMark}>
                <X size={16} color={colors.onInverse} strokeWidth={3} />
              </View>
            </AppPressable>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { gap: spacing.sm },
  page: {
    width: 112,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.fill,
  },
  fileName: { maxWidth: '86%' },
  photo: { position: 'absolute', width: '100%', height: '100%' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeMark: { padding: 5, borderRadius: radii.full, backgroundColor: colors.inverse },
});
