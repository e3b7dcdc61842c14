<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/fonts/Inter-Regular.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/Inter-SemiBold.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.woff2) format('woff2');
        font-display: swap;
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/fonts/Inter-SemiBold.woff2) format('woff2');
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      html :focus-visible {
        outline: 3px solid rgb(var(--info-ink));
        outline-offset: -3px;
        box-shadow: inset 0 0 0 5px rgb(var(--card));
      }
    </style>
  </head>
  <body>
    <noscript
      >Bellcote needs JavaScript. Your community's poster has the address of a page that works without it.</noscript
    >
    <div id="root"></div>
  </body>
</html>
