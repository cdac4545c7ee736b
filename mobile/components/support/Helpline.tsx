import { UNANSWERED_AFTER_MS } from '@partner/domain/rules/support';
import { SECOND } from '@partner/domain/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useCall } from '@/hooks/useCall';
import { useServerNow } from '@/hooks/useServerNow';
import { colors, space } from '@/theme';

/** Null until the office has set a helpline. */
function useHelpline() {
  const { t } = useTranslation('support');
  const number = useAppState(({ config }) => config?.helpline);
  const call = useCall();
  return number ? { label: t('chat.callHelpline'), onPress: () => call(number) } : null;
}

export function HelplineButton() {
  const helpline = useHelpline();
  return helpline && <IconButton icon="call" color={colors.action} {...helpline} />;
}

export function UnansweredNotice({ since }: { since: number }) {
  const { t } = useTranslation('support');
  const helpline = useHelpline();
  const now = useServerNow(5 * SECOND);
  if (!helpline || now - since < UNANSWERED_AFTER_MS) return null;
  return (
    <View style={styles.gutter}>
      <Notice icon="time" text={t('chat.unanswered')} action={helpline} />
    </View>
  );
}

const styles = StyleSheet.create({ gutter: { marginHorizontal: space.gutter, marginVertical: space.xs } });
