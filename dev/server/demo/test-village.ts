import type { DemoCommunity } from './demo-community';

/** Holds only the starter guidance, so that tests and developers see every empty state. */
export const TEST_VILLAGE: DemoCommunity = {
  details: {
    slug: 'testvillage',
    name: 'Test Village',
    area: 'Shropshire, SY7',
    nation: 'england',
    centreLat: 52.45,
    centreLng: -2.9,
  },
  news: [],
  places: [],
  events: [],
  contacts: [],
  alerts: [],
};
