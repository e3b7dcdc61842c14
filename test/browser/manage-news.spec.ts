import type { Page } from '@playwright/test';

import { NEWS_LIMITS } from '@domain/news/input';
import { listManagedItems } from '@test/server/list-managed-items';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { fillFields, getButton, getTextbox, openAsEditor, submitForm } from './support/manage-content';

function buildWordListItem(list: string, marker: string, text: string) {
  return `<p class=MsoListParagraph style='text-indent:-18.0pt;mso-list:${list} lfo1'><![if !supportLists]><span
style='font-family:Symbol'><span style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp;
</span></span></span><![endif]>${text}<o:p></o:p></p>`;
}

const WORD_CLIPBOARD_HTML = `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head>
<!--[if gte mso 9]><xml><w:WordDocument><w:View>Normal</w:View></w:WordDocument></xml><![endif]-->
<style>p.MsoNormal {font-family:"Calibri",sans-serif;}</style></head><body lang=EN-GB><!--StartFragment-->
<h1><a name="_Toc1">Gala day</a><o:p></o:p></h1>
<p class=MsoNormal><b><span style='color:red'>Saturday</span></b> on the
<a href="https://example.org/green">green</a><a href="#_ftn1">.</a><img src="file:///C:/clip_image001.png"></p>
<p class=MsoNormal><o:p>&nbsp;</o:p></p>
${buildWordListItem('l0 level1', '·', 'Stalls')}
${buildWordListItem('l0 level2', 'o', 'Cakes')}
${buildWordListItem('l0 level1', '·', '<i>Races</i>')}
${buildWordListItem('l1 level1', '1.', 'Park')}
${buildWordListItem('l1 level1', '2.', 'Walk')}
<table class=MsoTableGrid><tr><td><p class=MsoNormal>Adults</p></td><td><p class=MsoNormal>£2</p></td></tr></table>
<!--EndFragment--></body></html>`;

function pasteHtml(page: Page, html: string) {
  return getTextbox(page, 'Story').evaluate((element, pastedHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', pastedHtml);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, html);
}

// `page.route` misses a chunk request once the service worker controls the page.
test('the editor downloads only for the form, which can retry a failed download', async ({ page, village }) => {
  await page.context().route('**/manager-news-editor-*', (route) => route.abort(), { times: 1 });
  await openAsEditor(page, village, 'news');
  await getButton(page, 'Create news item').click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getTextbox(page, 'Story')).toBeVisible();
});

test('a chunk that downloads but cannot be imported is reported as an error', async ({
  page,
  village,
  browserProblems,
}) => {
  await page
    .context()
    .route('**/manager-news-editor-*', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));

  await openAsEditor(page, village, 'news/new');

  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  expect(browserProblems.splice(0)).toContainEqual(expect.stringContaining('unknown module'));
});

test('a paste from Word keeps its structure and drops its styling', async ({ page, village }) => {
  await openAsEditor(page, village, 'news/new');
  await fillFields(page, { Title: 'Gala' });

  await pasteHtml(page, WORD_CLIPBOARD_HTML);
  await submitForm(page, 'Publish');

  const [{ bodyHtml }] = await listManagedItems(village, 'news');
  expect(bodyHtml).toBe(
    '<h2>Gala day</h2><p><strong>Saturday</strong> on the <a href="https://example.org/green">green</a>.</p>' +
      '<ul><li><p>Stalls</p><ul><li><p>Cakes</p></li></ul></li><li><p><em>Races</em></p></li></ul>' +
      '<ol><li><p>Park</p></li><li><p>Walk</p></li></ol>' +
      '<table><tbody><tr><td><p>Adults</p></td><td><p>£2</p></td></tr></tbody></table>'
  );
});

test('the toolbar formats and links text from the keyboard', async ({ page, village }) => {
  await openAsEditor(page, village, 'news/new');
  await fillFields(page, { Title: 'Gala' });
  await getTextbox(page, 'Story').waitFor();
  await getButton(page, 'Publish').press('Enter');
  await expect(page.getByText('Write the story')).toBeVisible();
  await expect(getTextbox(page, 'Story')).toBeFocused();

  await getButton(page, 'Bulleted list').press('Enter');
  await getButton(page, 'Bold').press('Space');
  await page.keyboard.type('Book <now>');
  await expect(getButton(page, 'Bold')).toHaveAttribute('aria-pressed', 'true');
  await page.keyboard.press('ControlOrMeta+b');
  await page.keyboard.type(' at www.example.org or ');
  await getButton(page, 'Link').press('Enter');
  await page.keyboard.type('clerk@example.org');
  await expectAccessibleScreen(page);
  await page.keyboard.press('Enter');
  await page.keyboard.type('!');
  await submitForm(page, 'Publish');

  const [{ bodyHtml }] = await listManagedItems(village, 'news');
  expect(bodyHtml).toBe(
    '<ul><li><p><strong>Book &lt;now&gt;</strong> at <a href="https://www.example.org">www.example.org</a> or ' +
      '<a href="mailto:clerk@example.org">clerk@example.org</a>!</p></li></ul>'
  );
});

test('a draft reaches residents only once it is published', async ({ page, server, village }) => {
  const title = 'Draft '.padEnd(NEWS_LIMITS.title, 'W');
  const listPublicNews = async () => (await server.anonymous.get(`${village.path}/news`)).body.items;
  await openAsEditor(page, village, 'news/new');
  await fillFields(page, { Title: title, Story: 'Not ready.' });

  await submitForm(page, 'Save as draft');
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
  await expectAccessibleScreen(page);
  expect(await listPublicNews()).toEqual([]);

  await page.getByText(title).click();
  await submitForm(page, 'Publish');
  expect(await listPublicNews()).toMatchObject([{ title, bodyHtml: '<p>Not ready.</p>' }]);
});

test.describe('a stale save', () => {
  test.beforeEach(async ({ page, village }) => {
    const item = await publishItem(village, 'news');
    await openAsEditor(page, village, `news/${item.id}`);
    await getTextbox(page, 'Story').press('ControlOrMeta+a');
    await page.keyboard.type('My version.');
    await village.admin.client
      .put(`${village.path}/news/${item.id}`)
      .send({ ...item, bodyHtml: '<p>Their version.</p>' })
      .expect(200);
    await getButton(page, 'Save').click();
  });

  test('loses no typing', async ({ page, village }) => {
    await getButton(page, 'Keep editing').click();
    await expect(getTextbox(page, 'Story')).toHaveText('My version.');

    await getButton(page, 'Save').click();
    await submitForm(page, 'Save my version');

    expect(await listManagedItems(village, 'news')).toMatchObject([{ bodyHtml: '<p>My version.</p>' }]);
  });

  test('can load the other version into the editor', async ({ page }) => {
    await getButton(page, 'Discard mine and load the other').click();

    await expect(getTextbox(page, 'Story')).toHaveText('Their version.');
  });
});
