import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useChangeLanguage } from '@/hooks/useAccount';
import { i18n, LANGUAGES } from '@/i18n/i18n';
import { useLanguageStore, type LanguagePreference } from '@/stores/useLanguageStore';

const PREFERENCES: LanguagePreference[] = ['system', ...LANGUAGES];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const preference = useLanguageStore((state) => state.preference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: changeLanguage } = useChangeLanguage();

  function showSyncFailure(): void {
    // The `t` of this render is bound to the previous language.
    showSnackbar({ message: i18n.t('account.profile.languageNotSynced'), variant: 'offline' });
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('account.profile.language')}
        value={t(`account.profile.languages.${preference}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('account.profile.language')}
        options={PREFERENCES.map((value) => ({ value, label: t(`account.profile.languages.${value}`) }))}
        value={preference}
        onSelect={(value) => changeLanguage(value, { onError: showSyncFailure })}
      />
    </>
  );
}
