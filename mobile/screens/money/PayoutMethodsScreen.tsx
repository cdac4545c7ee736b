import type { PayoutMethod } from '@partner/domain/contract/payouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { destinationDetail, destinationName, KIND_ICONS } from '@/components/money/destination';
import { MethodActions } from '@/components/money/MethodActions';
import { NoMethods } from '@/components/money/NoMethods';
import { Section } from '@/components/money/Section';
import { Button } from '@/components/ui/Button';
import { StatusChip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePayoutMethods } from '@/hooks/usePayoutMethods';
import type { ScreenProps } from '@/navigation/types';
import { space } from '@/theme';

export function PayoutMethodsScreen({ navigation }: ScreenProps<'PayoutMethods'>) {
  const { t } = useTranslation('money');
  const query = usePayoutMethods();
  const [opened, setOpened] = useState<PayoutMethod | null>(null);

  const row = (method: PayoutMethod) => (
    <ListRow
      key={method.id}
      icon={KIND_ICONS[method.kind]}
      title={destinationName(method)}
      subtitle={destinationDetail(method, t(`kind.${method.kind}`))}
      right={
        <IconButton
          icon="ellipsis-vertical"
          label={t('methods.options', { method: destinationName(method) })}
          onPress={() => setOpened(method)}
          style={styles.options}
        />
      }
    >
      {method.isDefault && (
        <StatusChip tone="good" icon="checkmark-circle" label={t('methods.default')} style={styles.chip} />
      )}
    </ListRow>
  );

  return (
    <Screen
      flush
      header={<Header title={t('methods.title')} />}
      action={
        !!query.data?.length && (
          <Button icon="add" label={t('methods.add')} onPress={() => navigation.navigate('PayoutMethod')} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView flush query={query} isEmpty={(methods) => methods.length === 0} empty={<NoMethods />}>
        {(methods) => (
          <>
            {methods.map(row)}
            <Section>
              <Text variant="small" muted>
                {t('methods.defaultHelp')}
              </Text>
            </Section>
          </>
        )}
      </QueryView>
      {opened && <MethodActions method={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { marginRight: -space.m }, chip: { marginTop: space.xs } });
