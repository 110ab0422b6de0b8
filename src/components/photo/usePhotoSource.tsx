import FolderOpen from 'lucide-react-native/icons/folder-open';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickResult } from '@/adapters/pickers/types';
import { useAdapters } from '@/adapters/registry';
import type { LocalFile } from '@/adapters/types';
import { ActionButton } from '@/components/common/ActionButton';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { CameraModal } from './CameraModal';

interface PhotoSourceOptions {
  /** The camera's heading. */
  title: string;
  /** Advice shown over the viewfinder. */
  hint: string;
  /** What the file picker offers. */
  accept: 'image' | 'imageOrPdf';
  onPick: (file: LocalFile) => void;
}

interface PhotoSource {
  takePhoto: () => void;
  choosePhoto: () => void;
  chooseFile: () => void;
  /** The camera and the permission sheet. Render it once, outside any ModalSheet. */
  overlays: ReactElement;
}

/** Gets a file from the camera, the photo library or the file picker, which is also the way past a denied permission. */
export function usePhotoSource({ title, hint, accept, onPick }: PhotoSourceOptions): PhotoSource {
  const { t } = useTranslation();
  const { camera, imagePicker, documentPicker, linking } = useAdapters();
  const { showSnackbar } = useFeedback();
  const [openOverlay, setOpenOverlay] = useState<'camera' | 'permission' | null>(null);
  const [deniedSource, setDeniedSource] = useState<'camera' | 'library'>('camera');
  const closeOverlay = (): void => setOpenOverlay(null);

  function showPermissionSheet(source: 'camera' | 'library'): void {
    setDeniedSource(source);
    setOpenOverlay('permission');
  }

  function showFailure(): void {
    closeOverlay();
    showSnackbar({ message: t('common.photo.pickFailed'), variant: 'error' });
  }

  function acceptFile(file: LocalFile): void {
    closeOverlay();
    onPick(file);
  }

  function handlePickResult(result: PickResult): void {
    if (result.status === 'picked') acceptFile(result.file);
    if (result.status === 'denied') showPermissionSheet('library');
  }

  function takePhoto(): void {
    camera
      .requestPermission()
      .then((status) => (status === 'granted' ? setOpenOverlay('camera') : showPermissionSheet('camera')), showFailure);
  }

  function choosePhoto(): void {
    imagePicker.pickImage().then(handlePickResult, showFailure);
  }

  function chooseFile(): void {
    documentPicker.pickDocument(accept).then(handlePickResult, showFailure);
  }

  const overlays = (
    <>
      {openOverlay === 'camera' && (
        <CameraModal
          title={title}
          hint={hint}
          onCapture={acceptFile}
          onChooseFile={chooseFile}
          onClose={closeOverlay}
        />
      )}
      <ModalSheet
        visible={openOverlay === 'permission'}
        onClose={closeOverlay}
        title={t(`common.photo.denied.${deniedSource}`)}
        description={t('common.photo.settingsHint')}
        footer={
          <>
            <ActionButton icon={FolderOpen} label={t('common.photo.chooseFile')} onPress={chooseFile} />
            <ActionButton
              variant="secondary"
              icon={Settings}
              label={t('common.openSettings')}
              onPress={() => void linking.openSettings()}
            />
          </>
        }
      />
    </>
  );
  return { takePhoto, choosePhoto, chooseFile, overlays };
}
