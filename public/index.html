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
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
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
      html [role='heading']:focus-visible {
        outline: none;
        box-shadow: none;
      }
      /* Forced colours replace the fill behind an icon, but not the icon's own stroke. */
      @media (forced-colors: active) {
        svg[viewBox='0 0 24 24'] * {
          stroke: CanvasText;
        }
      }
      /* Shown until React replaces the content of #root. The colours are the palette's page, title and hero-raised. */
      #splash {
        display: flex;
        flex: 1;
        flex-direction: column;
        align-items: center;
        justify-content: center;
        gap: 16px;
        padding: 16px;
        background: #f9fafb;
        color: #101828;
        fill: #475569;
        font:
          1.5rem Inter-SemiBold,
          system-ui,
          sans-serif;
        text-align: center;
      }
      #splash noscript {
        max-width: 24rem;
        font:
          1rem/1.5 Inter-Regular,
          system-ui,
          sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          background: #101828;
          color: #f3f4f6;
          fill: #364763;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="splash">
        <svg width="88" height="88" viewBox="-10 -10 84 84" aria-hidden="true">
          <rect x="-10" y="-10" width="84" height="84" rx="20" />
          <path
            fill="#fff"
            d="M30.1 6.7a3 3 0 0 1 3.8 0l24 20a3 3 0 0 1-3.8 4.6L32 12.9 9.9 31.3a3 3 0 0 1-3.8-4.6zM27 52.5h10a5 5 0 0 1-10 0z"
          />
          <path
            fill="#e9b44c"
            d="M32 19.5a2.5 2.5 0 0 1 2.5 2.5v1.3c4.7 1.1 7.5 5 7.8 10.2.3 5.6 1.3 9.2 5.2 12.7 1.5 1.4.6 3.8-1.4 3.8H17.9c-2 0-2.9-2.4-1.4-3.8 3.9-3.5 4.9-7.1 5.2-12.7.3-5.2 3.1-9.1 7.8-10.2V22a2.5 2.5 0 0 1 2.5-2.5z"
          />
        </svg>
        Bellcote
        <noscript
          >This app needs JavaScript. Your community's poster has the address of a page that works without it.</noscript
        >
      </div>
    </div>
  </body>
</html>
