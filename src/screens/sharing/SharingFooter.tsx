import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { getBundlePath, useSaveFile } from '@/hooks/useFiles';
import { useDispatchFiles } from '@/hooks/useSharing';
import { GROUP_NAMES, listGroupDocIds } from './documentGroups';
import { ShareSheet } from './ShareSheet';
import { useBundleTitle } from './useBundleTitle';

export function SharingFooter({ dispatchId }: { dispatchId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: files } = useDispatchFiles(dispatchId);
  const bundleTitle = useBundleTitle(dispatchId);
  const saveAction = useSaveFile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const docIds = files ? GROUP_NAMES.flatMap((groupName) => listGroupDocIds(files, groupName)) : [];
  const disabled = docIds.length === 0;
  const downloadButton = {
    label: t('sharing.downloadAll'),
    icon: Download,
    disabled,
    loading: saveAction.isPending,
    onPress: () => saveAction.run({ path: getBundlePath(dispatchId, docIds), title: bundleTitle }),
  };
  if (files && !files.allowedActions.includes('share')) return <ActionFooter primary={downloadButton} />;

  return (
    <>
      <ActionFooter
        secondary={downloadButton}
        primary={{ label: t('common.share'), icon: Share2, disabled, onPress: () => setIsSheetVisible(true) }}
      />
      <ShareSheet dispatchId={dispatchId} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
