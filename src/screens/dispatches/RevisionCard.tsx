import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconText } from '@/components/common/IconText';
import { ListRow } from '@/components/common/ListRow';
import { NoticeRow } from '@/components/common/NoticeRow';
import { colors, iconSizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Dispatch, Revision } from '@/services/dispatchService';
import { RevisionButtons } from './RevisionButtons';
import { listTermsChanges, type TermsChange } from './termsFields';

function ChangeRow({ change }: { change: TermsChange }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('dispatches.revision.change', { ...change })}>
      <AppText variant="caption" color="textSecondary">
        {change.label}
      </AppText>
      <View style={styles.values}>
        <AppText color="textTertiary" style={[styles.value, styles.previousValue]}>
          {change.before}
        </AppText>
        <ArrowRight size={iconSizes.small} color={colors.textSecondary} />
        <AppText variant="strong" style={styles.value}>
          {change.after}
        </AppText>
      </View>
    </View>
  );
}

/** A pending revision, as before and after, with the answers that the user may give. */
export function RevisionCard({ dispatch, revision }: { dispatch: Dispatch; revision: Revision }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const changes = listTermsChanges(
    { before: dispatch.terms, after: revision.terms, fields: revision.changedFields },
    t,
    formatters,
  );
  const contract = dispatch.documents.find(({ standing }) => standing === 'proposed');
  const isWaiting = dispatch.sides.every((side) => side === revision.proposedBy);

  return (
    <Card padded={false}>
      <NoticeRow
        flush
        tone={isWaiting ? 'info' : 'warning'}
        icon={isWaiting ? Hourglass : FilePen}
        text={t(isWaiting ? 'dispatches.revision.waiting' : `dispatches.revision.proposedBy.${revision.proposedBy}`)}
        detail={t('dispatches.revision.appliesFrom', {
          date: formatters.formatDate(revision.effectiveFrom, 'weekday'),
        })}
      />
      <View style={styles.body}>
        {changes.map((change) => (
          <ChangeRow key={change.label} change={change} />
        ))}
        {revision.proposalReason ? <IconText icon={MessageSquareText} text={revision.proposalReason} /> : null}
      </View>
      <View style={styles.actions}>
        <Divider />
        {contract && (
          <ListRow
            icon={FileText}
            title={t('dispatches.revision.viewContract')}
            onPress={() => navigation.navigate('DocumentViewer', { documentId: contract.id })}
          />
        )}
        <RevisionButtons revision={revision} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, gap: spacing.md },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  value: { flexShrink: 1 },
  previousValue: { textDecorationLine: 'line-through' },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
