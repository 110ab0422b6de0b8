import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IncompleteCompanyNotice } from '@/components/account/IncompleteCompanyNotice';
import { ActionButton } from '@/components/common/ActionButton';
import { IconText } from '@/components/common/IconText';
import { InlineError } from '@/components/common/InlineError';
import { NoticeRow } from '@/components/common/NoticeRow';
import { CheckboxField } from '@/components/form/CheckboxField';
import { TextField } from '@/components/form/TextField';
import { OfferTerms } from '@/components/offers/OfferTerms';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSendOffer } from '@/hooks/useOffers';
import type { Candidate, DispatchRequest } from '@/services/requestService';
import { formatWonInput, parseWon } from '@/utils/numbers';

interface SendOfferSheetProps {
  visible: boolean;
  onClose: () => void;
  request: DispatchRequest;
  candidate: Candidate;
}

export function SendOfferSheet({ visible, onClose, request, candidate }: SendOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWon, formatTonnage } = useFormatters();
  const navigation = useNavigation();
  const { showSnackbar } = useFeedback();
  const form = useForm({
    defaultValues: { dailyRate: formatWonInput(String(request.offeredRate)), areLabelsConfirmed: false },
  });
  const { control } = form;
  const [rateText, areLabelsConfirmed] = useWatch({ control, name: ['dailyRate', 'areLabelsConfirmed'] });
  const { equipmentId, labels } = candidate;

  const { mutateAsync: sendOffer } = useSendOffer(request.id);
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, async ({ dailyRate }) => {
    await sendOffer({ equipmentId, dailyRate, confirmedLabels: labels });
    onClose();
    showSnackbar({ message: t('requests.send.sent'), variant: 'success' });
  });

  function openCompanyForm(): void {
    onClose();
    navigation.navigate('Company');
  }

  return (
    <ModalSheet
      visible={visible}
      onClose={onClose}
      title={t('requests.send.title')}
      description={`${candidate.supplierName} · ${candidate.model} · ${formatTonnage(candidate.tonnage)}`}
      footer={
        <View style={styles.group}>
          <InlineError message={errorMessage} />
          <IconText icon={PenLine} text={t('requests.send.signature')} variant="caption" color="textSecondary" />
          <ActionButton
            label={t('requests.send.submit')}
            icon={Send}
            onPress={submit}
            loading={isSubmitting}
            disabled={labels.length > 0 && !areLabelsConfirmed}
          />
        </View>
      }
    >
      <IncompleteCompanyNotice onEdit={openCompanyForm} />
      {labels.length > 0 && (
        <View style={styles.group}>
          {labels.map((label) => (
            <NoticeRow key={label} tone="warning" icon={TriangleAlert} text={t(`requests.labels.${label}`)} />
          ))}
          <CheckboxField control={control} name="areLabelsConfirmed" label={t('requests.send.confirmLabels')} />
        </View>
      )}
      <TextField
        control={control}
        name="dailyRate"
        type="won"
        label={t('requests.send.rate')}
        hint={t('requests.send.rateHint', { rate: formatWon(candidate.dailyRate) })}
        required
      />
      <View style={styles.terms}>
        <OfferTerms terms={{ ...request, dailyRate: parseWon(rateText) ?? 0 }} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  terms: { gap: spacing.xs },
});
