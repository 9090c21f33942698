import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCustomer } from '../../testing/builders';
import { renderScreen } from '../../testing/renderScreen';
import { StatementScreen } from './StatementScreen';

const STATEMENT_ROUTE = 'GET /customers/:id/statement';

const customer = buildCustomer({
  name: '<b>Lee & Sons</b>',
  balance: '950.00',
  oldest_debt_date: '2026-03-09',
});
const statement = {
  customer,
  start_date: '2026-03-01',
  end_date: '2026-03-31',
  opening_balance: '700.00',
  closing_balance: '950.00',
  entries: [
    {
      id: 'entry',
      kind: 'order',
      order_number: 'A-2',
      date: '2026-03-09',
      amount: '250.00',
      running_balance: '950.00',
    },
  ],
};

async function renderStatement() {
  const app = await renderScreen(StatementScreen, {
    params: { customerId: customer.id },
    customers: [customer],
    responses: { [STATEMENT_ROUTE]: statement },
  });
  await screen.findByText('Order A-2');
  return app;
}

test('starts in the month of the oldest debt', async () => {
  const { server } = await renderStatement();

  expect(server.getRequests(STATEMENT_ROUTE)[0].query.start_date).toBe('2026-03-01');
});

test('prints markup in a customer name as text', async () => {
  const { printHtml } = (await renderStatement()).deviceAdapters.printer;

  fireEvent.press(screen.getByText('Print'));

  await waitFor(() => expect(printHtml).toHaveBeenCalled());
  const { html } = printHtml.mock.calls[0][0];
  expect(html).toContain('&lt;b&gt;Lee &amp; Sons&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test('shares an A4 PDF although receipts print on a roll', async () => {
  const { sharePdf } = (await renderStatement()).deviceAdapters.sharing;

  fireEvent.press(screen.getByText('Share PDF'));

  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  expect(sharePdf.mock.calls[0][0].pageSize).toEqual({ width: 595, height: 842 });
});
