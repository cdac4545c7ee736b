import type { Page } from '@partner/domain/contract/fields';
import type { Order } from '@partner/domain/contract/orders';
import type { Day } from '@partner/domain/rules/time';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { usePages } from './usePages';

/** History is saved on the phone, where the customer of an order under way must not outlive it. */
const withoutCustomer = ({
  customerName,
  customerPhone,
  dropAddress,
  dropLat,
  dropLng,
  polyline,
  note,
  ...rest
}: Order) => rest;

export type PastOrder = ReturnType<typeof withoutCustomer>;

export const useOrderHistory = (day: Day | undefined) =>
  usePages('/orders', { day }, (page: Page<Order>): Page<PastOrder> => ({
    ...page,
    items: page.items.map(withoutCustomer),
  }));

export function usePastOrder(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['/orders', id],
    queryFn: async () => withoutCustomer(await api.get<Order>(`/orders/${encodeURIComponent(id)}`)),
  });
}
