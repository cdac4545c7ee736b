import type { ErrorAnswer } from '@partner/domain/contract/fields';
import type { Socket } from 'socket.io';
import type { PartnerCaller, StaffCaller } from '../common/access.ts';
import { toRefusal } from '../common/refusal.filter.ts';
import { Refusal } from '../common/refusal.ts';

/** Runs a partner's socket event, and acknowledges it with the answer or error that the HTTP route would give. */
export async function answerPartner<T>(
  socket: Socket,
  handle: (caller: PartnerCaller) => Promise<T>,
): Promise<T | ErrorAnswer> {
  try {
    const { caller } = socket.data as { caller: PartnerCaller | StaffCaller };
    if (caller.kind !== 'partner') throw new Refusal('forbidden');
    return await handle(caller);
  } catch (error) {
    return toRefusal(error).answer;
  }
}
