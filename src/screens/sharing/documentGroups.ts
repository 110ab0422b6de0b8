import type { DispatchFiles, QualDocGroup } from '@/services/sharingService';

type QualDoc = DispatchFiles['qualDocs'][number];
export type GroupName = QualDocGroup | 'job';

export const QUAL_DOC_GROUPS: QualDocGroup[] = ['equipment', 'operator', 'formerOperator'];
export const GROUP_NAMES: GroupName[] = [...QUAL_DOC_GROUPS, 'job'];

function getGroup({ subjectType, isFormerOperator }: QualDoc): QualDocGroup {
  return isFormerOperator ? 'formerOperator' : subjectType;
}

export function listShareableQualDocs({ qualDocs }: DispatchFiles, group: QualDocGroup): QualDoc[] {
  return qualDocs.filter((qualDoc) => getGroup(qualDoc) === group && !qualDoc.needsReview);
}

export function listGroupDocIds(files: DispatchFiles, groupName: GroupName): string[] {
  return groupName === 'job' ? files.jobDocIds : listShareableQualDocs(files, groupName).map(({ id }) => id);
}
