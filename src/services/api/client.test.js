import { createFakeServer, errorResponse, timeoutResponse } from '../../testing/fakeServer';
import { createApiClient } from './client';

function createClient({ response, isOnline = true, httpAdapter }) {
  const server = createFakeServer({ 'POST /orders': response });
  const client = createApiClient({
    httpAdapter: httpAdapter ?? server.httpAdapter,
    getContext: () => ({ serverAddress: 'https://shop.test', token: 'secret', isOnline }),
    onSettled: jest.fn(),
  });
  return { client, server };
}

test('sends the bearer token', async () => {
  const { client, server } = createClient({ response: {} });

  await client.post('/orders');

  expect(server.getRequests('POST /orders')).toMatchObject([{ token: 'secret' }]);
});

test('fails at once when offline', async () => {
  const { client, server } = createClient({ isOnline: false });

  await expect(client.post('/orders')).rejects.toMatchObject({ code: 'offline' });
  expect(server.getRequests('POST /orders')).toEqual([]);
});

test("keeps a refusal's code and details", async () => {
  const details = [{ line_id: 'line', available_qty: 2 }];
  const { client } = createClient({ response: errorResponse(409, 'insufficient_stock', details) });

  await expect(client.post('/orders')).rejects.toMatchObject({
    code: 'insufficient_stock',
    details,
    isTransient: false,
  });
});

test('reports a timeout as an unknown outcome', async () => {
  const { client } = createClient({ response: timeoutResponse() });

  await expect(client.post('/orders')).rejects.toMatchObject({
    code: 'timeout',
    isOutcomeUnknown: true,
  });
});

test("does not take a Wi-Fi sign-in page for the server's acceptance", async () => {
  const page = { status: 200, headers: { 'content-type': 'text/html' }, data: '<html></html>' };
  const { client } = createClient({ httpAdapter: async () => page });

  await expect(client.post('/orders')).rejects.toMatchObject({ code: 'network_error' });
});
