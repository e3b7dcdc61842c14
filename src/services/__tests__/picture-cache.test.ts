import { Paths } from 'expo-file-system';

import { COMMUNITY_ID } from '@test/builders/content';
import { FakePushService } from '@test/fakes/fake-push-service';
import { limitStorage, removeStorageLimit } from '@test/phone/storage-quota';

import { setAppServices } from '../app-services';
import { writeEssentialValue } from '../content-cache';
import { PICTURE_TIMEOUT_MS, resolvePictureUri, syncPictures } from '../picture-cache';
import { pictureStorage } from '../picture-cache/picture-storage';

const SERVER_URL = 'https://bellcote.test';
const [FIRST_PATH, SECOND_PATH] = ['/media/first.webp', '/media/second.webp'];
const fetchMock = jest.fn();

function buildResponse(contentType = 'image/webp') {
  return { ok: true, headers: new Map([['content-type', contentType]]), arrayBuffer: async () => new ArrayBuffer(8) };
}

/** Makes the next request wait until it is aborted or the returned function is called. */
function delayNextResponse() {
  let resolveResponse: (response: object) => void;
  fetchMock.mockImplementationOnce(
    (_url, { signal }) =>
      new Promise((resolve, reject) => {
        resolveResponse = resolve;
        signal.addEventListener('abort', reject);
      })
  );
  return () => resolveResponse(buildResponse());
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppServices({ serverUrl: SERVER_URL, pushService: new FakePushService() });
  globalThis.fetch = fetchMock.mockReset().mockImplementation(async () => buildResponse());
});

afterEach(async () => {
  removeStorageLimit();
  await syncPictures(COMMUNITY_ID, []);
});

test('a saved picture is read from the device', async () => {
  await syncPictures(COMMUNITY_ID, [FIRST_PATH]);
  expect(await resolvePictureUri(COMMUNITY_ID, FIRST_PATH)).toMatch(/^file:/);
  expect(await resolvePictureUri(COMMUNITY_ID, SECOND_PATH)).toBe(SERVER_URL + SECOND_PATH);
});

test('a picture that is no longer used is removed', async () => {
  await syncPictures(COMMUNITY_ID, [FIRST_PATH, SECOND_PATH]);
  await syncPictures(COMMUNITY_ID, [SECOND_PATH]);
  expect(await pictureStorage.listPaths(COMMUNITY_ID)).toEqual([SECOND_PATH]);
});

test('a captive portal page is not saved as a picture', async () => {
  fetchMock.mockResolvedValueOnce(buildResponse('text/html'));
  await syncPictures(COMMUNITY_ID, [FIRST_PATH, SECOND_PATH]);
  expect(await pictureStorage.listPaths(COMMUNITY_ID)).toEqual([SECOND_PATH]);
});

test('a download that hangs times out, and the rest continue', async () => {
  delayNextResponse();
  const completion = syncPictures(COMMUNITY_ID, [FIRST_PATH, SECOND_PATH]);
  await jest.advanceTimersByTimeAsync(PICTURE_TIMEOUT_MS);
  await completion;
  expect(await pictureStorage.listPaths(COMMUNITY_ID)).toEqual([SECOND_PATH]);
});

test('another sync does not restart a download', async () => {
  const releaseResponse = delayNextResponse();
  void syncPictures(COMMUNITY_ID, [FIRST_PATH]);
  await jest.advanceTimersByTimeAsync(0);
  const completion = syncPictures(COMMUNITY_ID, [FIRST_PATH]);
  releaseResponse();
  await completion;
  expect(fetchMock).toHaveBeenCalledTimes(1);
  expect(await pictureStorage.listPaths(COMMUNITY_ID)).toEqual([FIRST_PATH]);
});

test('a download that completes during an unfollow stores no file', async () => {
  const releaseResponse = delayNextResponse();
  void syncPictures(COMMUNITY_ID, [FIRST_PATH]);
  await jest.advanceTimersByTimeAsync(0);
  releaseResponse();
  await syncPictures(COMMUNITY_ID, []);
  expect(await pictureStorage.listPaths(COMMUNITY_ID)).toEqual([]);
});

test('pictures are evicted for an essential value when the disk is full', async () => {
  await syncPictures(COMMUNITY_ID, [FIRST_PATH]);
  limitStorage(0);
  writeEssentialValue('key', 'value');
  expect(await pictureStorage.listPaths(COMMUNITY_ID)).toEqual([]);
});

test('nothing is downloaded while the disk is nearly full', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(1024);
  await syncPictures(COMMUNITY_ID, [FIRST_PATH]);
  expect(fetchMock).not.toHaveBeenCalled();
});
