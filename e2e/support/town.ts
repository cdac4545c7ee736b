import type { StaffRole } from '@partner/domain/rules/partners';
import sharp from 'sharp';
import { PICKUP, Rider, Staff } from '../../backend/test/actors.ts';

const STAFF_PASSWORD = 'correct horse battery';

let serial = 0;

/** A mobile number that this worker has not used. */
export const unusedNumber = (): string => `98321${String(++serial).padStart(5, '0')}`;

export const samplePhoto = (width = 640, height = 480): Promise<Buffer> =>
  sharp({ create: { width, height, channels: 3, background: '#7aa6c2' } })
    .jpeg()
    .toBuffer();

/** The people of one test, who act through the public API. */
export class Town {
  private readonly riders: Rider[] = [];

  constructor(
    readonly url: string,
    readonly admin: Staff,
  ) {}

  /** Signed in and no more. The browser's own sign-in with the same phone replaces this session. */
  async newcomer(phone = unusedNumber()): Promise<Rider> {
    const rider = await new Rider(this.url).signIn(phone);
    this.riders.push(rider);
    return rider;
  }

  /** Registered, with documents submitted, and waiting for review. */
  async applicant(details: Record<string, string> = {}): Promise<Rider> {
    const rider = await this.newcomer();
    const profile = {
      name: 'Sample Partner',
      dob: '1995-04-12',
      vehicleType: 'bicycle',
      pincode: '732101',
      ...details,
    };
    await rider.ok('PUT', '/partner', profile);
    const photo = new Blob([new Uint8Array(await samplePhoto())], { type: 'image/jpeg' });
    for (const kind of [
      'id_proof',
      'selfie',
      'bank_proof',
      ...(profile.vehicleType === 'bicycle' ? [] : ['licence']),
    ]) {
      const form = new FormData();
      form.set('kind', kind);
      form.set('file', photo, `${kind}.jpg`);
      await rider.post('/documents', form);
    }
    await rider.post('/partner/submit');
    return rider;
  }

  /** Approved and offline. */
  async partner(details: Record<string, string> = {}): Promise<Rider> {
    const rider = await this.applicant(details);
    await this.admin.post(`/ops/partners/${rider.id}/status`, { status: 'approved' });
    return rider;
  }

  /** Approved, and online at `position`. */
  async rider(position = PICKUP, details: Record<string, string> = {}): Promise<Rider> {
    return (await this.partner(details)).goOnline(position);
  }

  /** A new staff account, as the credentials that `openConsole` takes. */
  async staffAccount(role: StaffRole): Promise<{ username: string; password: string }> {
    const account = { username: `${role}${++serial}`, password: STAFF_PASSWORD };
    await this.admin.post('/ops/staff', { ...account, role });
    return account;
  }

  /** Leaves no partner who could get the next test's orders, and no order or flag that its pages could show. */
  async clear(): Promise<void> {
    for (const order of (await this.admin.get('/ops/orders?status=open&limit=1000')).items) {
      await this.admin.act(order, 'cancel');
    }
    const suspension = { status: 'suspended', reason: 'End of test' };
    for (const { id } of (await this.admin.get('/ops/live')).items) {
      await this.admin.send('POST', `/ops/partners/${id}/status`, suspension);
    }
    for (const { flagId } of (await this.admin.get('/ops/attention')).items) {
      if (flagId) await this.admin.post(`/ops/attention/${flagId}/resolve`, { reason: 'End of test' });
    }
    for (const client of [this.admin, ...this.riders]) client.disconnect();
  }
}
