import { act, renderHook, waitFor } from '@testing-library/react-native';
import { noop } from 'lodash';

import { AppProviders } from '../AppProviders';
import { createTestStores } from '../testing/createTestStores';
import { errorResponse, timeoutResponse } from '../testing/fakeServer';
import { useIdempotentMutation } from './useIdempotentMutation';

const createExpense = (client, request) => client.post('/expenses', request);

/** Submits 30.00, 45.00 and so on, one for each of `responses`. */
async function submitWithResponses(responses) {
  const { stores, server, deviceAdapters } = await createTestStores();
  const { result } = renderHook(() => useIdempotentMutation(createExpense), {
    wrapper: props => <AppProviders {...props} stores={stores} deviceAdapters={deviceAdapters} />,
  });
  for (const [index, response] of responses.entries()) {
    server.respond('POST /expenses', response);
    await act(() => result.current.mutateAsync({ amount: `${30 + index * 15}.00` }).catch(noop));
    await waitFor(() => expect(result.current.isPending || result.current.isIdle).toBe(false));
  }
  return { result, bodies: server.getRequests('POST /expenses').map(({ body }) => body) };
}

test('freezes the request after a timeout', async () => {
  const { result } = await submitWithResponses([timeoutResponse()]);

  expect(result.current.isRequestFrozen).toBe(true);
});

test('repeats the same request until the server has answered it', async () => {
  const rateLimited = errorResponse(429, 'rate_limited');

  const { bodies } = await submitWithResponses([timeoutResponse(), rateLimited, {}]);

  expect(bodies).toEqual([bodies[0], bodies[0], bodies[0]]);
});

test('sends the edited request after a rejection', async () => {
  const { bodies } = await submitWithResponses([errorResponse(409, 'overpayment'), {}]);

  expect(bodies.map(body => body.amount)).toEqual(['30.00', '45.00']);
});

test('takes a new key after a success', async () => {
  const { bodies } = await submitWithResponses([{}, {}]);

  expect(bodies[1].client_uuid).not.toBe(bodies[0].client_uuid);
});
