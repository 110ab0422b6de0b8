import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useUploadedFile } from '@/hooks/useQualDocs';
import type { ScreenProps } from '@/navigation/types';
import { MaskEditor } from '@/screens/qualDocs/maskEditor/MaskEditor';

/** Lets the supplier review a withheld work photo, or mask more of a released one. */
export function WorkPhotoScreen({ navigation, route }: ScreenProps<'WorkPhoto'>): ReactElement {
  const { t } = useTranslation();
  const query = useUploadedFile(route.params.fileKey);
  const title = t('reports.photo');

  if (query.data) {
    return <MaskEditor file={query.data} subtitle={title} initialPageIndex={0} onClose={() => navigation.goBack()} />;
  }
  return (
    <Screen>
      <NavigationHeader leading="close" title={title} />
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton={<SkeletonPage blockHeights={[60, 280, 60]} />} />
      </ScrollContent>
    </Screen>
  );
}
