import { z } from 'zod';
import { STAFF_ROLES, type StaffRole } from '../rules/partners.ts';
import { MAX_PASSWORD_LENGTH, parseNewPassword, parseUsername } from '../rules/staff.ts';
import { id, optionalText, pageQuery, typed, type IsoTime } from './fields.ts';

export interface StaffMember {
  id: string;
  username: string;
  role: StaffRole;
  disabled: boolean;
  createdAt: IsoTime;
}

const password = typed(parseNewPassword);
const role = z.enum(STAFF_ROLES);

export const newStaffBody = z.object({ username: typed(parseUsername), password, role });
export type NewStaff = z.output<typeof newStaffBody>;

export const staffChangesBody = z.object({ password, role, disabled: z.boolean() }).partial();
export type StaffChanges = z.output<typeof staffChangesBody>;

export const ownPasswordBody = z.object({ currentPassword: z.string().max(MAX_PASSWORD_LENGTH), password });

export const auditQuery = pageQuery.extend({ search: optionalText(100), subjectId: id.optional() });
export type AuditQuery = z.output<typeof auditQuery>;

export interface AuditEntry {
  id: number;
  username: string;
  /** The kind of record, a dot, and what was done to it. */
  action: string;
  subjectId: string | null;
  detail: Record<string, unknown>;
  createdAt: IsoTime;
}
