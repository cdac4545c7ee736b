import { MAX_UPLOAD_BYTES } from '@partner/domain/rules/images';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { Rider } from '../../test/actors.ts';
import { documentForm, examinePhoto, plainPhoto, sidewaysPhoto, SVG } from '../../test/photos.ts';
import { useService } from '../../test/service.ts';
import { images } from '../images/images.table.ts';

const service = useService();
const photo = await plainPhoto();

const DETAILS = {
  name: 'Sample Partner',
  dob: '1995-04-12',
  vehicleType: 'scooter',
  vehicleNumber: 'WB66AB1234',
  pincode: '732101',
};
const KINDS = ['id_proof', 'licence', 'selfie', 'bank_proof'];

let lastPhone = 9832300000;
const newcomer = () => new Rider(service.url).signIn(String(++lastPhone));
const save = (rider, changes = {}) => rider.send('PUT', '/partner', { ...DETAILS, ...changes });
const upload = (rider, kind, content = photo, ...file) =>
  rider.send('POST', '/documents', documentForm(kind, content, ...file));
const documentsOf = async (rider) => (await rider.get('/documents')).items;
const statesOf = async (rider) => (await documentsOf(rider)).map(({ state }) => state);
const statusOf = async (rider) => (await rider.get('/partner')).status;
const decide = (rider, status, more = {}) =>
  service.admin.send('POST', `/ops/partners/${rider.id}/status`, { status, ...more });
const review = (document, body) => service.admin.send('POST', `/ops/documents/${document.id}/review`, body);
const imageOf = (client, document) => client.send('GET', document.fileUrl.replace('/api', ''));

async function applicant(changes = {}, kinds = KINDS) {
  const rider = await newcomer();
  await save(rider, changes);
  for (const kind of kinds) await upload(rider, kind);
  await rider.post('/partner/submit');
  return rider;
}

async function approved(changes = {}, kinds = KINDS) {
  const rider = await applicant(changes, kinds);
  await decide(rider, 'approved');
  return rider;
}

describe('details', () => {
  it('are stored clean, however they were typed', async () => {
    const rider = await newcomer();
    for (const vehicleNumber of ['WB 66 AB 1234', 'wb66ab1234', 'wb-৬৬-AB-১২৩৪']) {
      const typed = { name: ' Sample  Partner ', dob: '১২/৪/১৯৯৫', pincode: '732 101', vehicleNumber };
      expect((await save(rider, typed)).body).toMatchObject(DETAILS);
    }
  });

  it('are refused with each cause, and what was saved stays', async () => {
    const rider = await newcomer();
    await save(rider);
    const causes = async (changes) => (await save(rider, { name: 'Another Name', ...changes })).body.causes;
    expect(await causes({ dob: '30/02/1995', pincode: '733101' })).toEqual({
      dob: 'impossible_date',
      pincode: 'outside_malda',
    });
    expect(await causes({ vehicleNumber: null })).toEqual({ vehicleNumber: 'required' });
    expect(await rider.get('/partner')).toMatchObject(DETAILS);
  });

  it('cannot set status, rating, phone or anything else', async () => {
    const rider = await newcomer();
    const before = await rider.get('/partner');
    const extra = {
      status: 'approved',
      rating: 5,
      phone: '+919832099999',
      online: true,
      id: crypto.randomUUID(),
      statusReason: 'x',
    };
    expect((await save(rider, extra)).status).toBe(200);
    expect(await rider.get('/partner')).toEqual({ ...before, ...DETAILS });
  });

  it('come of age at midnight in India', async () => {
    const now = service.clock.now();
    service.clock.set('2027-03-09T18:20:00Z');
    const rider = await newcomer();
    expect((await save(rider, { dob: '10/03/2009' })).body.causes).toEqual({ dob: 'under_18' });
    service.clock.set('2027-03-09T18:30:00Z');
    expect((await save(rider, { dob: '10/03/2009' })).status).toBe(200);
    service.clock.set(now);
  });
});

describe('a photo', () => {
  it('of 12 megapixels, taken sideways, is stored upright, readable and without metadata', async () => {
    const rider = await newcomer();
    const original = await sidewaysPhoto();
    expect(await examinePhoto(original)).toMatchObject({ upright: false, metadata: true });
    const { body, headers } = await imageOf(rider, (await upload(rider, 'id_proof', original)).body);
    expect(await examinePhoto(body)).toEqual({
      upright: true,
      readable: true,
      metadata: false,
      withinLimit: true,
    });
    expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/jpeg', 'no-store']);
  });

  it('has a thumbnail for lists on a slow link', async () => {
    const rider = await newcomer();
    const { fileUrl } = (await upload(rider, 'selfie')).body;
    const { body } = await imageOf(rider, { fileUrl: `${fileUrl}?thumbnail=true` });
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 180, height: 180 });
  });

  it('is refused with the cause when unfit, and the earlier one stays', async () => {
    const rider = await newcomer();
    const earlier = (await upload(rider, 'id_proof')).body;
    const png = await sharp(photo).png().toBuffer();
    const vast = await sharp({ create: { width: 8000, height: 7000, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
    const unfit = {
      oversized: [Buffer.concat([photo], MAX_UPLOAD_BYTES + 1), 'image_too_large'],
      'far oversized': [Buffer.concat([photo], 8 * MAX_UPLOAD_BYTES), 'image_too_large'],
      vast: [vast, 'image_too_large'],
      empty: [Buffer.alloc(0), 'image_empty'],
      'cut off': [photo.subarray(0, -400), 'image_damaged'],
      'cut off in its header': [photo.subarray(0, 40), 'image_damaged'],
      'cut-off PNG': [png.subarray(0, png.length / 2), 'image_damaged'],
      SVG: [SVG, 'image_not_a_photo'],
      'PDF named .jpg': [Buffer.from('%PDF-1.7\n%%EOF'), 'image_not_a_photo'],
      'TIFF named .jpg': [await sharp(photo).tiff().toBuffer(), 'image_not_a_photo'],
    };
    for (const [what, [content, code]] of Object.entries(unfit)) {
      expect((await upload(rider, 'id_proof', content)).body.code, what).toBe(code);
    }
    expect((await rider.send('POST', '/documents', { kind: 'id_proof' })).body.code).toBe('image_empty');
    expect((await upload(rider, 'passport')).body.causes).toEqual({ kind: 'invalid' });
    expect((await documentsOf(rider))[0]).toEqual(earlier);
    expect((await imageOf(rider, earlier)).status).toBe(200);
  });

  it('may be exactly 1 MB, or a PNG or WebP under any name, and replaces the one before', async () => {
    const rider = await newcomer();
    const fit = [
      Buffer.concat([photo], MAX_UPLOAD_BYTES),
      await sharp(photo).png().toBuffer(),
      await sharp(photo).webp().toBuffer(),
    ];
    const answers = await Promise.all(
      fit.map((content) => upload(rider, 'selfie', content, '../x.txt', 'text/plain')),
    );
    expect(answers.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await service.db.$count(images, eq(images.partnerId, rider.id))).toBe(1);
  });

  it('is not put back to undecided by a replay of its upload', async () => {
    const rider = await newcomer();
    const send = () => rider.post('/documents', documentForm('selfie', photo), { key: 'once' });
    const first = await send();
    await review(first, { state: 'approved' });
    expect(await send()).toMatchObject({ fileUrl: first.fileUrl, state: 'approved' });
  });
});

describe('joining', () => {
  it('lists four missing documents, and needs details and every required photo to submit', async () => {
    const rider = await newcomer();
    const submit = async () => (await rider.send('POST', '/partner/submit')).body;
    expect((await submit()).code).toBe('details_missing');
    await save(rider);
    expect(await documentsOf(rider)).toMatchObject(
      KINDS.map((kind) => ({ kind, state: 'missing', required: true, fileUrl: null })),
    );
    for (const kind of ['id_proof', 'selfie', 'bank_proof']) await upload(rider, kind);
    expect((await submit()).code).toBe('documents_incomplete');
    expect((await decide(rider, 'approved')).body.code).toBe('documents_incomplete');
    await save(rider, { vehicleType: 'bicycle' });
    expect((await documentsOf(rider))[1]).toMatchObject({ kind: 'licence', required: false });
    expect(await submit()).toMatchObject({ status: 'pending', vehicleNumber: null });
    expect((await rider.send('PUT', '/partner/presence', { online: true })).body.code).toBe('not_approved');
  });

  it('goes through rejection, a new photo and approval, live and audited', async () => {
    const rider = await applicant();
    const socket = await rider.connect();
    const [identity] = await documentsOf(rider);
    expect((await review(identity, { state: 'rejected', rejectReason: ' ' })).body.causes).toEqual({
      rejectReason: 'required',
    });
    await review(identity, { state: 'rejected', rejectReason: 'ছবি ঝাপসা' });
    expect(await socket.next('document:update')).toMatchObject({
      state: 'rejected',
      rejectReason: 'ছবি ঝাপসা',
    });
    expect(await socket.next('partner:update')).toMatchObject({
      status: 'rejected',
      statusReason: 'ছবি ঝাপসা',
    });
    expect((await decide(rider, 'approved')).body.code).toBe('documents_incomplete');

    expect((await upload(rider, 'id_proof')).body).toMatchObject({
      id: identity.id,
      state: 'uploaded',
      rejectReason: null,
    });
    expect(await rider.post('/partner/submit')).toMatchObject({ status: 'pending', statusReason: null });
    await decide(rider, 'approved');
    expect([await statusOf(rider), ...(await statesOf(rider))]).toEqual(Array(5).fill('approved'));
    const { items } = await service.admin.get(`/ops/audit?subjectId=${rider.id}`);
    expect(items.map(({ action }) => action)).toEqual([
      'partner.status',
      ...Array(4).fill('document.approve'),
      'document.reject',
    ]);
    socket.disconnect();
  });

  it('refuses a decision on details or a photo that changed after staff looked', async () => {
    const rider = await applicant();
    for (const change of [() => upload(rider, 'id_proof'), () => save(rider, { name: 'Someone Else' })]) {
      const { version, documents } = await service.admin.get(`/ops/partners/${rider.id}`);
      await change();
      expect((await review(documents[0], { state: 'approved', version })).body.code).toBe(
        'changed_meanwhile',
      );
      expect((await decide(rider, 'approved', { version })).body.code).toBe('changed_meanwhile');
    }
    const { version } = await service.admin.get(`/ops/partners/${rider.id}`);
    expect((await decide(rider, 'approved', { version })).body.status).toBe('approved');
  });
});

describe('an approved partner', () => {
  it('stays approved after a new PIN code, a respelt plate or submitting again', async () => {
    const rider = await approved();
    await save(rider, { pincode: '732102', vehicleNumber: 'wb 66 ab 1234' });
    expect((await rider.post('/partner/submit')).status).toBe('approved');
  });

  it.each([
    ['name', (rider) => save(rider, { name: 'Another Name' }), 'uploaded uploaded approved approved'],
    ['birth date', (rider) => save(rider, { dob: '1990-01-01' }), 'uploaded uploaded approved approved'],
    ['vehicle', (rider) => save(rider, { vehicleType: 'motorbike' }), 'approved uploaded approved approved'],
    ['selfie', (rider) => upload(rider, 'selfie'), 'approved approved uploaded approved'],
  ])('goes offline and back to review after a new %s', async (_, change, states) => {
    const rider = await (await approved()).goOnline();
    await change(rider);
    expect(await rider.get('/partner')).toMatchObject({ status: 'pending', online: false });
    expect((await statesOf(rider)).join(' ')).toBe(states);
  });

  it('is suspended with a reason, cannot lift it, and is reinstated', async () => {
    const rider = await (await approved()).goOnline();
    expect((await decide(rider, 'suspended')).body.causes).toEqual({ reason: 'required' });
    await decide(rider, 'suspended', { reason: 'Goods not returned' });
    await save(rider, { name: 'Another Name' });
    await upload(rider, 'selfie');
    expect((await rider.send('POST', '/partner/submit')).body.code).toBe('wrong_status');
    expect(await rider.get('/partner')).toMatchObject({
      status: 'suspended',
      statusReason: 'Goods not returned',
      online: false,
    });
    expect((await decide(rider, 'approved')).body).toMatchObject({ status: 'approved', statusReason: null });
  });
});

describe('the partner list', () => {
  const idsOf = async (query) =>
    (await service.admin.get(`/ops/partners?${new URLSearchParams(query)}`)).items.map(({ id }) => id);

  it('queues by the time of submitting, a page at a time, and asking again keeps the place', async () => {
    const early = await newcomer();
    const first = await applicant({ name: 'Queued One' });
    await save(early, { name: 'Queued Two' });
    for (const kind of KINDS) await upload(early, kind);
    await early.post('/partner/submit');
    await first.post('/partner/submit');
    const query = { status: 'pending', search: 'queued', limit: '1' };
    const { items, nextCursor } = await service.admin.get(`/ops/partners?${new URLSearchParams(query)}`);
    expect([items[0].id, ...(await idsOf({ ...query, cursor: nextCursor }))]).toEqual([first.id, early.id]);
  });

  it('finds a partner by name, phone or plate, however typed', async () => {
    const rider = await newcomer();
    await save(rider, { name: 'রহিম Mondal', vehicleNumber: 'WB65Z7788' });
    for (const search of [
      'রহিম',
      ' MONDAL',
      `+91 ${rider.phone}`,
      rider.phone.slice(3),
      'wb 65 z',
      '৭৭৮৮',
      'হি',
      'ম  mon',
    ]) {
      expect(await idsOf({ search }), search).toEqual([rider.id]);
    }
    expect([await idsOf({ search: '%' }), await idsOf({ search: "_' or 1=1" })]).toEqual([[], []]);
  });
});
