import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePen from 'lucide-react-native/icons/file-pen';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { ReasonSheet } from '@/components/overlay/ReasonSheet';
import { useCancelDispatch, useFinishDispatchEarly } from '@/hooks/useDispatches';
import type { RevisionKind } from '@/navigation/types';
import type { Dispatch } from '@/services/dispatchService';

interface ActionRow extends ListRowProps {
  action: Dispatch['allowedActions'][number];
}

export function DispatchActions({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSnackbar } = useFeedback();
  const dispatchId = dispatch.id;
  const [openSheet, setOpenSheet] = useState<'cancel' | 'finish'>();
  const { mutateAsync: cancelDispatch } = useCancelDispatch(dispatchId);
  const { mutateAsync: finishDispatch } = useFinishDispatchEarly(dispatchId);

  function getRevisionRow(kind: RevisionKind): ListRowProps {
    return {
      title: t(`dispatches.revision.titles.${kind}`),
      onPress: () => navigation.navigate('RevisionForm', { dispatchId, kind }),
    };
  }

  function getEndingRow(ending: 'cancel' | 'finish'): ListRowProps {
    return { title: t(`dispatches.${ending}.action`), destructive: true, onPress: () => setOpenSheet(ending) };
  }

  async function endDispatch(ending: 'cancel' | 'finish', reason: string): Promise<void> {
    await (ending === 'cancel' ? cancelDispatch(reason) : finishDispatch(reason));
    showSnackbar({ message: t(`dispatches.${ending}.done`), variant: 'success' });
  }

  const allRows: ActionRow[] = [
    { action: 'revise', icon: CalendarPlus, ...getRevisionRow('extension') },
    { action: 'changeOperator', icon: UserRoundCog, ...getRevisionRow('operator') },
    { action: 'revise', icon: FilePen, ...getRevisionRow('terms') },
    {
      action: 'editWorkDetails',
      icon: ClipboardList,
      title: t('dispatches.workDetails.title'),
      onPress: () => navigation.navigate('WorkDetailsForm', { dispatchId }),
    },
    { action: 'cancel', icon: Ban, ...getEndingRow('cancel') },
    { action: 'finishEarly', icon: Flag, ...getEndingRow('finish') },
  ];
  const rows = allRows.filter(({ action }) => dispatch.allowedActions.includes(action));

  return (
    <>
      {rows.length > 0 && (
        <>
          <SectionHeader title={t('dispatches.overview.manage')} />
          <RowGroup>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </RowGroup>
        </>
      )}
      <ReasonSheet
        visible={openSheet === 'cancel'}
        onClose={() => setOpenSheet(undefined)}
        title={t('dispatches.cancel.title')}
        description={t(`dispatches.cancel.${dispatch.sides.includes('requester') ? 'requester' : 'supplier'}`)}
        confirmLabel={t('dispatches.cancel.action')}
        onSubmit={(reason) => endDispatch('cancel', reason)}
      />
      <ReasonSheet
        visible={openSheet === 'finish'}
        onClose={() => setOpenSheet(undefined)}
        title={t('dispatches.finish.title')}
        description={t('dispatches.finish.description')}
        confirmLabel={t('dispatches.finish.action')}
        required={false}
        onSubmit={(reason) => endDispatch('finish', reason)}
      />
    </>
  );
}
