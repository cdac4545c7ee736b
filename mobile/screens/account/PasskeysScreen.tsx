import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { usePasskeys } from '@/hooks/usePasskeys';
import { colors } from '@/theme';

export function PasskeysScreen() {
  const { t } = useTranslation(['account', 'common']);
  const format = useFormat();
  const { list, add, remove } = usePasskeys();
  const [removing, setRemoving] = useState<string | null>(null);
  const close = () => setRemoving(null);

  return (
    <Screen
      flush
      header={<Header title={t('passkeys.title')} />}
      action={
        <Button icon="finger-print" label={t('passkeys.add')} onPress={add.mutate} busy={add.isPending} />
      }
    >
      <QueryView
        flush
        query={list}
        isEmpty={(passkeys) => passkeys.length === 0}
        empty={<EmptyState icon="finger-print" title={t('passkeys.none')} text={t('passkeys.about')} />}
      >
        {(passkeys) =>
          passkeys.map(({ id, deviceName, createdAt, lastUsedAt }) => (
            <ListRow
              key={id}
              icon="key-outline"
              title={deviceName ?? t('passkeys.unnamed')}
              subtitle={
                lastUsedAt
                  ? t('passkeys.used', { time: format.moment(lastUsedAt) })
                  : t('passkeys.added', { time: format.moment(createdAt) })
              }
              right={
                <IconButton
                  icon="trash-outline"
                  color={colors.danger}
                  label={t('passkeys.remove')}
                  onPress={() => setRemoving(id)}
                />
              }
            />
          ))
        }
      </QueryView>
      {removing && (
        <ConfirmDialog
          icon="trash"
          tone="bad"
          title={t('passkeys.removeTitle')}
          text={t('passkeys.removeText')}
          onClose={close}
          confirm={{
            kind: 'danger',
            label: t('passkeys.remove'),
            busy: remove.isPending,
            onPress: () => remove.mutate(removing, { onSettled: close }),
          }}
        />
      )}
    </Screen>
  );
}
