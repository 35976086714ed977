import { MAX_CODE_ATTEMPTS } from '@stuti/core/accounts/sign-in-rules';
import { UI_LANGUAGES } from '@stuti/types';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createHttpApi } from '@/services/http/http-api';
import { findTablesContaining } from '../../../test/support/database-scan';
import { createTestEmail } from '../../../test/support/sign-in';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { createWrongCode } from '../../../test/support/wrong-code';
import { createLogger } from '../operations/logger';
import { MAX_FOREIGN_CODE_ATTEMPTS } from './code-queries';
import { ADDRESS_LIMIT, BURST_LIMIT, DAILY_LIMIT, EMAIL_LIMIT } from './send-quota';
import { createCodeService } from './sign-in-codes';
import { SIGN_IN_MAIL_STRINGS } from './sign-in-mail-strings';

const CLIENT_ADDRESS = '127.0.0.1';
const STRANGER_ADDRESS = '192.0.2.1';
const codesByEmail = new Map();
const email = createTestEmail();

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.database.query('TRUNCATE sign_in_codes, rate_limits'));
afterAll(() => server.close());

async function recordCode(message) {
  codesByEmail.set(message.email, message.code);
}

/** Every call has a service of its own, so calls share only the database, as processes do. */
function createService(sendSignInCode = recordCode) {
  return createCodeService({
    ...server.dependencies,
    logger: createLogger('silent'),
    codeDelivery: { sendSignInCode },
  });
}

async function sendCode(recipient = email, address = CLIENT_ADDRESS) {
  await createService().sendCode(recipient, 'en', address);
  return codesByEmail.get(recipient);
}

function redeemCode(code: string, address = CLIENT_ADDRESS) {
  return createService().redeemCode(email, code, address);
}

async function countSimultaneousSuccesses(
  callCount: number,
  call: (index: number) => Promise<unknown>,
) {
  const results = await Promise.allSettled(
    Array.from({ length: callCount }, (_, index) => call(index)),
  );
  return results.filter((result) => result.status === 'fulfilled').length;
}

/** Requests codes in one burst window after another, and returns how many were sent. */
async function exhaustDailyLimit(address: string) {
  let sentCount = 0;
  for (let index = 0; index <= DAILY_LIMIT.maxCount / BURST_LIMIT.maxCount; index++) {
    sentCount += await countSimultaneousSuccesses(BURST_LIMIT.maxCount, () =>
      sendCode(email, address),
    );
    await server.database.query('DELETE FROM rate_limits WHERE starts_with(key, $1)', [
      BURST_LIMIT.name,
    ]);
  }
  return sentCount;
}

test('a code is stored only as a hash', async () => {
  const code = await sendCode();
  const { rows } = await server.database.query('SELECT * FROM sign_in_codes');
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(code);
});

test('requesting a code does not store the email', async () => {
  await sendCode();
  expect(await findTablesContaining(server.database, email)).toEqual([]);
});

test('a code expires after ten minutes', async () => {
  const code = await sendCode();
  await server.database.query(
    "UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'",
  );
  await expect(redeemCode(code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('only one of many simultaneous uses of a code succeeds', async () => {
  const code = await sendCode();
  expect(await countSimultaneousSuccesses(20, () => redeemCode(code))).toBe(1);
});

test('simultaneous wrong attempts stop at the attempt limit', async () => {
  const code = await sendCode();
  await countSimultaneousSuccesses(30, () => redeemCode(createWrongCode(code)));
  const { rows } = await server.database.query('SELECT attempt_count FROM sign_in_codes');
  expect(rows).toEqual([{ attempt_count: MAX_CODE_ATTEMPTS }]);
});

test('simultaneous requests for one email stop at the send limit', async () => {
  expect(await countSimultaneousSuccesses(30, () => sendCode())).toBe(BURST_LIMIT.maxCount);
});

test('signing in resets the send limit of the email', async () => {
  await countSimultaneousSuccesses(BURST_LIMIT.maxCount, () => sendCode());
  await redeemCode(codesByEmail.get(email));
  await expect(sendCode()).resolves.toMatch(/^\d{6}$/);
});

test("a stranger's requests leave the owner able to request a code", async () => {
  await exhaustDailyLimit(STRANGER_ADDRESS);
  await expect(sendCode()).resolves.toMatch(/^\d{6}$/);
});

test("a stranger's requests leave the owner's code valid", async () => {
  const code = await sendCode();
  await exhaustDailyLimit(STRANGER_ADDRESS);
  await expect(redeemCode(code)).resolves.toBeUndefined();
});

test("a stranger's wrong attempts leave the owner's code valid", async () => {
  const code = await sendCode();
  await countSimultaneousSuccesses(30, () => redeemCode(createWrongCode(code), STRANGER_ADDRESS));
  await expect(redeemCode(code)).resolves.toBeUndefined();
});

test('one address gets a limited number of codes a day for one email', async () => {
  expect(await exhaustDailyLimit(STRANGER_ADDRESS)).toBe(DAILY_LIMIT.maxCount);
});

test('requests from many addresses stop at the limit of the email', async () => {
  const sentCount = await countSimultaneousSuccesses(100, (index) =>
    sendCode(email, `192.0.2.${index}`),
  );
  expect(sentCount).toBe(EMAIL_LIMIT.maxCount);
});

test('the addresses of one IPv6 network share a limit', async () => {
  const sentCount = await countSimultaneousSuccesses(30, (index) =>
    sendCode(email, `2001:db8::${index}`),
  );
  expect(sentCount).toBe(BURST_LIMIT.maxCount);
});

test('a code works from another address than the one that requested it', async () => {
  await expect(redeemCode(await sendCode(), '198.51.100.1')).resolves.toBeUndefined();
});

test('all other addresses share one attempt limit', async () => {
  const code = await sendCode();
  await countSimultaneousSuccesses(MAX_FOREIGN_CODE_ATTEMPTS, (index) =>
    redeemCode(createWrongCode(code), `192.0.2.${index}`),
  );
  await expect(redeemCode(code, '198.51.100.1')).rejects.toMatchObject({ code: 'invalid_code' });
});

test("deleting an email's records removes its hash from every table", async () => {
  await sendCode(email, STRANGER_ADDRESS);
  const { rows } = await server.database.query('SELECT email_hash FROM sign_in_codes');
  await createService().deleteEmailRecords(email);
  expect(await findTablesContaining(server.database, rows[0].email_hash)).toEqual([]);
});

test('300 people behind one address all get their codes', async () => {
  expect(await countSimultaneousSuccesses(300, () => sendCode(createTestEmail()))).toBe(300);
});

test('an address past its send limit is refused', async () => {
  await sendCode();
  await server.database.query('UPDATE rate_limits SET points = $1 WHERE starts_with(key, $2)', [
    ADDRESS_LIMIT.maxCount,
    ADDRESS_LIMIT.name,
  ]);
  await expect(sendCode(createTestEmail())).rejects.toMatchObject({
    status: 429,
    code: 'too_many_codes',
  });
});

test('failed deliveries do not use up the send limit', async () => {
  const service = createService(() => Promise.reject(new Error('The SMTP server is down.')));
  for (let index = 0; index <= BURST_LIMIT.maxCount; index++) {
    await expect(service.sendCode(email, 'en', CLIENT_ADDRESS)).rejects.toMatchObject({
      code: 'delivery_failed',
    });
  }
});

test.each(UI_LANGUAGES)('the mail arrives by SMTP in the language "%s"', async (language) => {
  await createHttpApi(server.url).account.requestCode({ email, language });
  const { heading, instruction } = SIGN_IN_MAIL_STRINGS[language];
  expect(server.mailbox.messages[0]).toMatchObject({
    recipient: email,
    subject: `${heading}: ${server.mailbox.getLatestCode(email)}`,
    text: expect.stringContaining(instruction),
  });
});
