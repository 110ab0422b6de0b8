import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { EmptyView } from '@/components/common/EmptyView';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import type { PagedQueryState } from '@/components/common/queryState';
import { OPERATOR_DOC_TYPES } from '@/constants/qualDocs';
import { spacing } from '@/constants/theme';
import { MAX_SIDE_BY_SIDE_FONT_SCALE } from '@/hooks/useIsTextEnlarged';
import type { Subject, SubjectKey } from '@/services/fleetService';
import { QUAL_DOC_ICONS } from './qualDocIcons';
import { ReasonStrips } from './ReasonStrips';
import { SubjectNotice } from './SubjectNotice';
import { SubjectSummary } from './SubjectSummary';
import { useDocumentActions } from './useDocumentActions';

const EMPTY_STATES = {
  equipment: { illustration: 'equipment', docTypes: ['registration', 'inspection', 'insurance'] },
  operator: { illustration: 'documents', docTypes: OPERATOR_DOC_TYPES },
} as const;

interface SubjectListProps {
  subjectType: SubjectKey['subjectType'];
  query: PagedQueryState<Subject>;
  onAdd: () => void;
  onOpen: (subjectId: string) => void;
}

function EmptyFleet({ subjectType, onAdd }: Pick<SubjectListProps, 'subjectType' | 'onAdd'>): ReactElement {
  const { t } = useTranslation();
  const { illustration, docTypes } = EMPTY_STATES[subjectType];
  return (
    <EmptyView
      illustration={illustration}
      title={t(`fleet.${subjectType}.emptyTitle`)}
      message={t(`fleet.${subjectType}.emptyMessage`)}
      action={{ label: t(`fleet.${subjectType}.add`), icon: Plus, onPress: onAdd }}
    >
      <Card>
        <AppText variant="label" color="textSecondary" align="center">
          {t('fleet.uploadOnce')}
        </AppText>
        <View style={styles.documents}>
          {docTypes.map((docType) => (
            <View key={docType} style={styles.document}>
              <IconTile icon={QUAL_DOC_ICONS[docType]} />
              <AppText variant="label" align="center" maxFontSizeMultiplier={MAX_SIDE_BY_SIDE_FONT_SCALE}>
                {t(`common.qualDocTypes.${docType}`)}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </EmptyView>
  );
}

export function SubjectList({ subjectType, query, onAdd, onOpen }: SubjectListProps): ReactElement {
  const { resolveReason, uploadSheet } = useDocumentActions();
  return (
    <>
      <PagedList
        query={query}
        getKey={(subject) => subject.id}
        empty={<EmptyFleet subjectType={subjectType} onAdd={onAdd} />}
        renderItem={(subject) => (
          <Card padded={false}>
            <AppPressable onPress={() => onOpen(subject.id)}>
              <SubjectSummary subject={subject} showChevron />
            </AppPressable>
            <SubjectNotice subject={subject} />
            <ReasonStrips subject={subject} onResolve={resolveReason} />
          </Card>
        )}
      />
      {uploadSheet}
    </>
  );
}

const styles = StyleSheet.create({
  documents: { flexDirection: 'row', paddingTop: spacing.xs },
  document: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
