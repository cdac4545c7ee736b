import { REFUSALS, type RefusalCode } from '@partner/domain/refusals/catalog';
import { PHOTO_STEPS, PHOTO_TARGET_BYTES } from '@partner/domain/rules/images';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ApiError } from '../api/api-error';
import { photoFault } from './photo-fault';
import { readBytes } from './read-bytes';

/** The server's own codes, so that a file is refused in the same words wherever it is caught. */
function refuse(code: RefusalCode): never {
  throw new ApiError(code, REFUSALS[code][0]);
}

/** Gives the address of an upright JPEG of 1 MB or less, whatever the camera wrote (iOS writes HEIC). */
export async function compressPhoto(uri: string): Promise<string> {
  const fault = photoFault(await readBytes(uri));
  if (fault) refuse(fault);
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync().catch(() => refuse('image_not_a_photo'));
  try {
    for (const { longSide, quality } of PHOTO_STEPS) {
      if (Math.max(image.width, image.height) > longSide) {
        context.resize(image.width > image.height ? { width: longSide } : { height: longSide });
        const larger = image;
        image = await context.renderAsync();
        larger.release();
      }
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 });
      if ((await readBytes(saved.uri)).length <= PHOTO_TARGET_BYTES) return saved.uri;
    }
    return refuse('image_too_large');
  } finally {
    // A decoded 12-megapixel photo holds 48 MB, which a cheap phone cannot leave to the garbage collector.
    image.release();
    context.release();
  }
}
