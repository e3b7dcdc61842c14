import type { DemoAlert } from '../demo-community';

export const GLENORRIN_ALERTS: DemoAlert[] = [
  {
    severity: 'info',
    title: 'Water off in School Lane for repairs',
    hoursAgo: 18 * 24,
    durationMinutes: 6 * 60,
    message:
      'A burst main is being repaired, which should take about four hours. There is bottled water in the hall porch.',
  },
  {
    severity: 'urgent',
    title: 'River rising fast: leave Mill Wynd now',
    hoursAgo: 9 * 24,
    message:
      'The Orrin is over its bank at the mill. If you live in Mill Wynd, go to the school now and take your medicines. Do not walk or drive through the water. If you are trapped, call 999.',
  },
  {
    severity: 'warning',
    type: 'update',
    title: 'River has peaked, but Mill Wynd is still closed',
    hoursAgo: 9 * 24 - 7,
    message:
      'The water is falling slowly and everyone is accounted for. Please do not go home yet. The school has beds and hot food.',
  },
  {
    severity: 'info',
    type: 'all_clear',
    title: 'Mill Wynd is open again',
    hoursAgo: 8 * 24 + 3,
    durationMinutes: 12 * 60,
    message:
      'The river is back within its banks and you can go home. If water got in, leave the electricity off until it has been checked.',
  },
  {
    severity: 'warning',
    title: 'Power cut east of the Square',
    hoursAgo: 0.7,
    durationMinutes: 3 * 24 * 60,
    message:
      'The village hall is open with hot food and phone charging. A tree has brought down the line on the Easter Orrin road, so stay well away from it. Repairs may take two days. Please check on your neighbours. For a lift to the hall, call Morag on 07700 900101.',
  },
  {
    severity: 'warning',
    state: 'draft',
    title: 'Glen road closed by snow',
    hoursAgo: 0.5,
    message:
      'The road is closed in both directions. Please do not try to get through. If you are expecting a carer or medicines, call Euan on 07700 900103.',
  },
];
