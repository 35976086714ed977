export const TEST_TOKEN_SECRET = 'test-token-secret-0123456789abcdef0123456789';
export const TEST_MAIL_FROM = 'Stuti <stuti@stuti.test>';
