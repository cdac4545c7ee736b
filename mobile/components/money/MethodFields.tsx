import { compact } from '@partner/domain/rules/digits';
import { clean, refused } from '@partner/domain/rules/parsed';
import {
  MAX_PROVIDER_LENGTH,
  parseAccountNumber,
  parseHolderName,
  parseIfsc,
  parseUpiId,
  type MethodKind,
} from '@partner/domain/rules/payout-methods';
import { parseMobilePhone } from '@partner/domain/rules/phone';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';

export type MethodValues = Record<
  'upiId' | 'holderName' | 'accountNumber' | 'accountAgain' | 'ifsc' | 'walletPhone' | 'walletProvider',
  string
>;

interface MethodFieldsProps {
  kind: MethodKind;
  control: Control<MethodValues>;
  /** The masked number that an empty field keeps. */
  savedAccount: string | null | undefined;
}

const sameAccount = (text: string, { accountNumber }: MethodValues) =>
  compact(text) === compact(accountNumber) ? clean(text) : refused('accounts_differ');

const EXACT = { autoCorrect: false, autoComplete: 'off' } as const;

export function MethodFields({ kind, control, savedAccount }: MethodFieldsProps) {
  const { t } = useTranslation('money');
  const accountNumber = useWatch({ control, name: 'accountNumber' });

  if (kind === 'upi') {
    return (
      <Field
        control={control}
        name="upiId"
        label={t('methods.upiId')}
        hint={t('methods.upiHint')}
        rule={parseUpiId}
        inputMode="email"
        autoCapitalize="none"
        {...EXACT}
      />
    );
  }
  if (kind === 'wallet') {
    return (
      <>
        <Field
          control={control}
          name="walletPhone"
          label={t('methods.walletPhone')}
          prefix="+91"
          rule={parseMobilePhone}
          inputMode="tel"
        />
        <Field
          control={control}
          name="walletProvider"
          label={t('methods.walletProvider')}
          maxLength={MAX_PROVIDER_LENGTH}
          optional
        />
      </>
    );
  }
  return (
    <>
      <Field
        control={control}
        name="holderName"
        label={t('methods.holderName')}
        rule={parseHolderName}
        autoCapitalize="words"
      />
      <Field
        control={control}
        name="accountNumber"
        label={t('methods.accountNumber')}
        hint={savedAccount ? t('methods.keepAccount', { account: savedAccount }) : undefined}
        optional={!!savedAccount}
        rule={parseAccountNumber}
        inputMode="numeric"
        {...EXACT}
      />
      <Field
        control={control}
        name="accountAgain"
        label={t('methods.accountAgain')}
        optional={!accountNumber.trim()}
        rule={sameAccount}
        inputMode="numeric"
        {...EXACT}
      />
      <Field
        control={control}
        name="ifsc"
        label={t('methods.ifsc')}
        hint={t('methods.ifscHint')}
        rule={parseIfsc}
        autoCapitalize="characters"
        {...EXACT}
      />
    </>
  );
}
