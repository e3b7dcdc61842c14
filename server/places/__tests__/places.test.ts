import { HOUR_MS } from '@domain/common/durations';
import { setUpCommunityFixture, START_TIME } from '@test/server/community-fixture';

const fixture = setUpCommunityFixture();

function putStatus(place, body: object) {
  return fixture.editor.client.put(`${fixture.path}/places/${place.id}/status`).send(body).expect(200);
}

test('a place more than 50 km out is refused with its distance and the likely causes', async () => {
  const { body } = await fixture.postItem('places', { lng: 3.07 }).expect(409, /place_too_far/);

  expect(body.error.message).toMatch(/370 km .* swapped.* minus/);
});

test('a confirmed distant place needs confirming again only when it moves', async () => {
  const place = await fixture.createItem('places', { lng: 3.07, confirmDistance: true });

  await fixture.putItem('places', place, { lng: 4 }).expect(409, /place_too_far/);
  await fixture.putItem('places', place, { name: 'Renamed' }).expect(200);
});

test('deleting a linked place first states how many events use it', async () => {
  const place = await fixture.createItem('places');
  await fixture.createItem('events', { placeId: place.id });
  await fixture.createItem('events', { placeId: place.id });

  await fixture.deleteItem('places', place).expect(409, /place_has_events.*2 events/);
});

test('a confirmed delete unlinks events and fills their empty location text', async () => {
  const place = await fixture.createItem('places');
  await fixture.createItem('events', { placeId: place.id });
  await fixture.createItem('events', { placeId: place.id, locationText: 'Back room' });
  expect(await fixture.listPublicItems('events')).toMatchObject([{ placeId: place.id }, { placeId: place.id }]);

  await fixture.deleteItem('places', place).query({ confirm: true }).expect(204);

  expect(await fixture.listPublicItems('events')).toMatchObject([
    { placeId: null, locationText: 'Village hall' },
    { placeId: null, locationText: 'Back room' },
  ]);
});

test('a status keeps the time it was set through a later edit', async () => {
  const { body: place } = await putStatus(await fixture.createItem('places'), {
    status: 'open',
    statusNote: 'Hot food',
  });
  fixture.server.advanceClock(HOUR_MS);

  await fixture.putItem('places', place, { name: 'Renamed' }).expect(200);

  expect(await fixture.listPublicItems('places')).toMatchObject([
    { status: 'open', statusNote: 'Hot food', statusSetAt: START_TIME },
  ]);
});

test('clearing a status clears its note and time', async () => {
  const { body: place } = await putStatus(await fixture.createItem('places'), { status: 'full' });

  const { body } = await putStatus(place, { status: null, statusNote: 'Hot food' });

  expect(body).toMatchObject({ status: null, statusNote: null, statusSetAt: null });
});
