import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember, buildProduct } from '../../../testing/builders';
import { errorResponse } from '../../../testing/fakeServer';
import { renderScreen } from '../../../testing/renderScreen';
import { ProductFormScreen } from './ProductFormScreen';

const PICKED_PHOTO = { status: 'picked', files: [{ uri: 'file:///a.jpg', formPart: 'content' }] };

function fillAndSave() {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Wrap Dress');
  fireEvent.changeText(screen.getByLabelText('Retail'), '49');
  fireEvent.press(screen.getByText('Save style'));
}

test('a refused camera is explained, with a link to the settings', async () => {
  const { deviceAdapters } = await renderScreen(ProductFormScreen);
  deviceAdapters.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied', files: [] });

  fireEvent.press(screen.getByText('Take photo'));
  fireEvent.press(await screen.findByText('Open settings'));

  expect(screen.getByText(/Allow the camera/)).toBeOnTheScreen();
  expect(deviceAdapters.system.openSettings).toHaveBeenCalled();
});

test('a code that is in use is reported beside its field', async () => {
  await renderScreen(ProductFormScreen, {
    responses: { 'POST /products': errorResponse(409, 'duplicate_key', [{ field: 'code' }]) },
  });

  fillAndSave();

  expect(await screen.findByText(/Another style has this code/)).toBeOnTheScreen();
});

test('retrying a failed upload does not save the product again', async () => {
  const product = buildProduct();
  const { deviceAdapters, server, navigation } = await renderScreen(ProductFormScreen, {
    responses: {
      'POST /products': product,
      'POST /products/:id/photos': errorResponse(507, 'storage_full'),
    },
  });
  deviceAdapters.photoPicker.pickPhotos.mockResolvedValue(PICKED_PHOTO);
  fireEvent.press(screen.getByText('Add photo'));
  await screen.findByText('Cover');
  fillAndSave();
  const retryButton = await screen.findByText('Try again');

  server.respond('POST /products/:id/photos', { ...product, photo_paths: ['/photos/a.jpg'] });
  fireEvent.press(retryButton);

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(server.getRequests('POST /products')).toHaveLength(1);
});

test('a colour that holds stock is named when its removal is refused', async () => {
  const product = buildProduct();
  const detail = { field: 'colors', line_id: product.variants[2].id };
  await renderScreen(ProductFormScreen, {
    params: { productId: product.id },
    responses: {
      'GET /products/:id': product,
      'PATCH /products/:id': errorResponse(409, 'invalid_state', [detail]),
    },
  });

  fireEvent.press(await screen.findByLabelText('Remove Oat'));
  fireEvent.press(screen.getByText('Save style'));

  expect(await screen.findByText(/Oat S still has stock/)).toBeOnTheScreen();
});

test('the cost is hidden without view_cost', async () => {
  await renderScreen(ProductFormScreen, {
    member: buildMember({ role: 'clerk', permissions: ['edit_products'] }),
  });

  expect(screen.queryByLabelText('Cost')).not.toBeOnTheScreen();
});
