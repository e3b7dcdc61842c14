import { html, type TrustedHtml } from '@domain/common/html';
import { palettes } from '@domain/common/palette';

const colors = palettes.light;

function renderCottage(x: number, y: number): TrustedHtml {
  return html`<g transform="translate(${x} ${y})">
    <path d="M0 0v-7h16v7z" fill="${colors.card}" />
    <path d="M-1-7l2.5-5H11v-2h2v2h1.5L17-7zM6.8 0v-4.5h2.4V0z" fill="${colors.hero}" />
    <path d="M2-5h2.6v2.4H2zm9.4 0H14v2.4h-2.6z" fill="${colors.brass}" />
  </g>`;
}

function renderTree(x: number, y: number): TrustedHtml {
  return html`<path
    transform="translate(${x} ${y})"
    d="M-.5 0v-2H-4l2.5-4.5H-3L0-13l3 6.5H1.5L4-2H.5v2z"
    fill="${colors.good}"
  />`;
}

/** Hills, cottages and a hall with a bellcote, 210 by 46 mm. SVG fills print even where backgrounds are turned off. */
export function renderVillageIllustration(): TrustedHtml {
  return html`<svg viewBox="0 0 210 46" aria-hidden="true">
    <path d="M0 18q30-16 62-3t70-1 78 2v30H0z" fill="${colors['neutral-tint']}" />
    <path d="M0 28q50-12 105-4t105-3v25H0z" fill="${colors['on-hero-muted']}" />
    ${[renderCottage(30, 40), renderCottage(62, 39), renderCottage(132, 39), renderCottage(166, 40)]}
    ${[renderTree(14, 41), renderTree(22, 40), renderTree(54, 39), renderTree(157, 39), renderTree(194, 41)]}
    <g transform="translate(105 39)">
      <path
        d="M-13 0v-14l8.5-6.5V-31L0-34.5 4.5-31v10.5L13-14V0z"
        fill="${colors.card}"
        stroke="${colors.hero}"
        stroke-width="0.5"
      />
      <path
        d="M-15-12.5l10.5-8M15-12.5l-10.5-8M-6-30l6-5 6 5"
        fill="none"
        stroke="${colors.hero}"
        stroke-width="1.6"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
      <path d="M-3 0v-7a3 3 0 0 1 6 0v7zM-.8-23.6a.8.8 0 0 0 1.6 0z" fill="${colors.hero}" />
      <path
        d="M-3-24q1.2-1.2 1.2-3.6a1.8 1.8 0 0 1 3.6 0q0 2.4 1.2 3.6zM-9.5-4v-4.5a1.5 1.5 0 0 1 3 0V-4zm16 0v-4.5a1.5 1.5 0 0 1 3 0V-4z"
        fill="${colors.brass}"
      />
    </g>
    <path d="M0 41q105-5.5 210 0v5H0z" fill="${colors.hero}" />
  </svg>`;
}
