import type { DemoCommunity } from '../demo-community';
import { drawGlenorrinBadge } from '../illustrations/badge';
import { GLENORRIN_ALERTS } from './alerts';
import { GLENORRIN_CONTACTS } from './contacts';
import { GLENORRIN_EVENTS } from './events';
import { GLENORRIN_NEWS } from './news';
import { GLENORRIN_PLACES } from './places';

export const GLENORRIN: DemoCommunity = {
  details: {
    slug: 'glenorrin',
    name: 'Glenorrin',
    area: 'Aberdeenshire, AB36',
    nation: 'scotland',
    centreLat: 57.2,
    centreLng: -3.07,
  },
  drawLogo: drawGlenorrinBadge,
  news: GLENORRIN_NEWS,
  places: GLENORRIN_PLACES,
  events: GLENORRIN_EVENTS,
  contacts: GLENORRIN_CONTACTS,
  alerts: GLENORRIN_ALERTS,
};
