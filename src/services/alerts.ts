import { z } from 'zod/v3';
import type { LocalNotification } from '@/adapters/notifications/types';
import { getAdapters } from '@/adapters/registry';
import { i18n } from '@/i18n/i18n';
import { useSessionStore } from '@/stores/useSessionStore';
import { createSerialRunner } from '@/utils/createSerialRunner';
import { parseJson } from '@/utils/parseJson';
import { describeTask } from '@/utils/taskDescription';
import type { Task, TaskList } from './taskService';

/** Tasks that another person causes. The others follow from the user's own actions, or from the date. */
const ALERTING_TYPES: Task['type'][] = [
  'answerOffer',
  'pickAnotherUnit',
  'answerRevision',
  'approveDocument',
  'reviseDocument',
  'correctReports',
  'confirmReports',
];

/** Updates run one at a time, so that the foreground and background fetch cannot both raise the same alert. */
const runSerially = createSerialRunner();

function createNotification(task: Task): LocalNotification {
  const { title, subtitle, url } = describeTask(task, i18n.t);
  return { id: task.id, title, body: subtitle, url, channelName: i18n.t('tasks.alerts.channelName') };
}

async function raiseNewAlerts(userId: string, tasks: Task[], isPermitted: boolean): Promise<void> {
  const { storage, notifications } = getAdapters();
  const storageKey = `knownTaskIds:${userId}`;
  const currentIds = tasks.map(({ id }) => id);

  // The first list on a device raises nothing: the user is looking at it.
  const knownIds = parseJson(await storage.getItem(storageKey), z.array(z.string())) ?? currentIds;

  await notifications.cancelNotifications(knownIds.filter((id) => !currentIds.includes(id)));
  for (const task of tasks) {
    if (isPermitted && !knownIds.includes(task.id)) await notifications.displayNotification(createNotification(task));
  }
  await storage.setItem(storageKey, JSON.stringify(currentIds));
}

async function scheduleReminders(reminders: TaskList['reminders']): Promise<void> {
  const { notifications } = getAdapters();
  const scheduledIds = await notifications.getScheduledIds();
  // The language is part of the id, so that changing it rewrites the scheduled text.
  const tasks = reminders.map((reminder) => ({
    ...reminder,
    type: 'renewQualDoc' as const,
    id: `${reminder.id}:${i18n.language}`,
  }));

  await notifications.cancelNotifications(scheduledIds.filter((id) => !tasks.some((task) => task.id === id)));
  for (const task of tasks) {
    const triggerAt = new Date(task.remindAt);
    if (scheduledIds.includes(task.id) || triggerAt.getTime() <= Date.now()) continue;
    await notifications.scheduleNotification(createNotification(task), triggerAt);
  }
}

async function applyTaskList(userId: string, { items, reminders }: TaskList): Promise<void> {
  const isPermitted = (await getAdapters().notifications.getPermission()) === 'granted';
  if (useSessionStore.getState().account?.id !== userId) return;
  await raiseNewAlerts(
    userId,
    items.filter(({ type }) => ALERTING_TYPES.includes(type)),
    isPermitted,
  );
  if (isPermitted) await scheduleReminders(reminders);
}

/** Raises an alert for each new task, removes those of resolved tasks, and schedules the expiry reminders. */
export function updateAlerts(userId: string, taskList: TaskList): Promise<void> {
  return runSerially(() => applyTaskList(userId, taskList));
}
