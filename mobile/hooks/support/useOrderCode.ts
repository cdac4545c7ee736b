import type { Order } from '@partner/domain/contract/orders';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '../useAppState';

/** The order in hand needs no signal. Only the code is cached, since an order holds a customer's details. */
export function useOrderCode(orderId: string): string | undefined {
  const { api } = useServices();
  const inHand = useAppState(({ delivery }) =>
    delivery?.order.id === orderId ? delivery.order.code : undefined,
  );
  const { data } = useQuery({
    queryKey: ['support', 'order-code', orderId],
    queryFn: async () => (await api.get<Order>(`/orders/${encodeURIComponent(orderId)}`)).code,
    enabled: !inHand,
    staleTime: Infinity,
  });
  return inHand ?? data;
}
