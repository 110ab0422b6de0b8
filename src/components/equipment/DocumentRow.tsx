import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { DocumentIcon } from './DocumentIcon';

export function DocumentRow(props: Omit<ListRowProps, 'icon' | 'leading'>): ReactElement {
  return <ListRow leading={<DocumentIcon />} {...props} />;
}
