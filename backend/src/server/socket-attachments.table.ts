import { bigserial, pgTable } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../database/columns.ts';

/** Socket.IO's adapter passes events too large for NOTIFY through here, and clears them itself. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().defaultNow(),
  payload: bytes(),
});
