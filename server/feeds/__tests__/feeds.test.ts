import { DOMParser } from '@xmldom/xmldom';
import ICAL from 'ical.js';
import FeedParser from 'rss-parser';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { offsetStartTime, setUpCommunityFixture } from '@test/server/community-fixture';

const TYPED_TEXT = '<b>A</b> &amp; ]]> "é😀"; a,b\\n\u0000\u001b\r\nEND:VCALENDAR';
const EXPECTED_TEXT = '<b>A</b> &amp; ]]> "é😀"; a,b\\n\nEND:VCALENDAR';

const fixture = setUpCommunityFixture();

function requestFeed(path: string) {
  return fixture.server.anonymous.get(`/c/${fixture.community.slug}${path}`).buffer(true);
}

async function readFeed(path: string) {
  return (await requestFeed(path).expect(200)).text;
}

describe('iCalendar', () => {
  async function readEvents(path = '/events.ics') {
    const calendar = ICAL.Component.fromString(await readFeed(path));
    return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
  }

  test('an event has the same identity, times and place in the feed and in its own file', async () => {
    const place = await fixture.createItem('places');
    const event = await fixture.createItem('events', { placeId: place.id, organiser: 'The Guild' });

    for (const path of ['/events.ics', `/events/${event.id}/event.ics`]) {
      const [entry] = await readEvents(path);
      expect([entry.uid, entry.summary, entry.location]).toEqual([event.id, 'Coffee morning', 'Village hall']);
      expect(entry.description).toBe('All welcome.\n\nOrganiser: The Guild');
      expect(entry.startDate.toJSDate().toISOString()).toBe(event.startsAt);
      expect(entry.endDate.toJSDate().toISOString()).toBe(event.endsAt);
    }
  });

  test.each([
    ['2027-03-28', '2027-03-29'],
    ['2027-10-31', '2027-11-01'],
  ])('an all-day event on the clock change of %s covers one date', async (date, nextDate) => {
    await fixture.createItem('events', { allDay: true, startsAt: `${date}T10:00:00Z`, endsAt: `${date}T11:00:00Z` });
    const [entry] = await readEvents();
    expect([entry.startDate.toString(), entry.endDate.toString()]).toEqual([date, nextDate]);
  });

  test('a cancellation raises the sequence number', async () => {
    const event = await fixture.createItem('events');
    const [original] = await readEvents();
    await fixture.putItem('events', event, { status: 'cancelled' }).expect(200);

    const [cancelled] = await readEvents();
    expect(cancelled.component.getFirstPropertyValue('status')).toBe('CANCELLED');
    expect(cancelled.sequence).toBeGreaterThan(original.sequence);
  });

  test('an event leaves the cached feed 24 hours after it ends', async () => {
    await fixture.createItem('events', { startsAt: offsetStartTime(0), endsAt: offsetStartTime(HOUR_MS) });
    expect(await readEvents()).toHaveLength(1);
    fixture.server.advanceClock(HOUR_MS + DAY_MS + 1);
    expect(await readEvents()).toEqual([]);
  });

  test('a draft is not served', async () => {
    const draft = await fixture.createItem('events', { status: 'draft' });
    expect(await readEvents()).toEqual([]);
    await requestFeed(`/events/${draft.id}/event.ics`).expect(404);
  });

  test('markup, separators and control characters stay text', async () => {
    await fixture.putCommunity({ name: TYPED_TEXT }).expect(200);
    await fixture.createItem('events', { title: TYPED_TEXT, description: TYPED_TEXT, locationText: TYPED_TEXT });
    const [entry] = await readEvents();
    expect([entry.summary, entry.description, entry.location]).toEqual(Array(3).fill(EXPECTED_TEXT));
  });
});

describe('CAP and its Atom index', () => {
  async function readIndex() {
    return new FeedParser().parseString(await readFeed('/alerts.atom'));
  }

  /** The text of each element, by its name. */
  async function readCapMessage(path: string) {
    const document = new DOMParser().parseFromString(await readFeed(path), 'text/xml');
    const elements = Array.from(document.getElementsByTagNameNS('urn:oasis:names:tc:emergency:cap:1.2', '*'));
    return Object.fromEntries(elements.map((element) => [element.localName, element.textContent]));
  }

  async function readIndexedMessages() {
    const { items } = await readIndex();
    return Promise.all(items.map(({ link }) => readCapMessage(link.slice(link.indexOf('/alerts/')))));
  }

  function buildReference(alert) {
    return `${fixture.community.slug}@127.0.0.1,${alert.id},2027-01-08T10:00:00-00:00`;
  }

  test('the index leads to a sent alert', async () => {
    const alert = await fixture.createItem('alerts');
    expect(await readIndexedMessages()).toMatchObject([
      {
        identifier: alert.id,
        msgType: 'Alert',
        severity: 'Severe',
        headline: 'Bridge closed',
        expires: '2027-01-09T10:00:00-00:00',
      },
    ]);
  });

  test('an all-clear references its whole thread and replaces it in the index', async () => {
    const alert = await fixture.createItem('alerts');
    const update = await fixture.createItem('alerts', { type: 'update', replacesId: alert.id });
    await fixture.createItem('alerts', { type: 'all_clear', replacesId: update.id });

    expect(await readIndexedMessages()).toMatchObject([
      {
        msgType: 'Update',
        responseType: 'AllClear',
        urgency: 'Past',
        references: [alert, update].map(buildReference).join(' '),
      },
    ]);
  });

  test('a withdrawal is a new Cancel message', async () => {
    const alert = await fixture.createItem('alerts');
    fixture.server.advanceClock(HOUR_MS);
    await fixture.admin.client.post(`${fixture.path}/alerts/${alert.id}/withdraw`).expect(200);

    expect(await readIndexedMessages()).toMatchObject([
      {
        identifier: `${alert.id}-cancel`,
        msgType: 'Cancel',
        sent: '2027-01-08T11:00:00-00:00',
        references: buildReference(alert),
      },
    ]);
  });

  test('a withdrawal leaves the original message unchanged', async () => {
    const alert = await fixture.createItem('alerts');
    const original = await readFeed(`/alerts/${alert.id}/cap.xml`);
    fixture.server.advanceClock(HOUR_MS);

    await fixture.admin.client.post(`${fixture.path}/alerts/${alert.id}/withdraw`).expect(200);

    expect(await readFeed(`/alerts/${alert.id}/cap.xml`)).toBe(original);
  });

  test('neither an active alert nor a replaced one has a Cancel message', async () => {
    const alert = await fixture.createItem('alerts');
    const update = await fixture.createItem('alerts', { type: 'update', replacesId: alert.id });
    await requestFeed(`/alerts/${alert.id}/cancel.xml`).expect(404);
    await requestFeed(`/alerts/${update.id}/cancel.xml`).expect(404);
  });

  test('a draft update is not served and replaces nothing', async () => {
    const alert = await fixture.createItem('alerts');
    const draft = await fixture.createItem('alerts', { state: 'draft', type: 'update', replacesId: alert.id });
    expect(await readIndexedMessages()).toMatchObject([{ identifier: alert.id }]);
    await requestFeed(`/alerts/${draft.id}/cap.xml`).expect(404);
  });

  test('an entry is labelled at its expiry and dropped after seven days', async () => {
    await fixture.createItem('alerts', { durationMinutes: 1 });
    expect((await readIndex()).items).toMatchObject([{ title: 'Urgent: Bridge closed' }]);
    fixture.server.advanceClock(MINUTE_MS + 1);
    expect((await readIndex()).items).toMatchObject([{ title: 'Ended: Bridge closed' }]);
    fixture.server.advanceClock(7 * DAY_MS);
    expect((await readIndex()).items).toEqual([]);
  });

  test('markup and control characters stay text', async () => {
    await fixture.putCommunity({ name: TYPED_TEXT }).expect(200);
    await fixture.createItem('alerts', { title: TYPED_TEXT, message: TYPED_TEXT });

    expect(await readIndex()).toMatchObject({
      title: `${EXPECTED_TEXT} alerts`,
      items: [{ title: `Urgent: ${EXPECTED_TEXT}`, summary: EXPECTED_TEXT }],
    });
    expect(await readIndexedMessages()).toMatchObject([
      { senderName: EXPECTED_TEXT, headline: EXPECTED_TEXT, description: EXPECTED_TEXT },
    ]);
  });
});
