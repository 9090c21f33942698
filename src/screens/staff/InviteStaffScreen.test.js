import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember } from '../../testing/builders';
import { renderScreen } from '../../testing/renderScreen';
import { InviteStaffScreen } from './InviteStaffScreen';

const responses = {
  'POST /staff/invite': ({ body }) => ({ ...body, invite_code: 'K7MQ2XW4TB' }),
};

function submitInvite() {
  fireEvent.changeText(screen.getByLabelText('Phone number or e-mail'), '+84912345678');
  fireEvent.press(screen.getByText('Invite'));
}

test('gives a new manager only the default permissions that the inviter holds', async () => {
  const member = buildMember({ role: 'manager', permissions: ['manage_staff', 'expenses'] });
  const { server } = await renderScreen(InviteStaffScreen, { member, responses });
  fireEvent.press(screen.getByText('Manager'));

  submitInvite();

  await screen.findByText('K7MQ2-XW4TB');
  expect(server.getRequests('POST /staff/invite')[0].body.permissions).toEqual(['expenses']);
});

test('requires a store', async () => {
  await renderScreen(InviteStaffScreen, { responses });
  fireEvent.press(screen.getByText('Stall A'));

  submitInvite();

  expect(await screen.findByText('Choose at least one store')).toBeOnTheScreen();
});
