import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Lock from 'lucide-react-native/icons/lock';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { NoticeRow } from '@/components/common/NoticeRow';
import { QuerySection } from '@/components/common/QuerySection';
import { RowGroup } from '@/components/common/RowGroup';
import { spacing } from '@/constants/theme';
import { getBundlePath, useSaveFile } from '@/hooks/useFiles';
import { useDispatchFiles } from '@/hooks/useSharing';
import type { DispatchFiles, QualDocGroup } from '@/services/sharingService';
import { listGroupDocIds, listShareableQualDocs, QUAL_DOC_GROUPS } from './documentGroups';

const GROUP_ICONS = { equipment: Truck, operator: HardHat, formerOperator: HardHat };

interface QualDocsProps {
  dispatchId: string;
  files: DispatchFiles;
}

function GroupRow({ dispatchId, files, group }: QualDocsProps & { group: QualDocGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveAction = useSaveFile();
  const docTypes = new Set(listShareableQualDocs(files, group).map(({ docType }) => docType));
  const file = {
    path: getBundlePath(dispatchId, listGroupDocIds(files, group)),
    title: t(`sharing.groups.${group}`),
  };
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={<IconTile icon={GROUP_ICONS[group]} tone="success" />}
          title={t(`sharing.qualDocs.${group}`)}
          subtitle={[...docTypes].map((docType) => t(`common.qualDocTypes.${docType}`)).join(', ')}
          showChevron={false}
          onPress={() => navigation.navigate('FileViewer', { ...file, qualDocs: { dispatchId, group } })}
        />
      </View>
      <IconButton
        icon={Download}
        label={t('sharing.qualDocs.download', { title: file.title })}
        loading={saveAction.isPending}
        onPress={() => saveAction.run(file)}
      />
    </View>
  );
}

function QualDocs({ dispatchId, files }: QualDocsProps): ReactElement {
  const { t } = useTranslation();
  if (files.qualDocAccess !== 'open') {
    return <NoticeRow tone="neutral" icon={Lock} text={t(`sharing.qualDocs.${files.qualDocAccess}`)} />;
  }
  const groups = QUAL_DOC_GROUPS.filter((group) => listGroupDocIds(files, group).length > 0);
  const withheldNames = files.qualDocs
    .filter(({ needsReview }) => needsReview)
    .map(({ docType }) => t(`common.qualDocTypes.${docType}`));
  return (
    <>
      {groups.length > 0 && (
        <RowGroup>
          {groups.map((group) => (
            <GroupRow key={group} dispatchId={dispatchId} files={files} group={group} />
          ))}
        </RowGroup>
      )}
      {withheldNames.length > 0 && (
        <NoticeRow
          tone="warning"
          icon={EyeOff}
          text={t('sharing.qualDocs.withheld', { names: withheldNames.join(', ') })}
          detail={t('sharing.qualDocs.withheldDetail')}
        />
      )}
    </>
  );
}

export function QualDocsSection({ dispatchId }: { dispatchId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useDispatchFiles(dispatchId);
  const count = query.data?.qualDocs.length;
  return (
    <QuerySection
      title={t('sharing.qualDocs.title')}
      detail={count ? t('sharing.fileCount', { count }) : undefined}
      query={query}
    >
      {(files) => <QualDocs dispatchId={dispatchId} files={files} />}
    </QuerySection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs, marginRight: -spacing.sm },
  summary: { flex: 1 },
});
