import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { Rider, type Staff } from '../actors.ts';
import { formWith } from '../chat.ts';

/** A partner approved through the API alone, as an outside program must do it. */
export async function enrol(admin: Staff, phone: string): Promise<Rider> {
  const rider = await new Rider(admin.url).signIn(phone);
  await rider.ok('PUT', '/partner', {
    name: 'Sample Partner',
    dob: '1995-04-12',
    vehicleType: 'bicycle',
    pincode: '732101',
  });
  for (const kind of ['id_proof', 'selfie', 'bank_proof']) {
    const noise = sharp(randomBytes(400 * 400 * 3), { raw: { width: 400, height: 400, channels: 3 } });
    await rider.post('/documents', formWith({ kind }, 'file', await noise.jpeg().toBuffer()));
  }
  await admin.post(`/ops/partners/${rider.id}/status`, { status: 'approved' });
  return rider;
}
