import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigateIfFocused } from '@/hooks/useNavigateIfFocused';
import { useUploadedFile } from '@/hooks/useQualDocs';
import type { ScreenProps } from '@/navigation/types';
import { FilePlaceholderScreen } from '@/screens/qualDocs/FilePlaceholderScreen';
import { MaskEditor } from '@/screens/qualDocs/maskEditor/MaskEditor';

/** Lets the supplier review a withheld work photo, or mask more of a released one. */
export function WorkPhotoScreen({ navigation, route }: ScreenProps<'WorkPhoto'>): ReactElement {
  const { t } = useTranslation();
  const navigateIfFocused = useNavigateIfFocused();
  const query = useUploadedFile(route.params.fileKey);
  const title = t('reports.photo');

  if (!query.data) return <FilePlaceholderScreen title={title} query={query} />;
  return (
    <MaskEditor
      file={query.data}
      subtitle={title}
      initialPageIndex={0}
      onClose={() => navigateIfFocused(navigation.goBack)}
    />
  );
}
