import iconSet from '@iconify-json/lucide/icons.json';

import type { DisplaySeverity } from '@domain/alerts/state';
import { html, type TrustedHtml, trustHtml } from '@domain/common/html';
import type { Tone } from '@domain/common/palette';
import type { GuidanceIcon } from '@domain/guidance/schema';
import type { PlaceCategory } from '@domain/places/schema';

type IconName = keyof typeof iconSet.icons;

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

// These match the app's icons, which are React Native components.
export const ALERT_ICON_NAMES: Record<DisplaySeverity, IconName> = {
  urgent: 'siren',
  warning: 'triangle-exclamation-point',
  info: 'info',
  all_clear: 'circle-check',
};

export const PLACE_ICON_NAMES: Record<PlaceCategory, IconName> = {
  defibrillator: 'heart-pulse',
  meeting_point: 'users',
  warm_space: 'coffee',
  shelter: 'bed-double',
  other: 'map-pin',
};

export const GUIDANCE_ICON_NAMES: Record<GuidanceIcon, IconName> = {
  power: 'zap-off',
  flood: 'waves-arrow-up',
  storm: 'cloud-lightning',
  cold: 'snowflake',
  heat: 'thermometer-sun',
  water: 'droplet-off',
  gas: 'alarm-smoke',
  fire: 'flame',
  kit: 'backpack',
  general: 'list-checks',
};

export function renderIcon(name: IconName): TrustedHtml {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true">${trustHtml(iconSet.icons[name].body)}</svg>`;
}

export function renderIconTile({ icon, tone }: Appearance): TrustedHtml {
  return html`<span class="tile ${tone}">${renderIcon(icon)}</span>`;
}
