import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SectionHeader } from '@/components/common/SectionHeader';
import { FormBody } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { LocationPicker } from '@/components/map/LocationPicker';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSaveSite } from '@/hooks/useSites';
import type { Site } from '@/services/siteService';
import { DeleteSiteButton } from './DeleteSiteButton';
import { getSiteFormValues } from './siteFormValues';

const GUARANTEE_TYPES: Site['guaranteeType'][] = ['perSite', 'perContract', 'directPayment', 'none', 'unknown'];

export function SiteForm({ site }: { site?: Site }): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const saveSite = useSaveSite(site?.id);
  // `values` brings in a colleague's edit when a cached site is refetched, without touching what has been typed.
  const form = useForm({ values: getSiteFormValues(site, useCurrentUser()), resetOptions: { keepDirtyValues: true } });
  const { control } = form;
  const guaranteeType = useWatch({ control, name: 'guaranteeType' });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmission(form, async (values) => {
    await saveSite.mutateAsync(values);
    showSnackbar({ message: t('sites.saved') });
    leaveScreen();
  });

  return (
    <FormBody footer={<SubmitFooter label={t('common.save')} submission={submission} />}>
      <TextField
        control={control}
        name="name"
        label={t('sites.name')}
        maxLength={MAX_LENGTHS.createSite.name}
        required
      />
      <TextField
        control={control}
        name="address"
        label={t('sites.address')}
        maxLength={MAX_LENGTHS.createSite.address}
        autoComplete="street-address"
        required
      />

      <View>
        <SectionHeader title={t('sites.location')} />
        <AppText variant="note" color="textSecondary">
          {t('sites.locationHint')}
        </AppText>
      </View>
      <LocationPicker
        control={control}
        names={{ region: 'region', district: 'district', latitude: 'lat', longitude: 'lng' }}
      />

      <SectionHeader title={t('sites.manager')} />
      <TextField
        control={control}
        name="managerName"
        label={t('sites.managerName')}
        maxLength={MAX_LENGTHS.createSite.managerName}
        autoComplete="name"
        required
      />
      <TextField control={control} name="managerPhone" label={t('sites.managerPhone')} type="phone" required />

      <SectionHeader title={t('sites.contract')} />
      <TextField
        control={control}
        name="clientName"
        label={t('sites.clientName')}
        maxLength={MAX_LENGTHS.createSite.clientName}
        optional
      />
      <SelectField
        control={control}
        name="guaranteeType"
        label={t('sites.guaranteeType')}
        hint={t('sites.guaranteeHint')}
        options={GUARANTEE_TYPES.map((value) => ({ value, label: t(`common.guaranteeTypes.${value}`) }))}
      />
      {(guaranteeType === 'perSite' || guaranteeType === 'perContract') && (
        <>
          <TextField
            control={control}
            name="guarantor"
            label={t('sites.guarantor')}
            maxLength={MAX_LENGTHS.createSite.guarantor}
            optional
          />
          <TextField
            control={control}
            name="guaranteeNo"
            label={t('sites.guaranteeNo')}
            maxLength={MAX_LENGTHS.createSite.guaranteeNo}
            autoCapitalize="characters"
            autoCorrect={false}
            optional
          />
        </>
      )}

      {site && <DeleteSiteButton site={site} onDeleted={() => leaveScreen()} />}
    </FormBody>
  );
}
