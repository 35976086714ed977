export const TEST_TOKEN_SECRET = 'test-token-secret-0123456789abcdef0123456789';
export const TEST_MAIL_FROM = 'Stuti <stuti@stuti.test>';

export const TEST_SERVER_SETTINGS = {
  publicUrl: 'http://127.0.0.1',
  tokenSecret: TEST_TOKEN_SECRET,
  trustedProxyCount: 0,
  requestsPerMinute: 1_000_000,
};
