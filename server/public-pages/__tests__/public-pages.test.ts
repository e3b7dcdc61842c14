import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { CONTENT_KINDS } from '@domain/sync/content-kinds';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { createTestCommunity, createTestOperator } from '@test/server/fixtures';
import { createPlainImage } from '@test/server/images';
import { publishItem } from '@test/server/publish-item';

const ITEM_PAGE_KINDS = ['news', 'events', 'alerts', 'guidance'] as const;

const fixture = setUpCommunityFixture();

function requestPage(path = '') {
  return fixture.server.anonymous.get(`/c/${fixture.community.slug}${path}`);
}

async function readPage(path = '') {
  return (
    await requestPage(path)
      .expect(200)
      .expect('Content-Type', /text\/html/)
  ).text.replace(/\s+/g, ' ');
}

function setPlaceStatus(place, status: string, statusNote?: string) {
  return fixture.admin.client.put(`${fixture.path}/places/${place.id}/status`).send({ status, statusNote }).expect(200);
}

/** Publishes one item of each kind, with `createText(maxLength)` in every text field. */
async function fillEveryField(createText: (maxLength: number) => string) {
  const { createItem, admin, path, community } = fixture;
  await admin.client
    .put(path)
    .send({ ...community, version: undefined, name: createText(80), area: createText(120) })
    .expect(200);
  const place = await createItem('places', {
    name: createText(160),
    accessNotes: createText(1000),
    openingHours: createText(500),
  });
  await setPlaceStatus(place, 'open', createText(120));
  await createItem('contacts', {
    name: createText(160),
    category: createText(60),
    description: createText(1000),
    web: 'example.org',
  });
  return {
    news: await createItem('news', { title: createText(120), bodyHtml: createText(200).replaceAll('<', '&lt;') }),
    guidance: await createItem('guidance', { title: createText(120), steps: [createText(500)] }),
    alerts: await createItem('alerts', { title: createText(60), message: createText(500), durationMinutes: 10_080 }),
    events: await createItem('events', {
      title: createText(120),
      description: createText(2000),
      locationText: createText(200),
      organiser: createText(120),
      placeId: place.id,
    }),
  };
}

describe('the overview', () => {
  test('shows alerts by severity, then places, numbers, guidance, news and events', async () => {
    for (const kind of CONTENT_KINDS) await fixture.createItem(kind);
    await fixture.createItem('alerts', { severity: 'info', title: 'Bins are late' });

    expect(await readPage()).toMatch(
      /Bridge closed.*Bins are late.*Village hall.*tel:105.*tel:01632960123.*River levels.*Hall roof.*Coffee morning/
    );
  });

  test('links to the app and the web app', async () => {
    const page = await readPage();
    expect(page).toContain(`href="bellcote://join/${fixture.community.slug}"`);
    expect(page).toContain(`href="/join/${fixture.community.slug}"`);
  });

  test('lists open places first', async () => {
    await setPlaceStatus(await fixture.createItem('places', { name: 'Abbey' }), 'closed');
    await setPlaceStatus(await fixture.createItem('places', { name: 'School' }), 'open', 'Hot food');
    expect(await readPage()).toMatch(/School.*Open.*Hot food.*Abbey.*Closed/);
  });
});

describe('caching', () => {
  test('an unchanged page answers 304', async () => {
    const { headers } = await requestPage();
    await requestPage().set('If-None-Match', headers.etag).expect(304);
  });

  test('an edit shows at once', async () => {
    const item = await fixture.createItem('news');
    await readPage();
    await fixture.putItem('news', item, { title: 'Hall roof leaks again' }).expect(200);
    expect(await readPage()).toContain('Hall roof leaks again');
  });

  test('an alert is removed at its expiry, even within a minute', async () => {
    fixture.server.advanceClock(20 * SECOND_MS);
    await fixture.createItem('alerts', { durationMinutes: 1 });
    fixture.server.advanceClock(MINUTE_MS);
    expect(await readPage()).toContain('Bridge closed');

    fixture.server.advanceClock(1);
    expect(await readPage()).toContain('No alerts as of Fri 8 Jan, 10:01am');
  });

  test('the age of a place’s status advances', async () => {
    await setPlaceStatus(await fixture.createItem('places'), 'open');
    expect(await readPage()).toContain('Updated just now');

    fixture.server.advanceClock(3 * HOUR_MS);
    expect(await readPage()).toContain('Updated 3 hours ago (Fri 8 Jan, 10am)');
  });
});

describe('item pages', () => {
  test('news has a link preview with its picture', async () => {
    const image = await createPlainImage().png().toBuffer();
    const upload = await fixture.admin.client.post(`${fixture.path}/media`).attach('file', image, 'hall.png');
    const item = await fixture.createItem('news', { imageUrl: upload.body.url });

    const page = await readPage(`/news/${item.id}`);
    expect(page).toContain('property="og:title" content="Hall roof repaired"');
    expect(page).toContain('property="og:description" content="The hall reopens on Monday."');
    expect(page).toContain(`property="og:image" content="${fixture.server.url}${upload.body.url}"`);
  });

  test('a cancelled event is labelled in its link preview', async () => {
    const event = await fixture.createItem('events', { status: 'cancelled' });

    expect(await readPage(`/events/${event.id}`)).toContain('content="Cancelled: Coffee morning"');
  });

  test('a cancelled event offers no calendar file', async () => {
    const event = await fixture.createItem('events', { status: 'cancelled' });

    expect(await readPage(`/events/${event.id}`)).not.toContain('Add to calendar');
  });

  test('a replaced alert links to the latest in its thread', async () => {
    const alert = await fixture.createItem('alerts');
    const update = await fixture.createItem('alerts', { type: 'update', replacesId: alert.id });
    const allClear = await fixture.createItem('alerts', {
      type: 'all_clear',
      replacesId: update.id,
      title: 'Bridge open',
    });

    const page = await readPage(`/alerts/${alert.id}`);
    expect(page).toContain('content="Replaced: Bridge closed"');
    expect(page).toMatch(new RegExp(`${allClear.id}.*Read the latest: Bridge open`));
  });

  test('an active alert is announced above other content', async () => {
    const item = await fixture.createItem('news');
    await fixture.createItem('alerts');
    expect(await readPage(`/news/${item.id}`)).toMatch(/Urgent: Bridge closed.*<h1>/);
  });

  test.each(['news', 'events', 'alerts'] as const)('a draft of %s appears on no page', async (kind) => {
    const draft = await fixture.createItem(kind, { title: 'Unpublished', status: 'draft', state: 'draft' });
    await requestPage(`/${kind}/${draft.id}`).expect(404);
    expect((await readPage()) + (await readPage(`/${kind}`))).not.toContain('Unpublished');
  });

  test('an item of another community is not found', async () => {
    const item = await publishItem(await createTestCommunity(fixture.server), 'news');
    await requestPage(`/news/${item.id}`).expect(404);
  });
});

describe('missing pages', () => {
  test.each(['/unknown', `/news/${randomUUID()}`, '/news/%E0%A4'])(
    'address %# links back to the community',
    async (path) => {
      await requestPage(path)
        .expect('Content-Type', /html/)
        .expect(404, /Go to Test Village/);
    }
  );

  test('a deleted community is no longer available, even if its page was cached', async () => {
    await readPage();
    await (await createTestOperator(fixture.server)).client.delete(fixture.path).expect(204);
    await requestPage()
      .expect('Content-Type', /html/)
      .expect(404, /This community is no longer available/);
  });

  test.each(['abc', '-1', '999'])('offset %s opens the first page', async (offset) => {
    await fixture.createItem('news');
    expect(await readPage(`/news?offset=${offset}`)).toContain('Hall roof repaired');
  });
});

test('markup and control characters in any field come out as text on every page', async () => {
  const items = await fillEveryField(() => '"></title><xss>\u0000\u001b');
  const paths = [
    '',
    ...CONTENT_KINDS.map((kind) => `/${kind}`),
    ...ITEM_PAGE_KINDS.map((kind) => `/${kind}/${items[kind].id}`),
    '/unknown',
  ];

  for (const path of paths) {
    const { text } = await requestPage(path);
    expect(text).toContain('&quot;&gt;&lt;/title&gt;&lt;xss&gt;');
    expect(text).not.toMatch(/<xss|[^\P{Cc}\n]/u);
  }
});

describe('with incompressible text at the limit of every field', () => {
  const ITEM_COUNT = 12;
  const CJK_CODE_POINT = fc.noBias(fc.integer({ min: 0x3400, max: 0x9fff }));

  beforeEach(async () => {
    let seed = 0;
    const createText = (length: number) =>
      String.fromCodePoint(...fc.sample(CJK_CODE_POINT, { numRuns: length, seed: seed++ }));
    for (let index = 0; index < ITEM_COUNT; index++) {
      await fillEveryField(createText);
      fixture.server.advanceClock(DAY_MS / 4);
    }
  });

  test('the overview and every list fit in 14 KB with their headers', async () => {
    for (const encoding of ['gzip', 'br']) {
      for (const path of ['', ...CONTENT_KINDS.map((kind) => `/${kind}`)]) {
        const { headers } = await requestPage(path).set('Accept-Encoding', encoding).expect(200);
        expect(Number(headers['content-length']) + JSON.stringify(headers).length).toBeLessThanOrEqual(14_000);
      }
    }
  });

  test('following the links reaches every alert exactly once', async () => {
    expect(await readPage()).toContain(`See all alerts (${ITEM_COUNT})`);
    const titles = [];
    let query = '';
    while (query !== undefined) {
      const page = await readPage(`/alerts${query}`);
      titles.push(...[...page.matchAll(/<h3>(.*?)<\/h3>/g)].map(([, title]) => title));
      query = /rel="next" href="(.*?)"/.exec(page)?.[1];
    }
    expect(titles).toEqual((await fixture.listPublicItems('alerts')).map(({ title }) => title));
  });
});
