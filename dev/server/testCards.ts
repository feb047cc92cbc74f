/** Any other valid card number pays. */
export const TEST_CARDS = {
  pays: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  needsAuthentication: '4000000000003220',
  /** Works when it is typed, and is declined once saved. */
  declinedWhenSaved: '4000000000000341',
};

/** Every debit stays `processing` until it is settled or returned through /dev/ach. */
export const TEST_BANK_ACCOUNT = { routingNumber: '110000000', accountNumber: '000123456789' };
