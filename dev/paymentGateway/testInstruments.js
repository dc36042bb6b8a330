const SUCCESS = { status: 'succeeded', label: 'Succeeds' };
const DELAYED_SUCCESS = { status: 'processing', label: 'Succeeds after 15 s' };
const createDecline = (message) => ({ status: 'failed', label: 'Is declined', message });

export const PROCESSING_DELAY_MS = 15_000;

/** The outcome of each test card number and UPI ID, by payment method. */
export const TEST_INSTRUMENTS = {
  card: new Map([
    ['4242424242424242', SUCCESS],
    ['4111111111111111', SUCCESS],
    ['4000000000000002', createDecline('Your card was declined by the bank.')],
    ['5105105105105100', createDecline('Your card does not have enough funds.')],
    ['4000003800000446', DELAYED_SUCCESS],
  ]),
  upi: new Map([
    ['success@upi', SUCCESS],
    ['failure@upi', createDecline('The UPI request was declined.')],
    ['pending@upi', DELAYED_SUCCESS],
  ]),
};
