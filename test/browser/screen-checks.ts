import { expect, test } from '@playwright/test';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { createTestDraft } from '../support/test-submission';
import { signInBrowser } from './sign-in';

const songId = SAMPLE_SONGS[0].id;

/** Home's song of the day and seasonal tiles depend on the date. */
const HOME_DATE = new Date(2026, 11, 1, 12);
const STATIC_PATHS = [
  '/browse',
  '/community',
  `/contribute?song=${songId}&mode=chords`,
  '/credits',
  '/downloads',
  '/editor/duplicates',
  '/editor/export',
  '/editor/hidden',
  '/editor/import',
  `/editor/song/${songId}`,
  '/favorites',
  '/history',
  '/join',
  '/library',
  '/nowhere',
  '/privacy',
  '/review',
  '/search?q=shepherd',
  '/submissions',
  '/suggest',
  '/sync',
  '/welcome',
];

/** Maps a path to the names of the buttons that open its sheets and dialogs. */
async function prepareSheetOpeners(api, strings) {
  const { account, browse, common, print, projector, setlists, song, submissions } = strings;
  const setlistInput = { name: 'Sunday', visibility: 'public', items: [{ songId }] };
  const { id } = await api.userData.createSetlist(setlistInput);
  const { token } = await api.community.createLink(id);
  const contribution = await api.submissions.createContribution({ songDraft: createTestDraft() });
  const itemOptions = setlists.item.options.replace('{{title}}', SAMPLE_SONGS[0].title);
  return {
    '/account': [account.languages.songs, account.deletion.action],
    '/browse/songs?facet=christmas': [browse.groups.mood],
    '/contribute': [submissions.fields.topics],
    '/setlists': [setlists.new],
    [`/song/${songId}`]: [
      'D/F#',
      song.text.title,
      song.stand.title,
      song.actions.addToSetlist,
      common.actions.more,
    ],
    [`/setlist/${id}`]: [setlists.editor.editDetails, itemOptions, common.actions.share],
    [`/community/${id}`]: [],
    [`/shared/${token}`]: [print.title],
    [`/review/${contribution.id}`]: [submissions.review.reject],
    // Last, because the followers' screens need its session code.
    [`/present?song=${songId}`]: [projector.share.open, projector.presenter.findSong],
  };
}

/** Opens each screen, sheet and dialog, and expects `findViolations` to return an empty list for it. */
export async function checkEveryScreen({ page, stack, strings, findViolations }) {
  async function expectNoViolations(selector, label) {
    await expect(page.locator('[role=progressbar]:not([aria-valuenow])')).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
    expect.soft(await findViolations(selector), label).toEqual([]);
  }

  async function checkScreen(path, openerNames = []) {
    await page.goto(path);
    await expect(
      page.getByRole('heading').or(page.getByTestId('slide-lyrics')).first(),
    ).toBeVisible();
    await expectNoViolations('html', path);
    for (const name of openerNames) {
      await page.getByRole('button', { name }).first().click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectNoViolations('[role=dialog]', `${path}: ${name}`);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  }

  test.slow();
  await checkScreen('/sign-in');
  const { api } = await signInBrowser(page, stack, { role: 'editor' });
  const openersByPath = await prepareSheetOpeners(api, strings);
  for (const path of STATIC_PATHS) await checkScreen(path);
  for (const [path, names] of Object.entries(openersByPath)) await checkScreen(path, names);
  const code = await page.getByText(/^[2-9A-Z]{6}$/).innerText();
  await checkScreen(`/band/${code}`);
  await checkScreen(`/display/${code}`);
  await page.clock.setFixedTime(HOME_DATE);
  await checkScreen('/');
}
