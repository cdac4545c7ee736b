import { PHOTO_STEPS, PHOTO_TARGET_BYTES } from '@partner/domain/rules/images';
import sharp from 'sharp';
import { Refusal } from '../common/refusal.ts';

const MAX_PIXELS = 50_000_000;
const THUMBNAIL_SIDE = 180;

// Left alone, sharp would also parse SVG, TIFF and more. This holds for the whole process.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No photo is processed twice, so the cache would only keep identity papers in memory.
sharp.cache(false);

export const thumbnailOf = (jpeg: Buffer): Promise<Buffer> =>
  sharp(jpeg).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer();

function refuseUnreadable(error: Error): never {
  if (error.message.includes('unsupported image format')) throw new Refusal('image_not_a_photo');
  throw new Refusal(error.message.includes('pixel limit') ? 'image_too_large' : 'image_damaged');
}

/** An upright JPEG of 1 MB or less with no metadata. Only the content counts, never the name or declared type. */
export async function cleanPhoto(upload: Buffer | undefined): Promise<Buffer> {
  if (!upload?.length) throw new Refusal('image_empty');
  for (const { longSide, quality } of PHOTO_STEPS) {
    // Some phones write harmless oddities that the default level, `warning`, would refuse.
    const jpeg = await sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
      .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer()
      .catch(refuseUnreadable);
    if (jpeg.length <= PHOTO_TARGET_BYTES) return jpeg;
  }
  throw new Refusal('image_too_large');
}
