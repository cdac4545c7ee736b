import type { Network } from '@/services/device';

/** By XMLHttpRequest, because `fetch` reports no progress. */
export const upload: Network['upload'] = async (
  { method, url, headers, signal },
  { fields, file, onProgress },
) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(file.field, await (await fetch(file.uri, { signal })).blob(), 'photo.jpg');

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload did not finish.'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
};
