import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/form/SelectField';
import { useSites } from '@/hooks/useSites';
import type { RequestFormValues } from './requestFormValues';

interface SiteFieldProps {
  control: Control<RequestFormValues>;
  onSelect: (siteId: string) => void;
}

export function SiteField({ control, onSelect }: SiteFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sites = [], hasNextPage, isFetching, isError, fetchNextPage } = useSites();

  // The options must include the selected site, whichever page it is on.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return (
    <SelectField
      control={control}
      name="siteId"
      label={t('requests.form.site')}
      required
      options={sites.map((site) => ({ value: site.id, label: site.name, description: site.address }))}
      onSelect={onSelect}
      action={{ label: t('requests.form.addSite'), icon: Plus, onPress: () => navigation.navigate('SiteForm') }}
    />
  );
}
