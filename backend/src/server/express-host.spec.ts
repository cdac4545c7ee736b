import { expect, test } from 'vitest';
import { useService } from '../../test/service.ts';

const service = useService();

test('a request and its response keep the prototypes that they are made with', async () => {
  const kept = new Promise((resolve) =>
    service.app.getHttpServer().prependOnceListener('request', (request, response) => {
      const made = [request, response].map(Object.getPrototypeOf);
      response.on('finish', () =>
        resolve([request, response].map((part, index) => Object.getPrototypeOf(part) === made[index])),
      );
    }),
  );
  await service.nobody.get('/health');
  expect(await kept).toEqual([true, true]);
});
