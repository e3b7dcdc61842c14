import sharp from 'sharp';

import { DAY_MS } from '@domain/common/durations';
import { IMAGE_MAX_BYTES } from '@domain/media/input';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { createTestCommunity } from '@test/server/fixtures';
import { createPlainImage } from '@test/server/images';

import { runMaintenance } from '../../maintenance';

const fixture = setUpCommunityFixture();

function postFile(data: Buffer, { editor, path } = fixture) {
  return editor.client.post(`${path}/media`).attach('file', data, 'photo.jpg');
}

async function uploadImage(community = fixture) {
  const response = await postFile(await createPlainImage().png().toBuffer(), community).expect(201);
  return response.body.url;
}

describe('a phone photo', () => {
  async function readServedMetadata() {
    const photo = await createPlainImage(4032, 3024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '57/1 12/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { body: upload } = await postFile(photo).expect(201);
    return sharp((await fixture.server.anonymous.get(upload.url)).body).metadata();
  }

  test('is served as an upright, resized WebP', async () => {
    expect(await readServedMetadata()).toMatchObject({ format: 'webp', width: 960, height: 1280 });
  });

  test('is served without EXIF data', async () => {
    expect((await readServedMetadata()).exif).toBeUndefined();
  });
});

test('an image is served as immutable', async () => {
  await fixture.server.anonymous.get(await uploadImage()).expect('Cache-Control', /immutable/);
});

test.each([
  ['an empty file', ''],
  ['text', 'not a picture'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
])('refuses %s', async (_name, content) => {
  await postFile(Buffer.from(content)).expect(400, /could not be read/);
});

test('refuses a truncated photo', async () => {
  const photo = await createPlainImage(1000, 1000).jpeg().toBuffer();

  await postFile(photo.subarray(0, photo.length / 2)).expect(400, /could not be read/);
});

test('refuses too many bytes', async () => {
  await postFile(Buffer.alloc(IMAGE_MAX_BYTES + 1)).expect(413, /20 MB/);
});

test('refuses a declared size over the limit without waiting for the body', async () => {
  await fixture.editor.client
    .post(`${fixture.path}/media`)
    .set({ 'Content-Type': 'multipart/form-data; boundary=x', 'Content-Length': String(10 * IMAGE_MAX_BYTES) })
    .expect(413, /20 MB/);
});

test('refuses too many pixels from the header alone', async () => {
  const photo = await createPlainImage().jpeg().toBuffer();
  const frameHeaderIndex = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(30_000, frameHeaderIndex + 5);
  photo.writeUInt16BE(30_000, frameHeaderIndex + 7);

  await postFile(photo).expect(400, /70 megapixels/);
});

test('news and logos accept only the community’s own uploads', async () => {
  const foreignUrl = await uploadImage(await createTestCommunity(fixture.server));

  for (const url of [foreignUrl, 'https://example.org/photo.jpg']) {
    await fixture.postItem('news', { imageUrl: url }).expect(400, /imageUrl/);
    await fixture.putCommunity({ logoUrl: url }).expect(400, /logoUrl/);
  }
});

describe('an image that loses a reference', () => {
  test('is deleted with its news item', async () => {
    const item = await fixture.createItem('news', { imageUrl: await uploadImage() });

    await fixture.deleteItem('news', item).expect(204);

    await fixture.server.anonymous.get(item.imageUrl).expect(404);
  });

  test('is deleted when it is removed from a news item', async () => {
    const item = await fixture.createItem('news', { imageUrl: await uploadImage() });

    await fixture.putItem('news', item, { imageUrl: null }).expect(200);

    await fixture.server.anonymous.get(item.imageUrl).expect(404);
  });

  test('is deleted when it stops being the logo', async () => {
    const logoUrl = await uploadImage();
    const { body: community } = await fixture.putCommunity({ logoUrl });

    await fixture.putCommunity({ ...community, logoUrl: null }).expect(200);

    await fixture.server.anonymous.get(logoUrl).expect(404);
  });

  test('stays while another item uses it', async () => {
    const item = await fixture.createItem('news', { imageUrl: await uploadImage() });
    await fixture.createItem('news', { imageUrl: item.imageUrl });

    await fixture.deleteItem('news', item).expect(204);

    await fixture.server.anonymous.get(item.imageUrl).expect(200);
  });
});

test('maintenance deletes only images that are unused and a week old', async () => {
  const [unusedUrl, draftUrl, logoUrl] = [await uploadImage(), await uploadImage(), await uploadImage()];
  await fixture.createItem('news', { imageUrl: draftUrl, status: 'draft' });
  await fixture.putCommunity({ logoUrl }).expect(200);
  fixture.server.advanceClock(8 * DAY_MS);
  const recentUrl = await uploadImage();

  runMaintenance(fixture.server.context);

  await fixture.server.anonymous.get(unusedUrl).expect(404);
  for (const url of [draftUrl, logoUrl, recentUrl]) await fixture.server.anonymous.get(url).expect(200);
});
