export const CARD_PROVIDER_API_KEY = 'test-api-key';
export const CARD_PROVIDER_SIGNING_SECRET = 'test-signing-secret';

/** The fake provider accepts any merchant id. */
export const TEST_MERCHANT_ID = 'merchant-test';

export const TEST_CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
};
