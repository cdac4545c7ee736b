import { LANGUAGES } from '@partner/domain/rules/partners';
import { parseMobilePhone } from '@partner/domain/rules/phone';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FilterChip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { useLanguage } from '@/hooks/useLanguage';
import { usePasskeysAvailable, usePasskeySignIn } from '@/hooks/usePasskeys';
import { useWording } from '@/hooks/useWording';
import { LANGUAGE_NAMES } from '@/locales/language-names';
import { colors, space } from '@/theme';

interface PhoneStepProps {
  form: UseFormReturn<{ phone: string }>;
  busy: boolean;
  onPhone: (phone: string) => void;
}

export function PhoneStep({ form, busy, onPhone }: PhoneStepProps) {
  const { t } = useTranslation(['account', 'common']);
  const wording = useWording();
  const { language, setLanguage } = useLanguage();
  const demo = useAppState((state) => state.config?.demo);
  const endedBy = useAppState(({ session }) => (session.status === 'signed_out' ? session.reason : null));
  const passkeysAvailable = usePasskeysAvailable();
  const passkey = usePasskeySignIn();
  const submit = form.handleSubmit((values) => {
    const phone = parseMobilePhone(values.phone);
    if (phone.ok) onPhone(phone.value);
  });

  return (
    <Screen
      action={
        <>
          <Field
            control={form.control}
            name="phone"
            label={t('signIn.phone')}
            hint={t(demo ? 'signIn.demoHint' : 'signIn.phoneHint')}
            prefix="+91"
            rule={parseMobilePhone}
            inputMode="tel"
            autoComplete="tel-national"
            onSubmitEditing={() => submit()}
          />
          <Button label={t('common:continue')} onPress={submit} busy={busy} />
          {passkeysAvailable && (
            <SoftButton
              kind="link"
              icon="finger-print"
              label={t('passkeys.signIn')}
              onPress={passkey.mutate}
              busy={passkey.isPending}
            />
          )}
        </>
      }
    >
      <Row wrap role="radiogroup" aria-label={t('signIn.language')} style={styles.languages}>
        {LANGUAGES.map((tag) => (
          <FilterChip
            key={tag}
            label={LANGUAGE_NAMES[tag]}
            chosen={tag === language}
            onPress={() => setLanguage(tag)}
          />
        ))}
      </Row>
      {endedBy && <Notice text={wording.error({ code: endedBy })} />}
      <View style={styles.welcome}>
        <Logo />
        <Text role="heading" variant="display" color={colors.headline} centered>
          {t('common:appName')}
        </Text>
        <Text muted centered>
          {t('signIn.tagline')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languages: { justifyContent: 'flex-end' },
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.m },
});
