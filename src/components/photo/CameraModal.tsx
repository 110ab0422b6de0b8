import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ViewfinderHandle } from '@/adapters/camera/types';
import { useAdapters } from '@/adapters/registry';
import type { LocalFile } from '@/adapters/types';
import { ActionButton } from '@/components/common/ActionButton';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { colors, radii, spacing } from '@/constants/theme';

interface CameraModalProps {
  title: string;
  hint: string;
  onCapture: (photo: LocalFile) => void;
  onChooseFile: () => void;
  onClose: () => void;
}

/** The full-screen camera. Mount it only after the permission is granted. */
export function CameraModal({ title, hint, onCapture, onChooseFile, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const { Viewfinder } = useAdapters().camera;
  const { bottom } = useSafeAreaInsets();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [status, setStatus] = useState<'ready' | 'capturing' | 'captureFailed' | 'unavailable'>('ready');
  const isShutterDisabled = status === 'capturing' || status === 'unavailable';

  function capturePhoto(): void {
    setStatus('capturing');
    viewfinderRef.current?.capturePhoto().then(onCapture, () => setStatus('captureFailed'));
  }

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={styles.screen}>
        <NavigationHeader variant="dark" leading="close" title={title} onBack={onClose} />
        {status === 'unavailable' ? (
          <View style={styles.unavailable}>
            <CameraOff size={48} color={colors.onInverseSecondary} />
            <AppText role="alert" color="onInverse" align="center">
              {t('common.photo.cameraUnavailable')}
            </AppText>
            <ActionButton
              variant="light"
              icon={FolderOpen}
              label={t('common.photo.chooseFile')}
              onPress={onChooseFile}
            />
          </View>
        ) : (
          <View style={styles.viewfinder}>
            <Viewfinder
              ref={viewfinderRef}
              isTorchOn={isTorchOn}
              style={StyleSheet.absoluteFill}
              onError={() => setStatus('unavailable')}
            />
            <View style={styles.hint}>
              <AppText aria-live="polite" variant="label" color="onInverse" align="center">
                {status === 'captureFailed' ? t('common.photo.captureFailed') : hint}
              </AppText>
            </View>
          </View>
        )}
        <View style={[styles.controls, { paddingBottom: bottom + spacing.lg }]}>
          <IconButton variant="onBrand" icon={FolderOpen} label={t('common.photo.chooseFile')} onPress={onChooseFile} />
          <AppPressable
            aria-label={t('common.photo.shutter')}
            disabled={isShutterDisabled}
            onPress={capturePhoto}
            style={[styles.shutterRing, isShutterDisabled && styles.disabled]}
          >
            <View style={styles.shutter} />
          </AppPressable>
          <IconButton
            variant="onBrand"
            icon={isTorchOn ? Flashlight : FlashlightOff}
            color={isTorchOn ? 'accent' : 'onInverse'}
            label={t(isTorchOn ? 'common.photo.torchOff' : 'common.photo.torchOn')}
            disabled={status === 'unavailable'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.inverse },
  viewfinder: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  hint: { margin: spacing.gutter, padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.inverse },
  unavailable: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.xxxl },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around', paddingTop: spacing.lg },
  shutterRing: { padding: spacing.xs, borderRadius: radii.full, borderWidth: 4, borderColor: colors.onInverse },
  shutter: { width: 64, height: 64, borderRadius: radii.full, backgroundColor: colors.onInverse },
  disabled: { opacity: 0.35 },
});
