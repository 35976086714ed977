import { connectSocket } from '../support/projector-client';
import { createTestEmail } from '../support/sign-in';
import { expect } from './fixtures';
import { getButton } from './locators';
import {
  clickStageControl,
  getLyrics,
  LANTERNS_SONG,
  readSessionCode,
  SHEPHERD_SONG,
  TELUGU_SONG,
  test,
} from './projector-fixtures';
import { openStoredSetlist } from './setlist-support';
import { completeSignInForm, signInBrowser } from './sign-in';

const CHORUS_TEXT = 'వేకువ వెలుగులో';
const VERSE_2_TEXT = 'ఈ దినమంతా';

test('a guest who signs in from the presenter gets a session code', async ({ page, stack }) => {
  await page.goto(`/song/${SHEPHERD_SONG.id}`);
  await getButton(page, 'Present').click();
  await page.getByRole('button', { name: 'Sign in for a session code' }).click();
  await completeSignInForm(page, stack, createTestEmail());
  expect(await readSessionCode(page)).toHaveLength(6);
});

test('a guest who signs in from the presenter stays on the same slide', async ({ page, stack }) => {
  await page.goto(`/present?song=${SHEPHERD_SONG.id}`);
  await getButton(page, 'Chorus').click();
  await page.getByRole('button', { name: 'Sign in for a session code' }).click();
  await completeSignInForm(page, stack, createTestEmail());
  await readSessionCode(page);
  await expect(page.getByText('Now · Chorus')).toBeVisible();
});

test.describe("Present on a setlist's second song", () => {
  const getRunningSong = (page) => page.getByRole('radio', { checked: true });

  test.beforeEach(async ({ page, stack }) => {
    await openStoredSetlist(page, stack);
    await getButton(page, LANTERNS_SONG.title).click();
    await expect(page.getByText('2 of 3')).toBeVisible();
    await getButton(page, 'Present').click();
  });

  test('presents the setlist from that song', async ({ page }) => {
    await expect(getRunningSong(page)).toContainText(LANTERNS_SONG.title);
  });

  test('does not return to that song after a reload', async ({ page }) => {
    await page.getByRole('radio', { name: SHEPHERD_SONG.title }).click();
    await expect(getRunningSong(page)).toContainText(SHEPHERD_SONG.title);
    await page.reload();
    await expect(getRunningSong(page)).toContainText(SHEPHERD_SONG.title);
  });
});

test.describe('a session for one song', () => {
  let code: string;

  test.beforeEach(async ({ page, stack }) => {
    await signInBrowser(page, stack);
    await page.goto(`/present?song=${TELUGU_SONG.id}`);
    code = await readSessionCode(page);
  });

  test('a display that sends session:state changes nothing', async ({ stack, openDevice }) => {
    const socket = await connectSocket(stack.url);
    const state = await socket.emitWithAck('session:join', { code });
    await socket.emitWithAck('session:state', {
      ...state,
      code,
      sectionIndex: 2,
      sequence: state.sequence + 1,
    });
    socket.close();
    await expect(getLyrics(await openDevice(`/display/${code}`))).toContainText(CHORUS_TEXT);
  });

  test('blanking hides the lyrics and the credit line until they are shown again', async ({
    page,
    openDevice,
  }) => {
    const display = await openDevice(`/display/${code}`);
    await expect(display.getByText('Public domain')).toBeVisible();
    await getButton(page, 'Blank screen').click();
    await expect(display.getByText('Public domain').or(getLyrics(display))).toHaveCount(0);
    await getButton(page, 'Verse 2').click();
    await getButton(page, 'Show lyrics').click();
    await expect(getLyrics(display)).toContainText(VERSE_2_TEXT);
  });

  test("the display takes the host's script while a phone keeps its own", async ({
    page,
    openDevice,
  }) => {
    const projector = await openDevice(`/display/${code}`);
    const phone = await openDevice(`/display/${code}`, { viewport: { width: 390, height: 844 } });
    await clickStageControl(phone, 'Script on this screen');
    await phone.getByRole('radio', { name: 'Latin' }).click();
    await page.getByRole('tab', { name: 'Both' }).click();
    await expect(getLyrics(projector)).toContainText(/వందనం[\s\S]*vandanam/);
    await expect(getLyrics(phone)).toHaveText(/^[a-z,\s]+$/);
  });

  test('a reloaded presenter resumes on its slide under the same code', async ({ page }) => {
    await getButton(page, 'Verse 2').click();
    await expect(getLyrics(page)).toContainText(VERSE_2_TEXT);
    await page.reload();
    expect(await readSessionCode(page)).toBe(code);
    await expect(getLyrics(page)).toContainText(VERSE_2_TEXT);
  });

  test('presenting another song keeps the display connected', async ({ page, openDevice }) => {
    const display = await openDevice(`/display/${code}`);
    await page.goto(`/present?song=${LANTERNS_SONG.id}`);
    await expect(getLyrics(display)).toContainText('Lanterns burn low');
  });

  test('the display stays as it is until an unplanned song is shown', async ({
    page,
    openDevice,
  }) => {
    const display = await openDevice(`/display/${code}`);
    await getButton(page, 'Find a song').click();
    await page.getByLabel('Search songs').fill(LANTERNS_SONG.title);
    await expect(page.getByRole('dialog').getByText(LANTERNS_SONG.title).first()).toBeVisible();
    await expect(getLyrics(display)).toContainText(CHORUS_TEXT);
    await page.getByRole('button', { name: 'Show now' }).first().click();
    await expect(getLyrics(display)).toContainText('Lanterns burn low');
  });

  test('the code is also a link and a QR code', async ({ page, stack }) => {
    await getButton(page, 'Link and QR code').click();
    await expect(page.getByRole('img', { name: 'QR code of the display link' })).toBeVisible();
    await expect(page.getByText(`${stack.url}/display/${code}`)).toBeVisible();
  });

  test('the QR code can go on the display until the first Next', async ({ page, openDevice }) => {
    const display = await openDevice(`/display/${code}`);
    await getButton(page, 'Link and QR code').click();
    await page.getByRole('button', { name: 'Show the QR code on the display' }).click();
    await expect(display.getByRole('img', { name: 'QR code of the display link' })).toBeVisible();
    await getButton(page, 'Next slide').click();
    await expect(getLyrics(display)).toContainText(CHORUS_TEXT);
  });

  test('the host is warned before the code expires, and can get a new one', async ({
    page,
    stack,
  }) => {
    await stack.database.query(
      `UPDATE projector_sessions SET expires_at = now() + interval '20 minutes' WHERE code = $1`,
      [code],
    );
    await expect(async () => {
      await getButton(page, 'Verse 1').click();
      await expect(page.getByText(/This code expires in \d+ minutes/)).toBeVisible({
        timeout: 1000,
      });
    }).toPass();
    await getButton(page, 'Get a new code').click();
    await expect.poll(() => readSessionCode(page)).not.toBe(code);
  });

  test('ending the presentation clears the display', async ({ page, openDevice }) => {
    const display = await openDevice(`/display/${code}`);
    await expect(getLyrics(display)).toBeVisible();
    await getButton(page, 'End presentation').click();
    await getButton(page, 'End').click();
    await expect(display.getByText('The presentation has ended')).toBeVisible();
    await expect(getLyrics(display)).toBeHidden();
  });

  test('unknown and expired codes get the same session:error', async ({ stack, openDevice }) => {
    await stack.database.query('UPDATE projector_sessions SET expires_at = now() WHERE code = $1', [
      code,
    ]);
    const display = await openDevice('/join');
    const errorFrames: string[] = [];
    display.on('websocket', (socket) =>
      socket.on(
        'framereceived',
        ({ payload }) => payload.includes('session:error') && errorFrames.push(String(payload)),
      ),
    );
    for (const refusedCode of [code, 'ZZZZZZ']) {
      await display.goto(`/display/${refusedCode}`);
      await expect(display.getByText('No presentation with this code')).toBeVisible();
    }
    expect(errorFrames).toEqual([errorFrames[0], errorFrames[0]]);
  });
});

test.describe('a session for a setlist', () => {
  let code: string;

  test.beforeEach(async ({ page, stack }) => {
    const { api } = await signInBrowser(page, stack);
    const items = [
      { songId: SHEPHERD_SONG.id, keyOverride: 'Bb', order: ['chorus'] },
      { songId: LANTERNS_SONG.id, keyOverride: 'E' },
    ];
    const setlist = await api.userData.createSetlist({ name: 'Sunday', items });
    await page.goto(`/present?setlist=${setlist.id}`);
    code = await readSessionCode(page);
  });

  test('clicker keys cross between songs, also after the slider was used', async ({ page }) => {
    await page.getByRole('slider', { name: 'Text size' }).click({ position: { x: 5, y: 20 } });
    for (const [nextKey, previousKey] of [
      ['PageDown', 'PageUp'],
      ['ArrowRight', 'ArrowLeft'],
      ['Space', 'ArrowUp'],
    ]) {
      await page.keyboard.press(nextKey);
      await expect(getLyrics(page)).toContainText('Lanterns burn low');
      await page.keyboard.press(previousKey);
      await expect(getLyrics(page)).toContainText('I have all I need');
    }
  });

  test("the band view follows in the set's keys and shows what comes next", async ({
    page,
    openDevice,
  }) => {
    const band = await openDevice(`/band/${code}`);
    const currentSection = band.getByRole('group', { name: 'Current section' });
    await expect(currentSection).toContainText('Cm');
    await expect(band.getByRole('group', { name: 'Coming up' })).toContainText(
      `${LANTERNS_SONG.title}Key E`,
    );
    await getButton(page, 'Next slide').click();
    await expect(currentSection).toContainText('E/B');
  });

  test("the band view remembers a musician's capo and leaves the set's key alone", async ({
    openDevice,
  }) => {
    const band = await openDevice(`/band/${code}`);
    await band.getByRole('button', { name: /Musician.s tools/ }).click();
    await getButton(band, 'Move capo up').click();
    await band.reload();
    await expect(band.getByText('Key B♭ · capo 1 · A shapes')).toBeVisible();
  });

  test('the display already holds the next song when song requests start to fail', async ({
    page,
    openDevice,
  }) => {
    const display = await openDevice('/join');
    const nextSongResponse = display.waitForResponse(`**/api/songs/${LANTERNS_SONG.id}`);
    await display.goto(`/display/${code}`);
    await (await nextSongResponse).finished();
    await display.route('**/api/songs/*', (route) => route.abort());
    await getButton(page, 'Next slide').click();
    await expect(getLyrics(display)).toContainText('Lanterns burn low');
  });

  test('the display keeps its slide while a song fails to load, then catches up', async ({
    page,
    openDevice,
  }) => {
    const display = await openDevice('/join');
    await display.route(`**/api/songs/${LANTERNS_SONG.id}`, (route) => route.abort());
    await display.goto(`/display/${code}`);
    await expect(getLyrics(display)).toContainText('I have all I need');
    await getButton(page, 'Next slide').click();
    await display.waitForEvent('requestfailed');
    await expect(getLyrics(display)).toContainText('I have all I need');
    await display.unrouteAll();
    await expect(getLyrics(display)).toContainText('Lanterns burn low');
  });
});
