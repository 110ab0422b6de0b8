import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ShareResult } from '@/adapters/share/types';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { getBundlePath, shareFile } from '@/hooks/useFiles';
import { useFormSubmission, type FormSubmission } from '@/hooks/useFormSubmission';
import { useRecordShare, useSendLink } from '@/hooks/useSharing';
import type { SelectableChannel } from './ChannelSelector';
import type { GroupName } from './documentGroups';
import { useBundleTitle } from './useBundleTitle';

export interface ShareFormValues extends Record<GroupName, boolean> {
  channel: SelectableChannel;
  recipient: string;
}

interface ShareSubmissionOptions {
  dispatchId: string;
  docIds: string[];
  onShared: () => void;
}

export function useShareSubmission(
  form: UseFormReturn<ShareFormValues>,
  { dispatchId, docIds, onShared }: ShareSubmissionOptions,
): FormSubmission {
  const { t } = useTranslation();
  const { confirm, showSnackbar } = useFeedback();
  const bundleTitle = useBundleTitle(dispatchId);
  const sendLink = useSendLink(dispatchId);
  const recordShareAction = useRecordShare(dispatchId);

  /** Returns `null` when nothing was sent. */
  async function resolveChannel(result: ShareResult): Promise<'kakao' | 'other' | null> {
    if (result.status === 'cancelled') return null;
    if (result.status === 'shared') return /kakao/i.test(result.target) ? 'kakao' : 'other';
    const wasSent = await confirm({
      title: t('sharing.sheet.confirmTitle'),
      message: t('sharing.sheet.confirmMessage'),
      confirmLabel: t('sharing.sheet.confirmSent'),
      cancelLabel: t('sharing.sheet.confirmNotSent'),
    });
    return wasSent ? 'kakao' : null;
  }

  async function shareThroughSystemSheet(): Promise<void> {
    const result = await shareFile({ path: getBundlePath(dispatchId, docIds), title: bundleTitle });
    const channel = await resolveChannel(result);
    if (!channel) return;
    recordShareAction.run({ channel, docIds });
    onShared();
  }

  async function shareByEmail(recipient: string): Promise<void> {
    const shareLog = await sendLink.mutateAsync({ docIds, recipient });
    showSnackbar({ message: t('sharing.sheet.queued'), detail: shareLog.recipient, variant: 'success' });
    form.resetField('recipient');
    onShared();
  }

  return useFormSubmission(form, ({ channel, recipient }) =>
    channel === 'email' ? shareByEmail(recipient) : shareThroughSystemSheet(),
  );
}
