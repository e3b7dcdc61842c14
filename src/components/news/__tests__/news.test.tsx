import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openBrowserAsync } from 'expo-web-browser';
import { Dimensions, RefreshControl, Share } from 'react-native';
import { WebView } from 'react-native-webview';

import { getContentEntry } from '@/stores/content/store';
import { syncCommunity } from '@/stores/content/sync';
import { followCommunity, unfollowCommunity } from '@/stores/follows/actions';
import { loadOlderNews, useNewsArchiveStore } from '@/stores/news-archive';
import { launchAsFollower, setUpPhoneTests } from '@test/phone/phone-app';
import { publishItem } from '@test/server/publish-item';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const context = setUpPhoneTests();

afterEach(() => jest.mocked(openBrowserAsync).mockClear());

async function openNewsItem() {
  const item = await publishItem(context.village, 'news');
  await launchAsFollower(context.village, `/news/${item.id}`);
  await screen.findByTestId('news-body');
  return item;
}

function getBodyDocument() {
  return screen.getByTestId('news-body').props.source.html;
}

function postBodyMessage(message: object) {
  fireEvent(screen.getByTestId('news-body'), 'message', { nativeEvent: { data: JSON.stringify(message) } });
}

test('pull to refresh shows newly published news', async () => {
  await launchAsFollower(context.village, '/news');
  expect(screen.getByText('No news yet')).toBeVisible();

  await act(() => publishItem(context.village, 'news'));
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText('Hall roof repaired')).toBeOnTheScreen();
});

test('sharing sends the title and the public address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const item = await openNewsItem();
  fireEvent.press(screen.getByLabelText('Share this news'));
  expect(share).toHaveBeenCalledWith({ message: `${item.title}\n${context.server.url}/c/testvillage/news/${item.id}` });
});

describe('the web view', () => {
  test('gets the body in its document', async () => {
    const item = await openNewsItem();
    expect(getBodyDocument()).toContain(item.bodyHtml);
  });

  test('applies the system text size', async () => {
    await openNewsItem();
    expect(getBodyDocument()).toContain(`font-size:${16 * Dimensions.get('window').fontScale}px`);
  });

  test('forbids scripts and requests', async () => {
    await openNewsItem();
    expect(getBodyDocument()).toContain(`content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"`);
  });

  test('gets Inter inside its document', async () => {
    const readBase64 = jest.spyOn(File.prototype, 'base64').mockResolvedValue('SW50ZXI=');
    await openNewsItem();
    readBase64.mockRestore();
    expect(getBodyDocument()).toContain('src:url(data:font/ttf;base64,SW50ZXI=)');
  });

  test('takes the height that its document reports', async () => {
    await openNewsItem();
    postBodyMessage({ height: 812 });
    expect(screen.UNSAFE_getByType(WebView).props.containerStyle).toMatchObject({ height: 812 });
  });

  test('opens a tapped link in the in-app browser', async () => {
    await openNewsItem();
    postBodyMessage({ url: 'https://example.org/hall' });
    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/hall');
  });

  test('loads only its own document', async () => {
    await openNewsItem();
    const { onShouldStartLoadWithRequest } = screen.UNSAFE_getByType(WebView).props;
    expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);
  });
});

describe('older news', () => {
  let communityId: string;
  let expectedIds: string[];
  const getArchivedIds = () => useNewsArchiveStore.getState()[communityId]?.pages?.items.map(({ id }) => id);

  beforeEach(async () => {
    communityId = context.village.community.id;
    expectedIds = [];
    while (expectedIds.length < 52) expectedIds.unshift((await publishItem(context.village, 'news')).id);
    await followCommunity(context.village.community);
  });

  test('has no gap or duplicate after a refresh', async () => {
    await loadOlderNews(communityId);
    const newItem = await publishItem(context.village, 'news');
    await syncCommunity(communityId);
    expect(getArchivedIds()).toBeUndefined();

    await loadOlderNews(communityId);
    expect(getArchivedIds()).toEqual([newItem.id, ...expectedIds]);
  });

  test('stays out of the cache', async () => {
    await loadOlderNews(communityId);
    expect(getContentEntry(communityId, 'news').data).toHaveLength(50);
  });

  test('is discarded if it arrives after an unfollow', async () => {
    const completion = loadOlderNews(communityId);
    unfollowCommunity(communityId);
    await completion;
    expect(getArchivedIds()).toBeUndefined();
  });
});
