import type { Page } from '@partner/domain/contract/fields';
import type { Order } from '@partner/domain/contract/orders';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useFormat } from '@/hooks/useFormat';

const RECENT = 10;

interface OrderPickerProps {
  chosen: string | null;
  onChoose: (orderId: string) => void;
  onClose: () => void;
}

/** An older order is linked from its own page in Orders. */
export function OrderPicker({ chosen, onChoose, onClose }: OrderPickerProps) {
  const { t } = useTranslation(['support', 'common']);
  const { api } = useServices();
  const format = useFormat();
  const recent = useQuery({
    queryKey: ['support', 'recent-orders'],
    queryFn: () => api.get<Page<Order>>('/orders', { limit: RECENT }),
    // The order in hand carries its customer's details.
    meta: { persist: false },
  });
  return (
    <Sheet title={t('chat.linkOrder')} onClose={onClose}>
      <QueryView
        query={recent}
        isEmpty={({ items }) => items.length === 0}
        empty={<Text muted>{t('chat.noOrders')}</Text>}
      >
        {({ items }) =>
          items.map((order, index) => (
            <ChoiceRow
              key={index}
              label={t('common:trip', {
                from: format.area(order.pickupArea),
                to: format.area(order.dropArea),
              })}
              detail={`${order.code} · ${format.moment(order.createdAt)}`}
              chosen={order.id === chosen}
              onPress={() => onChoose(order.id)}
            />
          ))
        }
      </QueryView>
    </Sheet>
  );
}
