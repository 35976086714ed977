import { MAX_CODE_ATTEMPTS } from '@stuti/core/accounts/sign-in-rules';
import { expect, test } from 'vitest';
import { createTestEmail } from '../support/sign-in';
import { createTestSongRecord } from '../support/test-song';
import { createWrongCode } from '../support/wrong-code';
import { describeContract } from './backends';

const INVALID_CODE = { status: 401, code: 'invalid_code' };
const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

describeContract('accounts', (getBackend) => {
  const getGuestAccount = () => getBackend().guestApi.account;

  async function requestCredentials(email = createTestEmail()) {
    await getGuestAccount().requestCode({ email });
    return { email, code: getBackend().getLatestCode(email) };
  }

  async function startSession(email?: string, initialProfile?: object) {
    return getGuestAccount().createSession({
      ...(await requestCredentials(email)),
      initialProfile,
    });
  }

  test('the first sign-in creates a member without a display name', async () => {
    const { user } = await startSession();
    expect(user).toMatchObject({ role: 'member', displayName: '', accidentalPref: null });
  });

  test('an email in another letter case, with spaces around it, is the same account', async () => {
    const { user } = await startSession();
    const email = ` ${user.email.toUpperCase()} `;
    await getGuestAccount().requestCode({ email });
    const code = getBackend().getLatestCode(user.email);
    const session = await getGuestAccount().createSession({ email, code });
    expect(session.user.id).toBe(user.id);
  });

  test('a code works when typed in Telugu digits with spaces', async () => {
    const { email, code } = await requestCredentials();
    const typedCode = [...code].map((digit) => '౦౧౨౩౪౫౬౭౮౯'[digit]).join(' ');
    const { user } = await getGuestAccount().createSession({ email, code: typedCode });
    expect(user.email).toBe(email);
  });

  test.each([
    '',
    'asha',
    'asha@stuti',
    'asha@stuti.test, ravi@stuti.test',
    'asha@stuti.test\r\nBcc: ravi@stuti.test',
    `${'a'.repeat(250)}@stuti.test`,
    null,
    { address: 'asha@stuti.test' },
  ])('refuses the malformed email number %#', async (email) => {
    await expect(getGuestAccount().requestCode({ email })).rejects.toMatchObject({ status: 400 });
  });

  test('a code works only once', async () => {
    const credentials = await requestCredentials();
    await getGuestAccount().createSession(credentials);
    await expect(getGuestAccount().createSession(credentials)).rejects.toMatchObject(INVALID_CODE);
  });

  test('a code works only for its own email', async () => {
    const { code } = await requestCredentials();
    const attempt = getGuestAccount().createSession({ email: createTestEmail(), code });
    await expect(attempt).rejects.toMatchObject(INVALID_CODE);
  });

  test('a code still works after a newer one was requested', async () => {
    const credentials = await requestCredentials();
    await requestCredentials(credentials.email);
    await expect(getGuestAccount().createSession(credentials)).resolves.toHaveProperty('user');
  });

  test('the right code is refused after five wrong attempts', async () => {
    const { email, code } = await requestCredentials();
    for (let index = 0; index < MAX_CODE_ATTEMPTS; index++) {
      const attempt = getGuestAccount().createSession({ email, code: createWrongCode(code) });
      await expect(attempt).rejects.toMatchObject(INVALID_CODE);
    }
    await expect(getGuestAccount().createSession({ email, code })).rejects.toMatchObject(
      INVALID_CODE,
    );
  });

  test('only the first sign-in applies initialProfile', async () => {
    const firstSession = await startSession(undefined, { uiLanguage: 'ta' });
    const { user } = await startSession(firstSession.user.email, { uiLanguage: 'hi' });
    expect(user.uiLanguage).toBe('ta');
  });

  test('initialProfile cannot make an editor', async () => {
    const { user } = await startSession(undefined, { role: 'editor' });
    expect(user.role).toBe('member');
  });

  test('a refresh gives a new refresh token', async () => {
    const { refreshToken } = await startSession();
    const refreshedSession = await getGuestAccount().refreshSession(refreshToken);
    expect(refreshedSession.refreshToken).not.toBe(refreshToken);
  });

  test('a revoked session cannot be refreshed', async () => {
    const { refreshToken } = await startSession();
    await getGuestAccount().revokeSession(refreshToken);
    await expect(getGuestAccount().refreshSession(refreshToken)).rejects.toMatchObject(
      UNAUTHORIZED,
    );
  });

  test('a profile update changes only the given fields', async () => {
    const { api, user } = await getBackend().signIn();
    await api.account.updateProfile({ accidentalPref: 'flat', preferredLanguages: ['te'] });
    await api.account.updateProfile({ displayName: ' आशा ' });
    expect(await api.account.getUser()).toEqual({
      ...user,
      displayName: 'आशा',
      accidentalPref: 'flat',
      preferredLanguages: ['te'],
    });
  });

  test('null clears the sharp or flat preference', async () => {
    const { api } = await getBackend().signIn();
    await api.account.updateProfile({ accidentalPref: 'sharp' });
    const user = await api.account.updateProfile({ accidentalPref: null });
    expect(user.accidentalPref).toBeNull();
  });

  test('a profile update cannot change the role or the email', async () => {
    const { api, user } = await getBackend().signIn();
    await api.account.updateProfile({ role: 'editor', email: createTestEmail() });
    expect(await api.account.getUser()).toEqual(user);
  });

  test.each([
    { displayName: 'a'.repeat(61) },
    { displayName: 'a\u0000b' },
    { displayName: null },
    { uiLanguage: 'xx' },
    { preferredLanguages: ['Telugu'] },
    { preferredLanguages: [{}] },
    { accidentalPref: 'natural' },
  ])('refuses the profile update %j', async (changes) => {
    const { api } = await getBackend().signIn();
    await expect(api.account.updateProfile(changes)).rejects.toMatchObject({ status: 400 });
  });

  test("the export holds the member's profile, setlists and favorites", async () => {
    const song = createTestSongRecord();
    await getBackend().addSongs([song]);
    const { api, user } = await getBackend().signIn();
    await api.userData.createSetlist({ name: 'Sunday', notes: 'Private' });
    await api.userData.addFavorite(song.id);
    expect(await api.account.exportAccount()).toMatchObject({
      version: 1,
      user,
      setlists: [{ name: 'Sunday', notes: 'Private' }],
      favorites: [{ songId: song.id }],
      history: [],
    });
  });

  test('the access token of a deleted account is refused', async () => {
    const { api } = await getBackend().signIn();
    await api.account.deleteAccount();
    await expect(api.account.getUser()).rejects.toMatchObject(UNAUTHORIZED);
  });

  test("a refresh on another device reports the account's deletion", async () => {
    const { api, user } = await getBackend().signIn();
    const { refreshToken } = await startSession(user.email);
    await api.account.deleteAccount();
    await expect(getGuestAccount().refreshSession(refreshToken)).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
  });

  test('signing in after deletion creates a new account', async () => {
    const { api, user } = await getBackend().signIn();
    await api.account.deleteAccount();
    expect((await startSession(user.email)).user.id).not.toBe(user.id);
  });
});
