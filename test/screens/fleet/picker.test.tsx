import { fireEventAsync, screen } from '@testing-library/react-native';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { fleetTruckSchema } from '@/contract/checkout';
import { Screen, SubmitButton } from '@/src/components/common';
import { FleetTruckPicker } from '@/src/features/fleet';
import { useZodForm } from '@/src/hooks/useZodForm';
import { createId } from '@/test/mock/ids';
import { ROSTER } from '@/test/mock/replies/fleet';
import { DISPATCHER } from '@/test/mock/users';
import { mockApi, renderScreen } from '../support';

const formSchema = z.object({ trucks: z.array(fleetTruckSchema).min(1) });

const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const typeText = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

/** Renders a form for a zone that takes only 40 ft chassis, and returns its submit handler. */
async function renderPicker(props = {}) {
  const onSubmit = jest.fn();
  function PickerForm() {
    const form = useZodForm(formSchema, { defaultValues: { trucks: [] }, onSubmit });
    const { field } = useController({ control: form.control, name: 'trucks' });
    return (
      <Screen title="Subject" footer={<SubmitButton form={form} label="Pay" />}>
        <FleetTruckPicker
          value={field.value}
          onChange={field.onChange}
          sizes={['chassis40']}
          errors={form.formState.errors.trucks}
          {...props}
        />
      </Screen>
    );
  }
  await renderScreen(PickerForm, { user: DISPATCHER });
  return onSubmit;
}

async function selectAllTrucks() {
  await pressButton('Choose from roster');
  await pressButton('Select all');
  await pressButton(/^Done/);
}

test('the form submits each fitting truck with its driver and reference', async () => {
  const onSubmit = await renderPicker();
  await selectAllTrucks();
  await typeText('Load reference, 9G41027', 'BW-1');
  await typeText('Driver, 9G41028', 'Joon Bae');

  await pressButton('Pay');

  expect(onSubmit).toHaveBeenCalledWith({
    trucks: [
      { plate: '9G41027', equipment: 'chassis40', driverName: 'José Peña', reference: 'BW-1' },
      { plate: '9G41028', equipment: 'chassis40', driverName: 'Joon Bae', reference: '' },
    ],
  });
});

test('a truck of a size that the zone does not take is disabled and explained', async () => {
  await renderPicker();

  await pressButton('Choose from roster');

  const option = await screen.findByRole('checkbox', { name: /YP30871/ });
  expect(option).toBeDisabled();
  expect(option).toHaveTextContent(/This zone doesn't take this size/);
});

test('select all stops at 25 trucks', async () => {
  const trucks = Array.from({ length: 26 }, (_, index) => ({
    ...ROSTER.trucks[0],
    id: createId(8200 + index),
    plate: `TRUCK${index}`,
  }));
  mockApi.setReply('getRoster', { ...ROSTER, trucks });
  await renderPicker();
  await pressButton('Choose from roster');

  await pressButton('Select all');

  expect(screen.getByText('Done (25)')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /TRUCK25/ })).toBeDisabled();
});

test('select all covers only the search results', async () => {
  await renderPicker();
  await pressButton('Choose from roster');
  await screen.findByText('9G41028');
  await typeText('Search plate or driver', '1028');

  await pressButton('Select all');

  expect(screen.getByText('Done (1)')).toBeOnTheScreen();
});

test('a newly added truck is selected', async () => {
  await renderPicker();
  await pressButton('Add truck');
  await typeText('Truck plate', '7new-1');
  await typeText('Usual driver (optional)', 'Joon Bae');

  await pressButton('Save');

  expect(await screen.findByLabelText('Driver, 7NEW1')).toHaveDisplayValue('Joon Bae');
});

test("a suggestion fills a truck's driver", async () => {
  await renderPicker();
  await selectAllTrucks();
  await fireEventAsync(screen.getByLabelText('Driver, 9G41028'), 'focus');

  await pressButton('Dara Sok');

  expect(screen.getByLabelText('Driver, 9G41028')).toHaveDisplayValue('Dara Sok');
});

test('only the truck without a driver is marked invalid', async () => {
  await renderPicker();
  await selectAllTrucks();

  await pressButton('Pay');

  expect(screen.getByLabelText('Driver, 9G41028')).toHaveProp('aria-invalid', true);
  expect(screen.getByLabelText('Driver, 9G41027')).toHaveProp('aria-invalid', false);
});

test('an empty selection is an error', async () => {
  await renderPicker();

  await pressButton('Pay');

  expect(screen.getByText('Choose at least one truck.')).toBeOnTheScreen();
});

test('an overlap error goes away with its truck', async () => {
  await renderPicker({ overlap: { plate: '9G41027', orderNo: 'DS-1' } });
  await selectAllTrucks();
  expect(screen.getByText(/in order DS-1/)).toBeOnTheScreen();

  await pressButton('Remove 9G41027');

  expect(screen.queryByText(/in order DS-1/)).toBeNull();
});
