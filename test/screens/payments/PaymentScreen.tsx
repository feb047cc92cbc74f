import { fireEventAsync, screen } from '@testing-library/react-native';
import { FormScroll, Screen } from '@/src/components/common';
import {
  PayButton,
  PaymentMethodPicker,
  usePaymentAttempt,
  usePaymentSelection,
} from '@/src/features/payments';
import { BOOKING } from '@/test/mock/replies/bookings';
import { DRIVER } from '@/test/mock/users';
import { renderScreen } from '../support';

const { zoneId, start, end, plate, equipment, power } = BOOKING;
const CHECKOUT = { type: 'checkout', input: { zoneId, start, end, plate, equipment, power } };

/** Renders the smallest screen that takes a payment. Pass `device` to restart the app. */
export async function renderPaymentScreen({
  purchase = CHECKOUT,
  totalCents = 1654,
  isRequest = false,
  device = undefined,
} = {}) {
  const onCompleted = jest.fn();

  function PaymentScreen() {
    const selection = usePaymentSelection({ totalCents, isRequest });
    const attempt = usePaymentAttempt({ scope: 'subject', selection, onCompleted });
    return (
      <Screen
        title="Payment"
        footer={
          <PayButton
            attempt={attempt}
            label="Pay"
            onPress={() => attempt.submitPayment(purchase)}
          />
        }
      >
        <FormScroll>
          <PaymentMethodPicker selection={selection} />
        </FormScroll>
      </Screen>
    );
  }

  const app = await renderScreen(PaymentScreen, device ? { device } : { user: DRIVER });
  return { ...app, onCompleted };
}

export function findEnabledPayButton() {
  return screen.findByRole('button', { name: 'Pay', disabled: false });
}

export async function pressPay() {
  await fireEventAsync.press(await findEnabledPayButton());
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

export const CARD_FIELDS = {
  'Card number': '5555555555554444',
  'Expiry date': '1234',
  'Security code': '987',
};
export const BANK_FIELDS = { 'Routing number': '110000000', 'Account number': '000123456789' };
