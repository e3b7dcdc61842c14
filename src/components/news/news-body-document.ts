import { z } from 'zod/v3';

import type { Palette } from '@domain/common/palette';
import { buildNewsBodyCss, NEWS_BODY_CLASS } from '@domain/news/body-style';

const ROOT_FONT_SIZE = 16;

export const bodyMessageSchema = z.union([
  z.object({ height: z.number().finite().nonnegative() }),
  z.object({ url: z.string().regex(/^(https?|mailto|tel):/i) }),
]);

/**
 * Reports the body's height and tapped links. The web view injects it, which the content security policy does not
 * restrict. Links are intercepted here because Android allows a navigation if the app is slow to refuse it.
 */
export const BODY_BRIDGE_SCRIPT = `(() => {
  const sendMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  new ResizeObserver(() => sendMessage({ height: Math.ceil(document.body.getBoundingClientRect().height) }))
    .observe(document.body);
  document.addEventListener('click', (event) => {
    const link = event.target.closest('a');
    if (!link) return;
    event.preventDefault();
    sendMessage({ url: link.href });
  });
})(); true;`;

/** A self-contained page whose policy forbids every script and request. */
export function buildBodyDocument(bodyHtml: string, palette: Palette, fontScale: number, fontFaceCss: string): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>
${fontFaceCss}
html{font-size:${ROOT_FONT_SIZE * fontScale}px;background:${palette.page};-webkit-text-size-adjust:none}
body{margin:0;font-family:Inter,system-ui,sans-serif}
${buildNewsBodyCss((token) => palette[token])}
</style>
</head>
<body class="${NEWS_BODY_CLASS}">${bodyHtml}</body>
</html>`;
}
