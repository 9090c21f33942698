import { toCreateRequest, toFormValues, toUpdateRequest } from './customerForm';

const TODAY = '2027-01-15';

test('leaves blank fields out of a new customer, so that a clerk may send it', () => {
  const values = { ...toFormValues(undefined, TODAY), name: ' Lee ' };

  expect(toCreateRequest(values)).toEqual({ name: 'Lee', tier: 'wholesale' });
});

test('turns a cleared credit limit and opening balance into removals', () => {
  const initialValues = toFormValues({ credit_limit: '900.00', opening_balance: '50.00' }, TODAY);
  const values = { ...initialValues, credit_limit: '', opening_balance: '' };

  expect(toUpdateRequest(values, initialValues)).toEqual({
    remove_credit_limit: true,
    opening_balance: '0.00',
  });
});
