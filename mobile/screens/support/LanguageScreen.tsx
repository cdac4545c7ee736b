import { LANGUAGES } from '@partner/domain/rules/partners';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES } from '@/locales/language-names';

export function LanguageScreen() {
  const { t } = useTranslation('support');
  const { language, setLanguage } = useLanguage();
  return (
    <Screen header={<Header title={t('settings.language')} />}>
      {LANGUAGES.map((option) => (
        <ChoiceRow
          key={option}
          label={LANGUAGE_NAMES[option]}
          chosen={option === language}
          onPress={() => setLanguage(option).catch(() => showToast(t('settings.couldNotSave')))}
        />
      ))}
    </Screen>
  );
}
