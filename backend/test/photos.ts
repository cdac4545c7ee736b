import sharp from 'sharp';

export const plainPhoto = (background = '#7aa6c2'): Promise<Buffer> =>
  sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();

const BAR = 12;

/**
 * A 12-megapixel portrait as a phone stores it: on its side, with an orientation tag and a position.
 * Upright, its top quarter is red and its bottom quarter has bars as fine as the strokes of a card's small print.
 */
export async function sidewaysPhoto({ grain = 0 } = {}): Promise<Buffer> {
  const [width, height] = [4000, 3000];
  const pixels = Buffer.alloc(width * height * 3);
  const row = Buffer.alloc(width * 3, 255);
  for (let x = 0; x < width / 4; x++) row.set([220, 0, 0], x * 3);
  for (let x = (width * 3) / 4; x < width; x++) if (Math.floor(x / BAR) % 2) row.set([0, 0, 0], x * 3);
  pixels.fill(row);
  // A real sensor's noise is what makes a photo several megabytes.
  if (grain)
    for (let at = 0; at < pixels.length; at++) pixels[at] = Math.abs(pixels[at]! - Math.random() * grain);
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'Sample Phone' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 0/1 0/1' },
    })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** What became of `sidewaysPhoto`. */
export async function examinePhoto(jpeg: Buffer) {
  const { width, height, exif, xmp, iptc, orientation } = await sharp(jpeg).metadata();
  const column = await sharp(jpeg)
    .extract({ left: width >> 1, top: 0, width: 1, height })
    .raw()
    .toBuffer();
  const greens = column.filter((_, at) => at % 3 === 1).subarray(Math.ceil(height * 0.76));
  const darkBars = greens.filter((green, at) => green < 128 && greens[at - 1]! >= 128).length;
  return {
    upright: height > width && column[30]! > 150 && column[31]! < 80,
    readable: Math.abs(darkBars - 960 / (2 * BAR)) <= 1,
    metadata: [exif, xmp, iptc, orientation].some(Boolean) || jpeg.includes('Sample Phone'),
    withinLimit: jpeg.length <= 1_000_000,
  };
}

export const SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"><rect width="90" height="90"/></svg>',
);

export function documentForm(
  kind: string,
  content: Buffer,
  name = 'photo.jpg',
  type = 'image/jpeg',
): FormData {
  const form = new FormData();
  form.set('kind', kind);
  form.set('file', new Blob([new Uint8Array(content)], { type }), name);
  return form;
}
