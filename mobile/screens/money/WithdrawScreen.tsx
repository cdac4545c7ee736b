import { formatRupees } from '@partner/domain/rules/money';
import { MIN_WITHDRAWAL } from '@partner/domain/rules/payouts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { destinationDetail, destinationName, KIND_ICONS } from '@/components/money/destination';
import { NoMethods } from '@/components/money/NoMethods';
import { BalanceCard } from '@/components/ui/BalanceCard';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { useWithdrawForm } from '@/hooks/useWithdrawForm';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from '@/navigation/types';
import { space } from '@/theme';

const minimum = formatRupees(MIN_WITHDRAWAL);

function Fields({ form }: { form: ReturnType<typeof useWithdrawForm> }) {
  const { t } = useTranslation('money');
  return (
    <>
      <View role="radiogroup" aria-label={t('withdraw.to')} style={styles.methods}>
        <Text variant="small" weight="semibold">
          {t('withdraw.to')}
        </Text>
        {form.methods.data?.map((method) => (
          <ChoiceRow
            key={method.id}
            icon={KIND_ICONS[method.kind]}
            label={destinationName(method)}
            detail={destinationDetail(method, t(`kind.${method.kind}`))}
            chosen={method === form.method}
            onPress={() => form.pickMethod(method.id)}
          />
        ))}
      </View>
      <Field
        control={form.control}
        name="amount"
        label={t('withdraw.amount')}
        prefix="₹"
        hint={t('withdraw.range', { minimum, maximum: formatRupees(form.balance) })}
        rule={form.rule}
        inputMode="decimal"
        autoComplete="off"
      />
      <SoftButton label={t('withdraw.all')} onPress={form.takeAll} />
    </>
  );
}

export function WithdrawScreen({ navigation }: ScreenProps<'Withdraw'>) {
  const { t } = useTranslation('money');
  const wording = useWording();
  const open = ({ id }: { id: string }) => navigation.replace('PayoutDetail', { payoutId: id });
  const form = useWithdrawForm(open);
  const { summary, methods, todays, balance, amount } = form;
  const allowed = !todays && balance >= MIN_WITHDRAWAL;

  function body() {
    if (!methods.data) return <QueryView query={methods}>{() => null}</QueryView>;
    if (!form.method) return <NoMethods />;
    if (allowed) return <Fields form={form} />;
    if (!todays) return <Notice tone="moving" text={t('withdraw.tooLittle', { minimum })} />;
    const action = { label: t('withdraw.seeToday'), onPress: () => open(todays) };
    return <Notice tone="moving" text={wording.error({ code: 'withdrawn_today' })} action={action} />;
  }

  const label = amount
    ? t('withdraw.confirmAmount', { amount: formatRupees(amount) })
    : t('withdraw.confirm');
  return (
    <Screen
      header={<Header title={t('withdraw.title')} />}
      action={allowed && form.method && <Button label={label} busy={form.sending} onPress={form.submit} />}
    >
      <QueryView query={summary}>
        {() => (
          <>
            <BalanceCard label={t('balance')} amount={balance} />
            {body()}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ methods: { gap: space.s } });
