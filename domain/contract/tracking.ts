import type { Point } from '../rules/geo.ts';
import type { VehicleType } from '../rules/partners.ts';
import type { Position } from './desk.ts';
import type { IsoTime } from './fields.ts';
import type { OrderFacts } from './orders.ts';
import type { OrderStatus } from '../rules/stages.ts';

interface PublicOrder extends Pick<
  OrderFacts,
  'code' | 'category' | 'itemsCount' | 'sellerName' | 'dropArea' | 'timestamps'
> {
  status: OrderStatus;
  partner: { name: string | null; vehicleType: VehicleType | null; vehicleNumber: string | null } | null;
  serverTime: IsoTime;
}

/** `GET /track/:trackingToken`. Everything nullable is null once the order has ended. */
export interface Tracking extends PublicOrder {
  deliveryOtp: string | null;
  position: Position | null;
  route: { pickup: Point; drop: Point; polyline: Point[] | null } | null;
}

/** `GET /slip/:sellerToken` and `POST /slip/:sellerToken/return`. */
export interface Slip extends PublicOrder, Pick<OrderFacts, 'returnState'> {
  pickupCode: string | null;
}
