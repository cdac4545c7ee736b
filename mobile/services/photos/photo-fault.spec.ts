import sharp from 'sharp';
import { expect, it } from 'vitest';
import { plainPhoto, SVG } from '../../../backend/test/photos.ts';
import { photoFault } from './photo-fault';

const jpeg = await plainPhoto();
const png = await sharp(jpeg).png().toBuffer();

/** A header segment that holds a whole small JPEG, as a camera's thumbnail does. */
const thumbnail = Buffer.of(0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9);
const withThumbnail = Buffer.concat([jpeg.subarray(0, 2), thumbnail, jpeg.subarray(2)]);

it.each([
  ['a JPEG', jpeg, null],
  ['a JPEG with a video after it', Buffer.concat([withThumbnail, Buffer.from('ftypmp42'.repeat(999))]), null],
  ['a PNG', png, null],
  ['a WebP', await sharp(jpeg).webp().toBuffer(), null],
  ['an empty file', Buffer.alloc(0), 'image_empty'],
  ['a cut-off JPEG whose thumbnail is whole', withThumbnail.subarray(0, -100), 'image_damaged'],
  ['a JPEG cut off in its header', withThumbnail.subarray(0, 11), 'image_damaged'],
  ['a cut-off PNG', png.subarray(0, -100), 'image_damaged'],
  ['an SVG', Buffer.concat([Buffer.from('\ufeff\n'), SVG]), 'image_not_a_photo'],
])('judges %s', (_, bytes, fault) => {
  expect(photoFault(bytes)).toBe(fault);
});
