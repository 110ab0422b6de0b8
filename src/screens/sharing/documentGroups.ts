import type { DispatchFiles } from '@/services/sharingService';

export type QualDoc = DispatchFiles['qualDocs'][number];
export type SubjectType = QualDoc['subjectType'];
export type GroupName = SubjectType | 'job';

export const SUBJECT_TYPES: SubjectType[] = ['equipment', 'operator'];
export const GROUP_NAMES: GroupName[] = [...SUBJECT_TYPES, 'job'];

export function listShareableQualDocs({ qualDocs }: DispatchFiles, subjectType: SubjectType): QualDoc[] {
  return qualDocs.filter((qualDoc) => qualDoc.subjectType === subjectType && !qualDoc.needsReview);
}

export function listGroupDocIds(files: DispatchFiles, groupName: GroupName): string[] {
  return groupName === 'job' ? files.jobDocIds : listShareableQualDocs(files, groupName).map(({ id }) => id);
}
