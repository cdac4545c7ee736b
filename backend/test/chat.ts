import sharp from 'sharp';

export const samplePhoto = () =>
  sharp({ create: { width: 640, height: 480, channels: 3, background: '#E64A19' } })
    .jpeg()
    .toBuffer();

/** A multipart body with one file. */
export function formWith(fields, fileField, bytes) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  form.set(fileField, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const threadOf = ({ id }) => `/ops/support/threads/${id}`;
