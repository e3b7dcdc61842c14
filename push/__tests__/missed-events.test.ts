import '@test/phone/mock-push-modules';

import { syncAllCommunities } from '@/stores/content/sync';
import { setNewsNotifications } from '@/stores/notifications/actions';
import { flushNotifications, notifyAnnouncement } from '@/stores/notifications/notifier';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { fixture, launchHeadlessFollower, listShownTitles } from '@test/phone/headless-app';
import { offsetStartTime } from '@test/server/community-fixture';

const NEW_EVENT_TITLE = 'New event in Test Village';
const WEEKLY = { frequency: 'weekly', until: '2027-02-08' };

function buildTimeRange(offsetDays: number) {
  return { startsAt: offsetStartTime(offsetDays * DAY_MS), endsAt: offsetStartTime(offsetDays * DAY_MS + HOUR_MS) };
}

async function updateEvent(event, changes, scope = 'one') {
  return (await fixture.putItem('events', event, changes).query({ scope }).expect(200)).body;
}

async function syncDevice() {
  await syncAllCommunities();
  await flushNotifications();
}

/** Runs `changeEvents` and passes its live announcements to the device, which does not sync. */
async function deliverAnnouncements(changeEvents) {
  const live = await fixture.openLiveConnection();
  await changeEvents();
  const messages = await live.drainMessages();
  messages.filter((message) => message.type === 'announcement').forEach(notifyAnnouncement);
}

beforeEach(async () => {
  await launchHeadlessFollower({ hasSocket: false });
  setNewsNotifications(true);
  fixture.server.advanceClock(MINUTE_MS);
});

describe('a device that was disconnected', () => {
  test('is notified of an event that began as a draft', async () => {
    await updateEvent(await fixture.createItem('events', { status: 'draft' }), { status: 'published' });

    await syncDevice();

    expect(listShownTitles()).toEqual([NEW_EVENT_TITLE]);
  });

  test('is notified of an event that was edited after publication', async () => {
    await updateEvent(await fixture.createItem('events'), { title: 'Renamed' });

    await syncDevice();

    expect(listShownTitles()).toEqual([NEW_EVENT_TITLE]);
  });

  test('is notified once of a draft series that is published date by date', async () => {
    await fixture.createItem('events', { ...buildTimeRange(1), recurrence: WEEKLY, status: 'draft' });
    const { body: drafts } = await fixture.admin.client.get(`${fixture.path}/manage/events`);

    for (const draft of drafts.items.slice(0, 2)) {
      await updateEvent(draft, { status: 'published' });
      await syncDevice();
    }

    expect(listShownTitles()).toEqual([NEW_EVENT_TITLE]);
  });

  test('is not notified of an edit to an event that was published over a day ago', async () => {
    const event = await fixture.createItem('events');
    fixture.server.advanceClock(DAY_MS + MINUTE_MS);
    await updateEvent(event, { title: 'Renamed' });

    await syncDevice();

    expect(listShownTitles()).toEqual([]);
  });

  test('is not notified of an edit that moves an ended event into the future', async () => {
    await updateEvent(await fixture.createItem('events', buildTimeRange(-3)), buildTimeRange(3));

    await syncDevice();

    expect(listShownTitles()).toEqual([]);
  });
});

describe('a series whose first date has passed, announced live and then synced,', () => {
  function createSeries() {
    return fixture.createItem('events', { ...buildTimeRange(-3), recurrence: WEEKLY });
  }

  test('notifies once of its publication', async () => {
    await deliverAnnouncements(createSeries);

    await syncDevice();

    expect(listShownTitles()).toEqual([NEW_EVENT_TITLE]);
  });

  test('notifies once of its cancellation', async () => {
    const first = await createSeries();
    await syncDevice();
    await deliverAnnouncements(() => updateEvent(first, { status: 'cancelled' }, 'later'));

    await syncDevice();

    expect(listShownTitles()).toEqual([NEW_EVENT_TITLE, 'Event cancelled in Test Village']);
  });
});
