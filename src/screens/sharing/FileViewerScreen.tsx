import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { useSaveFile, useShareFile } from '@/hooks/useFiles';
import type { ScreenProps } from '@/navigation/types';
import { PdfPane } from './PdfPane';
import { ShareSheet } from './ShareSheet';

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>): ReactElement {
  const { t } = useTranslation();
  const { path, title, subtitle, qualDocs } = route.params;
  const file = { path, title: subtitle ? `${title} ${subtitle}` : title };
  const saveAction = useSaveFile();
  const shareAction = useShareFile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Screen>
      <NavigationHeader
        title={title}
        subtitle={subtitle}
        trailing={
          <>
            <IconButton
              icon={Download}
              label={t('common.download')}
              loading={saveAction.isPending}
              onPress={() => saveAction.run(file)}
            />
            <IconButton
              icon={Share2}
              label={t('common.share')}
              loading={shareAction.isPending}
              onPress={() => (qualDocs ? setIsSheetVisible(true) : shareAction.run(file))}
            />
          </>
        }
      />
      <PdfPane {...file} />
      {qualDocs && (
        <ShareSheet
          dispatchId={qualDocs.dispatchId}
          initialGroups={[qualDocs.group]}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
