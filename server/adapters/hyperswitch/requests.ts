import type { BankInput, CardInput } from '@/contract/paymentInput';
import type { ChargeRequest, Consent, SetupRequest } from '../paymentProcessor';

function buildCardFields(card: CardInput) {
  return {
    payment_method: 'card',
    payment_method_data: {
      card: {
        card_number: card.number,
        card_exp_month: String(card.expMonth).padStart(2, '0'),
        card_exp_year: String(card.expYear),
        card_holder_name: card.holderName,
        card_cvc: card.cvc,
      },
    },
  };
}

function buildBankFields(bank: BankInput) {
  const [firstName, ...otherNames] = bank.holderName.split(' ');
  return {
    payment_method: 'bank_debit',
    payment_method_type: 'ach',
    payment_method_data: {
      bank_debit: {
        ach_bank_debit: {
          account_number: bank.accountNumber,
          routing_number: bank.routingNumber,
          bank_account_holder_name: bank.holderName,
          bank_type: bank.accountType,
          bank_holder_type: bank.holderType,
        },
      },
    },
    billing: {
      address: {
        country: 'US',
        first_name: firstName,
        last_name: otherNames.join(' ') || undefined,
      },
    },
  };
}

function buildCustomerAcceptance({ acceptedAt, ipAddress, userAgent }: Consent) {
  return {
    acceptance_type: 'online',
    accepted_at: acceptedAt,
    online: { ip_address: ipAddress, user_agent: userAgent },
  };
}

function buildSourceFields({ source, consent }: SetupRequest, keepMethod: boolean) {
  if (source.type === 'saved') {
    return {
      off_session: true,
      recurring_details: { type: 'payment_method_id', data: source.methodRef },
    };
  }
  return {
    ...(source.type === 'card' ? buildCardFields(source.card) : buildBankFields(source.bank)),
    setup_future_usage: keepMethod ? 'off_session' : undefined,
    customer_acceptance: consent ? buildCustomerAcceptance(consent) : undefined,
  };
}

function buildCommonFields(request: SetupRequest, keepMethod: boolean) {
  return {
    payment_id: request.paymentId,
    customer_id: request.customerId,
    currency: 'USD',
    confirm: true,
    authentication_type: 'no_three_ds',
    ...buildSourceFields(request, keepMethod),
  };
}

export function buildChargeBody(request: ChargeRequest, captureMethod: 'automatic' | 'manual') {
  return {
    ...buildCommonFields(request, request.keepMethod),
    amount: request.amountCents,
    capture_method: captureMethod,
    description: `Truck parking ${request.orderNo}`,
    merchant_order_reference_id: request.orderNo,
  };
}

export function buildSetupBody(request: SetupRequest) {
  return { ...buildCommonFields(request, true), amount: 0, payment_type: 'setup_mandate' };
}
