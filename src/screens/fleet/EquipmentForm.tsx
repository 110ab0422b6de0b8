import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { NoticeRow } from '@/components/common/NoticeRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { CapacityField } from '@/components/form/CapacityField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormBody } from '@/components/form/FormScreen';
import { KindSelector } from '@/components/form/KindSelector';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TextField } from '@/components/form/TextField';
import { LocationPicker } from '@/components/map/LocationPicker';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useSaveEquipment } from '@/hooks/useFleet';
import type { EquipmentInput, OwnEquipment } from '@/services/fleetService';
import { formatNumber } from '@/utils/numbers';
import { useSubjectSubmission } from './useSubjectSubmission';

const LOCATION_FIELDS = { region: 'region', district: 'district', latitude: 'baseLat', longitude: 'baseLng' } as const;

type FormValues = EquipmentInput & { region: string };
type Base = Pick<OwnEquipment, 'region' | 'district' | 'baseLat' | 'baseLng'>;

interface EquipmentFormProps {
  /** Absent for a new unit. */
  equipment?: OwnEquipment;
  defaultBase: Base | undefined;
  onSaved: (equipmentId: string) => void;
}

function getDefaultValues(equipment: OwnEquipment | undefined, base: Base | undefined): FormValues {
  return {
    kind: equipment?.kind ?? 'excavator',
    capacity: equipment?.tonnage ?? '',
    model: equipment?.model ?? '',
    plateNo: equipment?.plateNo ?? '',
    dailyRate: equipment ? formatNumber(equipment.dailyRate) : '',
    region: base?.region ?? '',
    district: base?.district ?? '',
    baseLat: String(base?.baseLat ?? ''),
    baseLng: String(base?.baseLng ?? ''),
  };
}

export function EquipmentForm({ equipment, defaultBase, onSaved }: EquipmentFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: getDefaultValues(equipment, defaultBase) });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { mutateAsync: saveEquipment } = useSaveEquipment(equipment?.id);
  const isPlateLocked = equipment !== undefined && !equipment.allowedActions.includes('changePlateOrKind');

  const submission = useSubjectSubmission(form, {
    subject: equipment,
    changesIdentity: (values) => values.kind !== equipment?.kind || values.plateNo !== equipment.plateNo,
    saveSubject: saveEquipment,
    onSaved,
  });

  return (
    <FormBody footer={<SubmitFooter label={t('common.save')} submission={submission} />}>
      {isPlateLocked ? (
        <NoticeRow tone="neutral" icon={Lock} text={t('fleet.equipment.plateLocked')} />
      ) : (
        <KindSelector
          control={control}
          name="kind"
          label={t('common.kind')}
          onSelect={() => form.setValue('capacity', '')}
        />
      )}
      <FieldRow>
        <CapacityField control={control} name="capacity" label={t('common.capacity')} kind={kind} required />
        <TextField
          control={control}
          name="model"
          label={t('fleet.equipment.model')}
          maxLength={MAX_LENGTHS.createEquipment.model}
          autoCapitalize="characters"
          autoCorrect={false}
          required
        />
      </FieldRow>
      <TextField
        control={control}
        name="plateNo"
        label={t('fleet.equipment.plateNo')}
        hint={t('fleet.equipment.plateNoHint')}
        autoCorrect={false}
        readOnly={isPlateLocked}
        required
      />
      <TextField
        control={control}
        name="dailyRate"
        type="won"
        label={t('common.dailyRate')}
        hint={t('fleet.equipment.rateHint')}
        required
      />
      <SectionHeader title={t('fleet.equipment.base')} />
      <AppText variant="note" color="textSecondary">
        {t('fleet.equipment.baseHint')}
      </AppText>
      <LocationPicker control={control} names={LOCATION_FIELDS} />
    </FormBody>
  );
}
