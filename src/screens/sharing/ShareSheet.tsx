import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { IconText } from '@/components/common/IconText';
import { InlineError } from '@/components/common/InlineError';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { SkeletonList } from '@/components/common/SkeletonList';
import { CheckboxField } from '@/components/form/CheckboxField';
import { TextField } from '@/components/form/TextField';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { spacing } from '@/constants/theme';
import { useDispatchFiles } from '@/hooks/useSharing';
import { ChannelSelector } from './ChannelSelector';
import { GROUP_NAMES, listGroupDocIds, type GroupName } from './documentGroups';
import { useShareSubmission, type ShareFormValues } from './useShareSubmission';

interface ShareSheetProps {
  dispatchId: string;
  visible: boolean;
  onClose: () => void;
  /** A generated document that is offered, and checked, instead of all job documents. */
  document?: { id: string; title: string };
  /** The groups that start checked. */
  initialGroups?: GroupName[];
}

export function ShareSheet({
  dispatchId,
  visible,
  onClose,
  document,
  initialGroups = document ? ['job'] : ['equipment', 'operator'],
}: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useDispatchFiles(dispatchId);
  const form = useForm<ShareFormValues>({
    defaultValues: {
      equipment: initialGroups.includes('equipment'),
      operator: initialGroups.includes('operator'),
      formerOperator: initialGroups.includes('formerOperator'),
      job: initialGroups.includes('job'),
      channel: 'kakao',
      recipient: '',
    },
  });
  const { control } = form;
  const hasRecipientError = form.formState.errors.recipient !== undefined;
  const { channel = 'kakao', ...checkedGroups } = useWatch({ control });

  const groups = GROUP_NAMES.map((name) => {
    if (name === 'job' && document) return { name, label: document.title, docIds: [document.id] };
    return { name, label: t(`sharing.groups.${name}`), docIds: query.data ? listGroupDocIds(query.data, name) : [] };
  }).filter((group) => group.docIds.length > 0);
  const docIds = groups.filter(({ name }) => checkedGroups[name]).flatMap((group) => group.docIds);
  const { submit, isSubmitting, errorMessage } = useShareSubmission(form, { dispatchId, docIds, onShared: onClose });

  // The address field is in the footer, which stays above the keyboard.
  const footer = (
    <>
      {channel === 'email' && (
        <TextField
          control={control}
          name="recipient"
          label={t('sharing.sheet.recipient')}
          type="email"
          autoComplete="off"
          returnKeyType="done"
          required
        />
      )}
      {errorMessage && !hasRecipientError ? (
        <InlineError message={errorMessage} />
      ) : (
        <IconText icon={Lock} text={t(`sharing.sheet.hints.${channel}`)} color="textSecondary" style={styles.hint} />
      )}
      <ActionButton
        icon={Send}
        label={
          docIds.length > 0
            ? t(`sharing.sheet.submit.${channel}`, { count: docIds.length })
            : t('sharing.sheet.chooseDocuments')
        }
        disabled={docIds.length === 0}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <ModalSheet visible={visible} onClose={onClose} title={t('sharing.sheet.title')} footer={query.data && footer}>
      {query.data ? (
        <>
          <View>
            {groups.map((group) => (
              <CheckboxField
                key={group.name}
                control={control}
                name={group.name}
                label={group.label}
                detail={t('sharing.fileCount', { count: group.docIds.length })}
              />
            ))}
          </View>
          <ChannelSelector value={channel} onChange={(selectedChannel) => form.setValue('channel', selectedChannel)} />
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={<SkeletonList rowCount={2} />} />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ hint: { marginBottom: spacing.sm } });
