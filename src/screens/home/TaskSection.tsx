import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CountBadge } from '@/components/common/CountBadge';
import { IconTile } from '@/components/common/IconTile';
import { InlineQueryPlaceholder } from '@/components/common/InlineQueryPlaceholder';
import { ListRow } from '@/components/common/ListRow';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenTasks, useTasks } from '@/hooks/useTasks';
import type { Task } from '@/services/taskService';
import { AlertPrompt } from './AlertPrompt';
import { TaskRow } from './TaskRow';

const COLLAPSED_ROW_COUNT = 3;

function TaskRows({ tasks }: { tasks: Task[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = tasks.length - COLLAPSED_ROW_COUNT;
  if (tasks.length === 0) {
    return <ListRow title={t('tasks.empty')} leading={<IconTile icon={CircleCheck} tone="success" />} />;
  }

  return (
    <>
      {(isExpanded ? tasks : tasks.slice(0, COLLAPSED_ROW_COUNT)).map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {hiddenCount > 0 && (
        <ActionButton
          label={isExpanded ? t('tasks.showLess') : t('tasks.showMore', { count: hiddenCount })}
          icon={isExpanded ? ChevronUp : ChevronDown}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

/** Home's "To do today" card. It loads its own data, and keeps showing the last list while offline. */
export function TaskSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useTasks();
  const { data } = query;
  const tasks = useOpenTasks();

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="strong" role="heading">
          {t('tasks.title')}
        </AppText>
        {tasks && tasks.length > 0 && <CountBadge count={tasks.length} />}
        {data && (
          <AppText variant="caption" color="textSecondary" align="right" style={styles.date}>
            {formatDate(data.today, 'weekday')}
          </AppText>
        )}
      </View>
      {tasks ? (
        <TaskRows tasks={tasks} />
      ) : (
        <View style={styles.placeholder}>
          <InlineQueryPlaceholder query={query} height={44} />
        </View>
      )}
      <AlertPrompt />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  placeholder: { paddingVertical: spacing.sm },
});
