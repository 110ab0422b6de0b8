import type { TFunction } from 'i18next';
import { getLanguage } from '@/i18n/i18n';
import { DEEP_LINK_PREFIX } from '@/navigation/deepLinks';
import type { Task } from '@/services/taskService';
import { formatDate, formatTime } from './dates';
import { formatEquipment, formatPlateNo } from './fleet';

interface TaskDescription {
  title: string;
  subtitle: string;
  /** The deep link to the screen that resolves the task. */
  url: string;
}

type JobTask = Extract<Task, { siteName: string }>;
type QualDocTask = Exclude<Task, JobTask>;

function formatDaysLeft(daysLeft: number, t: TFunction): string {
  if (daysLeft < 0) return t('tasks.expired');
  return daysLeft === 0 ? t('tasks.dueToday') : t('tasks.daysLeft', { count: daysLeft });
}

function formatReportDates([firstDate = '', ...laterDates]: string[], t: TFunction): string {
  const date = formatDate(firstDate, getLanguage());
  return laterDates.length === 0 ? date : t('tasks.moreDates', { date, count: laterDates.length });
}

function getJobDetail(task: JobTask, equipment: string, t: TFunction): string {
  if (task.type === 'answerOffer') return t('tasks.answerBy', { time: formatTime(task.lapsesAt) });
  if (task.type === 'pickAnotherUnit') return t(`tasks.pickReasons.${task.reason}`);
  if (task.type === 'fileGuarantee') return formatDaysLeft(task.daysLeft, t);
  if (task.type === 'reviewWorkPhoto') return formatDate(task.date, getLanguage());
  return 'dates' in task ? `${formatReportDates(task.dates, t)} · ${equipment}` : equipment;
}

function getJobPath(task: JobTask): string {
  switch (task.type) {
    case 'answerOffer':
      return `offers/${task.offerId}`;
    case 'pickAnotherUnit':
      return `requests/${task.requestId}`;
    case 'approveDocument':
    case 'reviseDocument':
      return `documents/${task.documentId}`;
    case 'answerRevision':
      return `dispatches/${task.dispatchId}`;
    case 'fileGuarantee':
      return `dispatches/${task.dispatchId}/guarantee`;
    case 'reviewWorkPhoto':
      return `work-photos/${task.fileKey}`;
    case 'confirmReports':
      return `dispatches/${task.dispatchId}/reports`;
    case 'writeReports':
    case 'correctReports':
      return `dispatches/${task.dispatchId}/reports/${task.dates[0]}`;
  }
}

function describeJobTask(task: JobTask, t: TFunction): TaskDescription {
  const equipment = formatEquipment(task.kind, task.tonnage, t);
  const document = 'docType' in task ? t(`common.generatedDocTypes.${task.docType}`) : '';
  return {
    title: t(`tasks.titles.${task.type}`, { equipment, document }),
    subtitle: `${getJobDetail(task, equipment, t)} · ${task.siteName}`,
    url: DEEP_LINK_PREFIX + getJobPath(task),
  };
}

function describeQualDocTask(task: QualDocTask, t: TFunction): TaskDescription {
  const collection = task.subjectType === 'equipment' ? 'equipment' : 'operators';
  return {
    title: t(`tasks.titles.${task.type}`, { document: t(`common.qualDocTypes.${task.docType}`) }),
    subtitle:
      'daysLeft' in task
        ? `${formatDaysLeft(task.daysLeft, t)} · ${formatPlateNo(task.subjectName)}`
        : formatPlateNo(task.subjectName),
    url: `${DEEP_LINK_PREFIX}my/${collection}/${task.subjectId}`,
  };
}

/** The same words and destination serve Home's list and the phone's alerts. */
export function describeTask(task: Task, t: TFunction): TaskDescription {
  return 'siteName' in task ? describeJobTask(task, t) : describeQualDocTask(task, t);
}
