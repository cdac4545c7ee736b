import type { MethodBody, PayoutMethod } from '@partner/domain/contract/payouts';
import { METHOD_KINDS, type MethodKind } from '@partner/domain/rules/payout-methods';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/LeaveGuard';
import { MethodFields, type MethodValues } from '@/components/money/MethodFields';
import { Button } from '@/components/ui/Button';
import { FilterChip } from '@/components/ui/Chip';
import { showFormError } from '@/components/ui/form-errors';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { usePayoutMethodActions, usePayoutMethods } from '@/hooks/usePayoutMethods';
import { useSayFirstError } from '@/hooks/useSayFirstError';
import type { ScreenProps } from '@/navigation/types';

const valuesOf = (method?: PayoutMethod): MethodValues => ({
  upiId: method?.upiId ?? '',
  holderName: method?.holderName ?? '',
  accountNumber: '',
  accountAgain: '',
  ifsc: method?.ifsc ?? '',
  walletPhone: method?.walletPhone?.slice(-10) ?? '',
  walletProvider: method?.walletProvider ?? '',
});

const FIELDS = Object.keys(valuesOf()) as (keyof MethodValues)[];

function bodyOf(kind: MethodKind, values: MethodValues): MethodBody {
  const { upiId, holderName, accountNumber, ifsc, walletPhone, walletProvider } = values;
  const fields = {
    upi: { upiId },
    bank: { holderName, ifsc, accountNumber: accountNumber.trim() || undefined },
    wallet: { walletPhone, walletProvider },
  };
  return { kind, ...fields[kind] };
}

function MethodForm({ method }: { method?: PayoutMethod }) {
  const { t } = useTranslation(['money', 'common']);
  const navigation = useNavigation();
  const { save } = usePayoutMethodActions();
  const [kind, setKind] = useState(method?.kind ?? 'upi');
  const form = useForm({ defaultValues: valuesOf(method) });
  const { isDirty } = useFormState({ control: form.control });
  const sayFirstError = useSayFirstError(
    Object.fromEntries(FIELDS.map((name) => [name, t(`methods.${name}`)])),
  );

  // In an effect, so that the question about unsaved text is off by the time the screen closes.
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [navigation, save.isSuccess]);

  const send = (values: MethodValues): void =>
    save.mutate(
      { id: method?.id, ...bodyOf(kind, values) },
      {
        onSuccess: () => showToast(t('methods.saved')),
        onError: (error) => showFormError(form, error, () => send(values)),
      },
    );

  return (
    <Screen
      header={<Header title={t(method ? 'methods.editTitle' : 'methods.add')} />}
      action={
        <Button
          label={t('common:save')}
          busy={save.isPending}
          onPress={form.handleSubmit(send, sayFirstError)}
        />
      }
    >
      {!method && (
        <Row wrap role="radiogroup" aria-label={t('methods.kind')}>
          {METHOD_KINDS.map((each) => (
            <FilterChip
              key={each}
              label={t(`kind.${each}`)}
              chosen={each === kind}
              onPress={() => setKind(each)}
            />
          ))}
        </Row>
      )}
      <MethodFields
        key={kind}
        kind={kind}
        control={form.control}
        savedAccount={method?.accountNumberMasked}
      />
      <Text variant="small" muted>
        {t('methods.review')}
      </Text>
      <LeaveGuard unsaved={isDirty && !save.isSuccess} />
    </Screen>
  );
}

export function PayoutMethodScreen({ route }: ScreenProps<'PayoutMethod'>) {
  const { t } = useTranslation('money');
  const query = usePayoutMethods();
  const methodId = route.params?.methodId;
  if (!methodId || query.data) return <MethodForm method={query.data?.find(({ id }) => id === methodId)} />;
  return (
    <Screen header={<Header title={t('methods.editTitle')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
