import { File, UploadType } from 'expo-file-system';
import type { Network } from '@/services/device';

/** `fetch` reports no progress, and Expo's throws on React Native's `{ uri }` form parts. */
export const upload: Network['upload'] = async ({ url, headers, signal }, { fields, file, onProgress }) =>
  new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: file.field,
    mimeType: 'image/jpeg',
    parameters: fields,
    headers,
    signal,
    // A background session waits for signal by itself, and would send again behind the outbox's back.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
  });
