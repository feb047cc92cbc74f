import { fireEventAsync, screen } from '@testing-library/react-native';
import { Screen } from '@/src/components/common';
import { launchApp } from '../support';

test('a screen that throws is replaced by a message, and can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Screen title="Recovered" />;
  }
  const extraScreens = { Faulty: { component: FaultyScreen, path: 'faulty', access: 'guest' } };
  await launchApp({ path: '/faulty', extraScreens });
  await screen.findByText('Something went wrong');

  shouldThrow = false;
  await fireEventAsync.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Recovered' })).toBeOnTheScreen();
});
