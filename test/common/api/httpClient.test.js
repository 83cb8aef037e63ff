import { sendAnonymousRequest } from '../../../src/api/client/httpClient';
import { mockResponse } from '../../support/mockApi';

it("uses a request's own timeout", async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');
  mockResponse('GET /health', { status: 'ok' });

  await sendAnonymousRequest({ url: '/health', timeoutMs: 60_000 });

  expect(timeoutSpy).toHaveBeenCalledWith(60_000);
});
