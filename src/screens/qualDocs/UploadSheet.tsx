import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/adapters/registry';
import type { LocalFile } from '@/adapters/types';
import { ActionButton } from '@/components/common/ActionButton';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { IconText } from '@/components/common/IconText';
import { InlineError } from '@/components/common/InlineError';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { usePhotoSource } from '@/components/photo/usePhotoSource';
import { colors, radii, spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useQualDocUpload } from '@/hooks/useQualDocs';
import { isTransientError } from '@/services/apiError';
import type { QualDocType, UploadResult } from '@/services/qualDocService';
import { PageTray } from './PageTray';
import { UploadProgress } from './UploadProgress';

interface UploadSheetProps {
  visible: boolean;
  docType: QualDocType;
  onClose: () => void;
  /** Called after `onClose`. The upload is not yet saved as a document. */
  onUploaded: (result: UploadResult) => void;
}

export function UploadSheet({ visible, docType, onClose, onUploaded }: UploadSheetProps): ReactElement {
  const { t } = useTranslation();
  const { fileSystem } = useAdapters();
  const { confirm } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [files, setFiles] = useState<LocalFile[]>([]);
  const upload = useQualDocUpload(docType);
  const photoSource = usePhotoSource({
    title: t(`common.qualDocTypes.${docType}`),
    hint: t('fleet.upload.cameraHint'),
    accept: 'imageOrPdf',
    onPick: (file) => setFiles((currentFiles) => [...currentFiles, file]),
  });
  const sources = [
    { label: t('fleet.upload.camera'), icon: Camera, onPress: photoSource.takePhoto },
    { label: t('fleet.upload.library'), icon: Images, onPress: photoSource.choosePhoto },
    { label: t('fleet.upload.file'), icon: FolderOpen, onPress: photoSource.chooseFile },
  ];

  /** The app's own copies are unmasked, so they do not stay in its cache. */
  function discardFiles(discardedFiles: LocalFile[]): void {
    upload.cancel();
    setFiles(files.filter((file) => !discardedFiles.includes(file)));
    void Promise.allSettled(discardedFiles.map((file) => fileSystem.deleteFile(file)));
  }

  function closeSheet(): void {
    discardFiles(files);
    onClose();
  }

  function finishUpload(result: UploadResult): void {
    closeSheet();
    onUploaded(result);
  }

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('fleet.upload.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
    if (isConfirmed) closeSheet();
  }

  const footer = upload.isPending ? (
    <ActionButton variant="secondary" label={t('common.cancel')} onPress={upload.cancel} />
  ) : (
    <>
      <InlineError message={upload.error ? getErrorMessage(upload.error) : undefined} />
      <ActionButton
        icon={Upload}
        label={isTransientError(upload.error) ? t('common.retry') : t('fleet.upload.submit', { count: files.length })}
        onPress={() => upload.start(files, finishUpload)}
      />
    </>
  );

  return (
    <>
      <ModalSheet
        visible={visible}
        onClose={files.length > 0 ? () => void confirmClosing() : onClose}
        title={t('fleet.upload.title', { document: t(`fleet.document.names.${docType}`) })}
        description={files.length > 0 ? undefined : t(`fleet.document.hints.${docType}`)}
        footer={files.length > 0 && footer}
      >
        {files.length > 0 && (
          <PageTray files={files} onRemove={upload.isPending ? undefined : (file) => discardFiles([file])} />
        )}
        {upload.isPending ? (
          <UploadProgress progress={upload.progress} />
        ) : (
          <>
            {files.length > 0 && <AppText variant="label">{t('fleet.upload.addPage')}</AppText>}
            <View style={styles.sources}>
              {sources.map(({ label, icon: Icon, onPress }) => (
                <AppPressable key={label} onPress={() => onPress()} style={styles.source}>
                  <Icon size={28} color={colors.text} />
                  <AppText variant="strong">{label}</AppText>
                </AppPressable>
              ))}
            </View>
          </>
        )}
        <IconText icon={Lock} variant="note" color="textSecondary" text={t('fleet.upload.privacy')} />
      </ModalSheet>
      {photoSource.overlays}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.sm },
  source: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
});
