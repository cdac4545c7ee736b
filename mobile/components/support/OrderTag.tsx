import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/Chip';
import { useOrderCode } from '@/hooks/support/useOrderCode';

export function OrderTag({ code }: { code: string | undefined }) {
  const { t } = useTranslation('support');
  return (
    <StatusChip tone="moving" icon="receipt" label={code ? t('chat.order', { code }) : t('chat.anOrder')} />
  );
}

/** For a draft or a queued message, which knows only the order's id. */
export function LinkedOrderTag({ orderId }: { orderId: string }) {
  return <OrderTag code={useOrderCode(orderId)} />;
}
