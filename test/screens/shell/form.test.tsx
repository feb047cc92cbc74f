import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { bookingEndpoints } from '@/contract/bookings';
import { callEndpoint } from '@/src/api/client';
import { FormScroll, FormTextField, Screen, SubmitButton } from '@/src/components/common';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useZodForm } from '@/src/hooks/useZodForm';
import { BOOKING } from '@/test/mock/replies/bookings';
import { DRIVER } from '@/test/mock/users';
import { mockApi, renderScreen } from '../support';

function PlateFormScreen() {
  const endpoint = bookingEndpoints.changePlate;
  const form = useZodForm(endpoint.body, {
    defaultValues: { plate: '' },
    onSubmit: (body) => callEndpoint(endpoint, { params: { id: BOOKING.id }, body }),
  });
  useDiscardGuard(form.formState.isDirty);
  return (
    <Screen title="Subject" footer={<SubmitButton form={form} label="Save" />}>
      <FormScroll>
        <FormTextField control={form.control} name="plate" label="Plate" />
      </FormScroll>
    </Screen>
  );
}

async function renderFilledForm(plate, options = {}) {
  const app = await renderScreen(PlateFormScreen, { user: DRIVER, ...options });
  await fireEventAsync.changeText(screen.getByLabelText('Plate'), plate);
  return app;
}

const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => fireEventAsync.press(getButton(name));

test('submits normalized values', async () => {
  await renderFilledForm('8abc-123');

  await pressButton('Save');

  await waitFor(() => expect(getButton('Save')).toBeEnabled());
  expect(mockApi.getRequests('changePlate')).toMatchObject([{ body: { plate: '8ABC123' } }]);
});

test("shows a schema error in the user's language", async () => {
  await renderFilledForm('A', { user: undefined, settings: { language: 'es' } });
  await pressButton('Save');
  expect(await screen.findByText('Usa de 2 a 8 letras o dígitos.')).toBeOnTheScreen();
});

test('shows a server field error on its input and keeps the typed text', async () => {
  mockApi.setError('changePlate', 'validation_failed', { fields: { plate: 'duplicate_plate' } });
  await renderFilledForm('8abc-123');

  await pressButton('Save');

  const input = await screen.findByHintText('This plate is already on the list.');
  expect(input).toHaveDisplayValue('8abc-123');
});

test('shows a 409 that names no field', async () => {
  mockApi.setError('changePlate', 'plate_overlap');
  await renderFilledForm('8ABC123');
  await pressButton('Save');
  expect(await screen.findByText(/already has a booking/)).toBeOnTheScreen();
});

test('disables submission while offline', async () => {
  const { device } = await renderFilledForm('8ABC123');
  await device.emitNetworkState(false);
  expect(getButton('Save')).toBeDisabled();
});

test('stays on a changed form when the user keeps editing', async () => {
  await renderFilledForm('8ABC123');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('8ABC123');
});

test('leaves a changed form when the user discards it', async () => {
  await renderFilledForm('8ABC123');
  await pressButton('Back');
  await pressButton('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Plate')).toBeNull());
});
