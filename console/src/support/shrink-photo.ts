import { REFUSALS } from '@partner/domain/refusals/catalog';
import { PHOTO_STEPS, PHOTO_TARGET_BYTES } from '@partner/domain/rules/images';

/** A screenshot or a camera's photo is often over the upload limit, so it is made smaller here, as on the phone. */
export async function shrinkPhoto(file: File): Promise<File> {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Error(REFUSALS.image_not_a_photo[1]);
  });
  for (const { longSide, quality } of PHOTO_STEPS) {
    const scale = Math.min(1, longSide / Math.max(picture.width, picture.height));
    const canvas = new OffscreenCanvas(Math.ceil(picture.width * scale), Math.ceil(picture.height * scale));
    const pen = canvas.getContext('2d');
    if (!pen) break;
    // JPEG has no transparency, and would show it black.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    if (jpeg.size <= PHOTO_TARGET_BYTES) return new File([jpeg], file.name, { type: jpeg.type });
  }
  throw new Error(REFUSALS.image_too_large[1]);
}
