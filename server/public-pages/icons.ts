import {
  AlarmSmoke,
  Backpack,
  BedDouble,
  CircleCheck,
  CloudLightning,
  Coffee,
  DropletOff,
  Flame,
  HeartPulse,
  Info,
  ListChecks,
  type LucideIconData,
  MapPin,
  OctagonAlert,
  Snowflake,
  ThermometerSun,
  TriangleAlert,
  Users,
  WavesArrowUp,
  ZapOff,
} from '@lucide/icons';

import type { DisplaySeverity } from '@domain/alerts/state';
import { html, type TrustedHtml, trustHtml } from '@domain/common/html';
import type { Tone } from '@domain/common/palette';
import type { GuidanceIcon } from '@domain/guidance/schema';
import type { PlaceCategory } from '@domain/places/schema';

export interface Appearance {
  icon: LucideIconData;
  tone: Tone;
}

// These match the app's choices, whose icons are React Native components.

export const ALERT_APPEARANCES: Record<DisplaySeverity, Appearance> = {
  urgent: { icon: OctagonAlert, tone: 'urgent' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  info: { icon: Info, tone: 'info' },
  all_clear: { icon: CircleCheck, tone: 'good' },
};

export const PLACE_APPEARANCES: Record<PlaceCategory, Appearance> = {
  defibrillator: { icon: HeartPulse, tone: 'urgent' },
  meeting_point: { icon: Users, tone: 'good' },
  warm_space: { icon: Coffee, tone: 'warning' },
  shelter: { icon: BedDouble, tone: 'violet' },
  other: { icon: MapPin, tone: 'neutral' },
};

export const GUIDANCE_APPEARANCES: Record<GuidanceIcon, Appearance> = {
  power: { icon: ZapOff, tone: 'warning' },
  flood: { icon: WavesArrowUp, tone: 'info' },
  storm: { icon: CloudLightning, tone: 'violet' },
  cold: { icon: Snowflake, tone: 'info' },
  heat: { icon: ThermometerSun, tone: 'warning' },
  water: { icon: DropletOff, tone: 'info' },
  gas: { icon: AlarmSmoke, tone: 'violet' },
  fire: { icon: Flame, tone: 'urgent' },
  kit: { icon: Backpack, tone: 'good' },
  general: { icon: ListChecks, tone: 'neutral' },
};

/** Smaller than the library's own SVG: it drops the random keys, and the style sheet sets the stroke. */
export function renderIcon(icon: LucideIconData): TrustedHtml {
  const shapes = icon.node.map(([tagName, { key, ...attributes }]) => {
    const attributeTexts = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    return trustHtml(`<${tagName} ${attributeTexts.join(' ')}/>`);
  });
  return html`<svg viewBox="0 0 24 24" aria-hidden="true">${shapes}</svg>`;
}

export function renderIconTile({ icon, tone }: Appearance): TrustedHtml {
  return html`<span class="tile ${tone}">${renderIcon(icon)}</span>`;
}
