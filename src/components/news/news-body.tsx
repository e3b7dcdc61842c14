import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { usePalette } from '@/hooks/use-palette';
import { openLink } from '@/stores/device-actions';

import { BODY_BRIDGE_SCRIPT, bodyMessageSchema, buildBodyDocument } from './news-body-document';
import { useFontFaceCss } from './use-font-face-css';

const INITIAL_HEIGHT = 240;

export function NewsBody({ bodyHtml }: { bodyHtml: string }): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const fontFaceCss = useFontFaceCss();
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  // The system may end the web view's process to free memory, which leaves it blank until it is remounted.
  const [mountCount, setMountCount] = useState(0);

  function handleMessage(event: WebViewMessageEvent): void {
    const message = bodyMessageSchema.safeParse(JSON.parse(event.nativeEvent.data)).data;
    if (!message) return;
    if ('url' in message) openLink(message.url);
    else setHeight(message.height);
  }

  if (fontFaceCss === undefined) return <View style={{ height }} />;
  return (
    <WebView
      key={mountCount}
      testID="news-body"
      source={{ html: buildBodyDocument(bodyHtml, palette, fontScale, fontFaceCss) }}
      injectedJavaScript={BODY_BRIDGE_SCRIPT}
      onMessage={handleMessage}
      // The library hands any URL outside this list to the system, without asking the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={() => setMountCount(mountCount + 1)}
      onRenderProcessGone={() => setMountCount(mountCount + 1)}
      // The document already applies `fontScale`, which Android would otherwise apply again.
      textZoom={100}
      scrollEnabled={false}
      showsVerticalScrollIndicator={false}
      overScrollMode="never"
      allowsLinkPreview={false}
      containerStyle={{ flex: 0, height }}
      style={{ backgroundColor: palette.page }}
    />
  );
}
