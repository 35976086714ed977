import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { createTestHymn, createTestStanza, importRecords } from '../support/test-hymn';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { signInBrowser } from './sign-in';

let api, hymn;
test.beforeEach(async ({ page, stack }) => {
  ({ api } = await signInBrowser(page, stack, { role: 'editor' }));
  hymn = createTestHymn();
});

async function chooseFiles(page, buttonName, files) {
  await page.goto('/editor/import');
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

async function importWithPermission(page) {
  await getButton(page, /^Import \d+ song/).click();
  await page.getByRole('textbox', { name: 'Permission' }).fill('Our own songs');
  await getButton(page, 'Import and publish').click();
}

test('a zip is previewed, given a language, imported and undone', async ({ page }) => {
  const archive = zipSync({
    'jai.cho': Buffer.from('{title: जय जय}\nजय जय प्रभु जय\nस्तुति महिमा आराधना'),
    'broken.xml': Buffer.from('<song><lyrics>'),
  });
  await chooseFiles(page, 'Choose files', {
    name: 'church.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(archive),
  });
  await expect(page.getByText('This file is damaged.')).toBeVisible();
  await getButton(page, 'Marathi').click();
  await expect(getButton(page, 'Marathi')).toHaveAttribute('aria-pressed', 'true');
  await importWithPermission(page);
  await expect(page.getByText('Published · Marathi')).toBeVisible();
  const listTitles = async () =>
    (await api.catalog.listSongs({ lang: ['mr'] })).items.map(({ title }) => title);
  expect(await listTitles()).toContain('जय जय');

  await getButton(page, 'Undo import').click();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Taken back · Marathi')).toBeVisible();
  expect(await listTitles()).not.toContain('जय जय');
});

test('a directory that takes several requests is imported whole', async ({ page }, testInfo) => {
  const directory = testInfo.outputPath('hymns');
  mkdirSync(directory);
  for (let index = 0; index < 250; index++) {
    const lines = [`{title: Hymn ${index}}`, '{language: en}', ...createTestStanza()];
    writeFileSync(path.join(directory, `${index}.cho`), lines.join('\n'));
  }
  await chooseFiles(page, 'Choose a folder', directory);
  await importWithPermission(page);
  await expect(page.getByRole('group', { name: 'Published: 250' })).toBeVisible();
});

test('a favorite opens the kept song after an editor merges it', async ({ page }) => {
  await importRecords(api.curation, hymn.doubtfulVersions);
  await api.userData.addFavorite(hymn.doubtfulVersions[1].id);
  await page.goto('/library');
  await getButton(page, /^Possible duplicates/).click();
  await getButton(page, new RegExp(hymn.title)).click();
  await getButton(page, 'Merge').click();
  await expect(getButton(page, 'Open song')).toBeVisible();

  await page.goto('/favorites');
  await page.getByTestId('song-row').getByText(hymn.title).click();
  await expect(page.getByText(hymn.stanzas[1][0])).toBeVisible();
  await expect(page.getByText(hymn.stanzas[3][0])).toBeVisible();
});

test.describe("on a song's editor screen", () => {
  const getSong = () => api.catalog.getSong(hymn.lyricVersion.id);

  test.beforeEach(async ({ page }) => {
    await importRecords(api.curation, [hymn.lyricVersion]);
    await page.goto(`/editor/song/${hymn.lyricVersion.id}`);
  });

  test('an edit can be taken back from the revision list', async ({ page }) => {
    await getButton(page, 'Edit words and details').click();
    await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Renamed');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
    await getButton(page, /^Imported/).click();
    await getButton(page, 'Go back to this version').click();
    await expect(page.getByRole('heading', { name: hymn.title })).toBeVisible();
  });

  test('tags are saved', async ({ page }) => {
    await getButton(page, /^Tags/).click();
    await getButton(page, 'Christmas').click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Save tags').click();
    await expect.poll(getSong).toMatchObject({ facets: [{ slug: 'christmas' }] });
  });

  test('a hidden song is restored from the list of hidden songs', async ({ page }) => {
    await getButton(page, 'Hide song').click();
    await getButton(page, 'Hide').click();
    await expect(getButton(page, 'Restore song')).toBeVisible();
    await page.goto('/editor/hidden');
    await getButton(page, new RegExp(hymn.title)).click();
    await getButton(page, 'Restore song').click();
    await expect(getButton(page, 'Hide song')).toBeVisible();
    expect(await getSong()).toMatchObject({ status: 'published' });
  });
});

test('the catalog downloads as JSON Lines', async ({ page }) => {
  await importRecords(api.curation, [hymn.lyricVersion]);
  await page.goto('/editor/export');
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  const rows = readFileSync(await (await download).path(), 'utf8')
    .trim()
    .split('\n');
  expect(rows.map((row) => JSON.parse(row))).toContainEqual(
    expect.objectContaining(hymn.lyricVersion),
  );
});
