import { CommonActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FileX from 'lucide-react-native/icons/file-x';
import Inbox from 'lucide-react-native/icons/inbox';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { Tone } from '@/constants/theme';
import { parseDeepLink } from '@/navigation/deepLinks';
import type { Task } from '@/services/taskService';
import { describeTask } from '@/utils/taskDescription';

const APPEARANCES: Record<Task['type'], { icon: LucideIcon; tone: Tone }> = {
  answerOffer: { icon: Inbox, tone: 'warning' },
  pickAnotherUnit: { icon: TimerOff, tone: 'warning' },
  answerRevision: { icon: FileDiff, tone: 'warning' },
  approveDocument: { icon: Stamp, tone: 'info' },
  reviseDocument: { icon: FileX, tone: 'error' },
  writeReports: { icon: ClipboardPen, tone: 'info' },
  correctReports: { icon: Undo2, tone: 'error' },
  confirmReports: { icon: ClipboardCheck, tone: 'info' },
  reviewWorkPhoto: { icon: EyeOff, tone: 'warning' },
  fileGuarantee: { icon: ShieldCheck, tone: 'success' },
  reviewQualDoc: { icon: EyeOff, tone: 'error' },
  renewQualDoc: { icon: CalendarClock, tone: 'warning' },
};

export function TaskRow({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, subtitle, url } = describeTask(task, t);

  function openTask(): void {
    const route = parseDeepLink(url);
    if (route) navigation.dispatch(CommonActions.navigate(route.name, route.params));
  }

  return (
    <ListRow title={title} subtitle={subtitle} leading={<IconTile {...APPEARANCES[task.type]} />} onPress={openTask} />
  );
}
