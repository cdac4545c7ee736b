import type { PayoutMethod } from '@partner/domain/contract/payouts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SoftButton } from '@/components/ui/SoftButton';
import { usePayoutMethodActions } from '@/hooks/usePayoutMethods';
import { useWording } from '@/hooks/useWording';
import { destinationName } from './destination';

export function MethodActions({ method, onClose }: { method: PayoutMethod; onClose: () => void }) {
  const { t } = useTranslation(['money', 'common']);
  const wording = useWording();
  const { navigate } = useNavigation();
  const { save, remove } = usePayoutMethodActions();
  const [deleting, setDeleting] = useState(false);
  const name = destinationName(method);
  const { error } = deleting ? remove : save;

  const edit = () => {
    onClose();
    navigate('PayoutMethod', { methodId: method.id });
  };

  return (
    <Sheet
      title={deleting ? t('methods.deleteTitle') : name}
      text={deleting ? t('methods.deleteText', { method: name }) : undefined}
      onClose={onClose}
    >
      {error && <Notice tone="bad" text={wording.error(error)} />}
      {deleting ? (
        <>
          <Button
            kind="danger"
            label={t('methods.delete')}
            busy={remove.isPending}
            onPress={() => remove.mutate(method.id, { onSuccess: onClose })}
          />
          <Button kind="quiet" label={t('common:cancel')} onPress={onClose} />
        </>
      ) : (
        <>
          {!method.isDefault && (
            <SoftButton
              icon="checkmark-circle-outline"
              label={t('methods.makeDefault')}
              busy={save.isPending}
              onPress={() => save.mutate({ id: method.id, isDefault: true }, { onSuccess: onClose })}
            />
          )}
          <SoftButton kind="quiet" icon="create-outline" label={t('methods.edit')} onPress={edit} />
          <SoftButton
            kind="danger"
            icon="trash-outline"
            label={t('methods.delete')}
            onPress={() => setDeleting(true)}
          />
        </>
      )}
    </Sheet>
  );
}
