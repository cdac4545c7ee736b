import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

/** Asks before a screen with unsaved text closes. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  const stay = () => setLeaving(null);
  return (
    <Dialog
      icon="create"
      tone="waiting"
      title={t('details.discardTitle')}
      onClose={stay}
      action={
        <>
          <Button label={t('details.keepEditing')} onPress={stay} />
          <Button kind="quiet" label={t('details.discard')} onPress={() => navigation.dispatch(leaving)} />
        </>
      }
    />
  );
}
