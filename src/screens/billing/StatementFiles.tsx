import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useSaveFile, useShareFile, type RemoteFile } from '@/hooks/useFiles';
import { useFormatters } from '@/hooks/useFormatters';
import type { Statement } from '@/services/statementService';

export function StatementFiles({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const saveAction = useSaveFile();
  const shareAction = useShareFile();
  const { siteId, supplierId, month, siteName } = statement;
  const basePath = `/statements/${siteId}/${supplierId}/${month}`;
  const title = t('billing.documentTitle');
  const subtitle = `${formatDate(month, 'month')} ${siteName}`;
  const spreadsheet: RemoteFile = { path: `${basePath}/xlsx`, title: `${title} ${subtitle}`, format: 'xlsx' };

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={FileText} tone="brand" />}
        title={t('billing.openPdf')}
        onPress={() => navigation.navigate('FileViewer', { path: `${basePath}/pdf`, title, subtitle })}
      />
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
        title={t('billing.excelFile')}
        trailing={
          <>
            <IconButton
              icon={Download}
              label={t('billing.saveExcel')}
              loading={saveAction.isPending}
              onPress={() => saveAction.run(spreadsheet)}
            />
            <IconButton
              icon={Share2}
              label={t('billing.shareExcel')}
              loading={shareAction.isPending}
              onPress={() => shareAction.run(spreadsheet)}
            />
          </>
        }
      />
    </RowGroup>
  );
}
