import { DAY_MS, HOUR_MS } from '@domain/common/durations';
import { offsetStartTime, setUpCommunityFixture } from '@test/server/community-fixture';
import { createTestCommunity } from '@test/server/fixtures';
import { VALID_INPUTS } from '@test/server/inputs';

const fixture = setUpCommunityFixture();

const WEEKLY_SERIES = {
  startsAt: '2027-03-16T19:00:00.000Z',
  endsAt: '2027-03-16T20:00:00.000Z',
  recurrence: { frequency: 'weekly', until: '2027-04-06' },
};

async function createSeries(overrides = {}) {
  await fixture.createItem('events', { ...WEEKLY_SERIES, ...overrides });
  return fixture.listPublicItems('events');
}

async function listFieldValues(field: string) {
  return (await fixture.listPublicItems('events')).map((event) => event[field]);
}

test('an end before the start is refused under endsAt', async () => {
  const response = await fixture.postItem('events', { endsAt: '2090-03-07T09:00:00Z' }).expect(400);

  expect(response.body.error.fields).toEqual({ endsAt: 'The end must be after the start' });
});

test('a time with no offset is refused with the expected format', async () => {
  await fixture.postItem('events', { startsAt: '2090-03-07T10:00:00' }).expect(400, /with its offset/);
});

test('another community’s place is refused', async () => {
  const other = await createTestCommunity(fixture.server);
  const { body: place } = await other.admin.client.post(`${other.path}/places`).send(VALID_INPUTS.places);

  await fixture.postItem('events', { placeId: place.id }).expect(400, /placeId/);
});

test('an event leaves the public list 24 hours after it ends', async () => {
  const event = await fixture.createItem('events', { startsAt: offsetStartTime(0), endsAt: offsetStartTime(HOUR_MS) });
  fixture.server.advanceClock(HOUR_MS + DAY_MS);
  expect(await listFieldValues('id')).toEqual([event.id]);

  fixture.server.advanceClock(1);

  expect(await listFieldValues('id')).toEqual([]);
});

test('an event that has left the public list stays among the managers’ past events', async () => {
  const event = await fixture.createItem('events', { startsAt: offsetStartTime(0), endsAt: offsetStartTime(HOUR_MS) });

  fixture.server.advanceClock(HOUR_MS + DAY_MS + 1);

  await fixture.editor.client.get(`${fixture.path}/manage/events?period=past`).expect(200, { items: [event] });
});

test.each([
  ['2027-03-28', '2027-03-28T00:00:00.000Z', '2027-03-28T23:00:00.000Z'],
  ['2027-10-31', '2027-10-30T23:00:00.000Z', '2027-11-01T00:00:00.000Z'],
])('an all-day event on %s, when the clocks change, covers that local day', async (date, startsAt, endsAt) => {
  const event = await fixture.createItem('events', {
    allDay: true,
    startsAt: `${date}T10:00:00Z`,
    endsAt: `${date}T11:00:00Z`,
  });
  const { body: resaved } = await fixture.putItem('events', event).expect(200);

  expect(resaved).toMatchObject({ startsAt, endsAt });
});

describe('a change of time zone', () => {
  test('keeps an all-day event on its one date', async () => {
    await fixture.createItem('events', {
      allDay: true,
      startsAt: '2027-02-06T10:00:00Z',
      endsAt: '2027-02-06T11:00:00Z',
    });

    await fixture.putCommunity({ timeZone: 'Europe/Paris' }).expect(200);

    expect(await fixture.listPublicItems('events')).toMatchObject([
      { startsAt: '2027-02-05T23:00:00.000Z', endsAt: '2027-02-06T23:00:00.000Z' },
    ]);
  });

  test.each(['BST', 'GMT', '+01:00'])('to %s is refused', async (timeZone) => {
    await fixture.putCommunity({ timeZone }).expect(400, /such as Europe\/London/);
  });
});

describe('a series', () => {
  test('keeps its local time when the clocks go forward', async () => {
    await createSeries();

    expect((await listFieldValues('startsAt')).slice(1, 3)).toEqual([
      '2027-03-23T19:00:00.000Z',
      '2027-03-30T18:00:00.000Z',
    ]);
  });

  test('keeps its local time when the clocks go back', async () => {
    await createSeries({
      startsAt: '2027-10-05T19:00:00+01:00',
      endsAt: '2027-10-05T20:00:00+01:00',
      recurrence: { frequency: 'monthly', until: '2027-11-30' },
    });

    expect(await listFieldValues('startsAt')).toEqual(['2027-10-05T18:00:00.000Z', '2027-11-02T19:00:00.000Z']);
  });

  test('cannot run for more than a year', async () => {
    const recurrence = { frequency: 'weekly', until: '2028-04-01' };

    await fixture.postItem('events', { ...WEEKLY_SERIES, recurrence }).expect(400, /recurrence\.until/);
  });

  test('is not duplicated by a retry', async () => {
    const series = await createSeries();

    await fixture.postItem('events', { ...WEEKLY_SERIES, id: series[0].id }).expect(200);

    expect(await fixture.listPublicItems('events')).toEqual(series);
  });

  test('is replaced by a retry with a corrected end date', async () => {
    const [{ id }] = await createSeries();
    const recurrence = { frequency: 'weekly', until: '2027-03-23' };

    await fixture.postItem('events', { ...WEEKLY_SERIES, id, recurrence }).expect(200);

    expect(await listFieldValues('id')).toHaveLength(2);
  });

  test('editing one date leaves the others', async () => {
    const series = await createSeries();

    await fixture.putItem('events', series[1], { organiser: 'Guest' }).expect(200);

    expect(await listFieldValues('organiser')).toEqual([null, 'Guest', null, null]);
  });

  test('moving all later dates gives each the new weekday and local time', async () => {
    const series = await createSeries();

    await fixture
      .putItem('events', series[1], { startsAt: '2027-03-24T18:30:00Z', endsAt: '2027-03-24T20:00:00Z' })
      .query({ scope: 'later' })
      .expect(200);

    expect(await listFieldValues('startsAt')).toEqual([
      '2027-03-16T19:00:00.000Z',
      '2027-03-24T18:30:00.000Z',
      '2027-03-31T17:30:00.000Z',
      '2027-04-07T17:30:00.000Z',
    ]);
  });

  test('moving the first Tuesday to the first Wednesday gives the first Wednesday of every month', async () => {
    const [first] = await createSeries({
      startsAt: '2027-08-03T18:00:00Z',
      endsAt: '2027-08-03T19:00:00Z',
      recurrence: { frequency: 'monthly', until: '2027-11-30' },
    });

    await fixture
      .putItem('events', first, { startsAt: '2027-08-04T18:00:00Z', endsAt: '2027-08-04T19:00:00Z' })
      .query({ scope: 'later' })
      .expect(200);

    expect(await listFieldValues('startsAt')).toEqual([
      '2027-08-04T18:00:00.000Z',
      '2027-09-01T18:00:00.000Z',
      '2027-10-06T18:00:00.000Z',
      '2027-11-03T19:00:00.000Z',
    ]);
  });

  test('renaming all later dates keeps the details that one date was given', async () => {
    const series = await createSeries();
    const ownDetails = { description: 'Guest speaker', endsAt: '2027-03-30T21:00:00.000Z' };
    await fixture.putItem('events', series[2], ownDetails).expect(200);

    await fixture.putItem('events', series[0], { title: 'Renamed' }).query({ scope: 'later' }).expect(200);

    expect((await fixture.listPublicItems('events'))[2]).toMatchObject({ ...ownDetails, title: 'Renamed' });
  });

  test('editing all later dates leaves a cancelled date cancelled', async () => {
    const series = await createSeries();
    await fixture.putItem('events', series[2], { status: 'cancelled' }).expect(200);

    await fixture.putItem('events', series[0], { title: 'Renamed' }).query({ scope: 'later' }).expect(200);

    expect(await listFieldValues('status')).toEqual(['published', 'published', 'cancelled', 'published']);
  });

  test.each([
    ['one', 3],
    ['later', 1],
  ])('deleting the second date with scope %s leaves %i', async (scope, expectedCount) => {
    const series = await createSeries();

    await fixture.deleteItem('events', series[1]).query({ scope }).expect(204);

    expect(await listFieldValues('id')).toHaveLength(expectedCount);
  });

  test('is announced once on publication and once on cancellation, and not on an edit', async () => {
    const live = await fixture.openLiveConnection();
    const [first] = await createSeries();

    const { body: edited } = await fixture.putItem('events', first, { title: 'Renamed' }).query({ scope: 'later' });
    await fixture.putItem('events', edited, { status: 'cancelled' }).query({ scope: 'later' }).expect(200);

    const announcements = (await live.drainMessages()).filter(({ type }) => type === 'announcement');
    expect(announcements).toMatchObject([{ reason: 'published' }, { reason: 'cancelled' }]);
  });

  test('cancelling all later dates cancels every occurrence', async () => {
    const [first] = await createSeries();

    await fixture.putItem('events', first, { status: 'cancelled' }).query({ scope: 'later' }).expect(200);

    expect(await listFieldValues('status')).toEqual(Array(4).fill('cancelled'));
  });
});
