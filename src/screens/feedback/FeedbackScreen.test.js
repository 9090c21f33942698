import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { FeedbackScreen } from './FeedbackScreen';

test('keeps the message when offline', async () => {
  await renderScreen(FeedbackScreen, { isOnline: false });

  fireEvent.changeText(screen.getByLabelText('Your message'), 'Add size charts');
  fireEvent.press(screen.getByText('Send'));

  expect(await screen.findByText('Offline – try again when connected')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Add size charts')).toBeOnTheScreen();
});
