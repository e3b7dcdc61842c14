import { toString as renderQrCode } from 'qrcode';

import { i18n } from '@/lib/i18n';
import { html, type TrustedHtml, trustHtml } from '@domain/common/html';
import { palettes } from '@domain/common/palette';
import { buildPublicPageUrl } from '@domain/communities/join-code';
import type { Community } from '@domain/communities/schema';

import { renderVillageIllustration } from './poster-illustration';

const LONG_NAME_LENGTH = 22;
const STEP_NAMES = ['scan', 'follow', 'enable'] as const;

const colors = palettes.light;

// The page is 1 mm shorter than A4, because rounding would otherwise add a blank second page.
const STYLES = trustHtml(`<style>
  @font-face { font-family: Inter; font-display: swap; src: url(/fonts/Inter-Regular.woff2) }
  @font-face { font-family: Inter; font-display: swap; font-weight: 600; src: url(/fonts/Inter-SemiBold.woff2) }
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body { display: flex; flex-direction: column; width: 210mm; height: 296mm; color: ${colors.body};
    font: 12pt/1.35 Inter, system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
  main { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: space-between;
    gap: 4mm; min-height: 0; padding: 14mm 16mm 3mm }
  h1, strong { color: ${colors.title}; font-weight: 600 }
  h1 { font-size: 44pt; line-height: 1.1; letter-spacing: -0.02em }
  h1.long { font-size: 26pt }
  header img { width: 20mm; height: 20mm; border-radius: 4mm; object-fit: contain }
  header p { margin-top: 3mm; font-size: 19pt }
  .code { flex: 0 1 98mm; min-height: 0; aspect-ratio: 1; padding: 2mm; border: 1.5mm solid ${colors.brass};
    border-radius: 8mm }
  .code svg { display: block; height: 100% }
  .address { font-size: 14pt }
  ol { display: flex; gap: 8mm; width: 100%; list-style: none }
  li { flex: 1 }
  li strong { display: block; font-size: 15pt }
  li .number { width: 10mm; margin: 0 auto 2mm; border: 0.6mm solid ${colors.hero}; border-radius: 50%;
    line-height: 8.8mm }
  .note { font-size: 10.5pt }
  body > svg { flex: none; width: 210mm; height: 46mm }
</style>`);

/** An A4 page whose QR code holds the public page's address, which any phone camera can open. */
export async function buildJoinPoster(community: Community, serverUrl: string): Promise<TrustedHtml> {
  const { name, slug, logoUrl } = community;
  const pageUrl = buildPublicPageUrl(serverUrl, slug);
  // Level Q still decodes with a quarter of the code damaged, as happens on an outdoor noticeboard.
  const qrCodeSvg = await renderQrCode(pageUrl, { type: 'svg', errorCorrectionLevel: 'Q' });
  const steps = STEP_NAMES.map(
    (step, index) =>
      html`<li>
        <strong class="number">${index + 1}</strong>
        <strong>${i18n.t(`manage.poster.steps.${step}.title`)}</strong>
        ${i18n.t(`manage.poster.steps.${step}.text`)}
      </li>`
  );

  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${i18n.t('manage.poster.documentTitle', { name })}</title>
        ${STYLES}
      </head>
      <body>
        <main>
          <header>
            ${logoUrl && html`<img src="${serverUrl + logoUrl}" alt="" />`}
            <h1 class="${name.length > LONG_NAME_LENGTH && 'long'}">${name}</h1>
            <p>${i18n.t('manage.poster.tagline')}</p>
          </header>
          <div class="code">${trustHtml(qrCodeSvg)}</div>
          <p class="address">
            ${i18n.t('manage.poster.addressIntroduction')} <strong>${pageUrl.replace(/^https:\/\//, '')}</strong>
          </p>
          <ol>
            ${steps}
          </ol>
          <p class="note">${i18n.t('manage.poster.privacy')}<br />${i18n.t('manage.poster.emergency')}</p>
        </main>
        ${renderVillageIllustration()}
      </body>
    </html>`;
}
