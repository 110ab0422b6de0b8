import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/form/SelectField';
import { useSites } from '@/hooks/useSites';
import type { RequestFormValues } from './requestFormValues';

/** The site of the enclosing FormProvider's form. A site that the user adds from here becomes the selected one. */
export function SiteField({ onSelect }: { onSelect: (siteId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, setValue } = useFormContext<RequestFormValues>();
  const { data: sites = [], hasNextPage, isFetching, isError, fetchNextPage } = useSites();
  const siteIdsBeforeAdding = useRef<string[]>(null);

  // The options must include the selected site, whichever page it is on.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  useEffect(() => {
    const previousIds = siteIdsBeforeAdding.current;
    const addedSite = previousIds && sites.find(({ id }) => !previousIds.includes(id));
    if (!addedSite) return;
    siteIdsBeforeAdding.current = null;
    setValue('siteId', addedSite.id, { shouldDirty: true });
    onSelect(addedSite.id);
  }, [sites, setValue, onSelect]);

  function openSiteForm(): void {
    siteIdsBeforeAdding.current = sites.map(({ id }) => id);
    navigation.navigate('SiteForm');
  }

  return (
    <SelectField
      control={control}
      name="siteId"
      label={t('requests.form.site')}
      required
      options={sites.map((site) => ({ value: site.id, label: site.name, description: site.address }))}
      onSelect={onSelect}
      action={{ label: t('requests.form.addSite'), icon: Plus, onPress: openSiteForm }}
    />
  );
}
