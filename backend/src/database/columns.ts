import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Never defaulted to now(): every time comes from the injected Clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** The embedded database answers with a plain Uint8Array, and `pg` with a Buffer. */
export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});
