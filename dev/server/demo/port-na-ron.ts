import type { DemoCommunity } from './demo-community';
import { drawHarbourScene } from './illustrations/countryside-scenes';

/** Exercises an accented name, Northern Ireland's numbers and a community with no logo. */
export const PORT_NA_RON: DemoCommunity = {
  details: {
    slug: 'port-na-ron',
    name: 'Port na Rón',
    area: 'County Antrim, BT44',
    nation: 'northern_ireland',
    centreLat: 55.1,
    centreLng: -6.05,
  },
  news: [
    {
      title: 'The harbour wall is mended and the boats are back',
      hoursAgo: 30,
      drawImage: drawHarbourScene,
      imageDescription: 'Fishing boats in a harbour, below a row of painted cottages and a lighthouse',
      bodyHtml: `<p>All nine boats are back on their moorings after five months up the coast. The new wall is half a metre higher and has a handrail along its whole length.</p>
<p><strong>The pier gate will be locked in a gale.</strong> Skippers can <a href="https://example.org/port-na-ron/harbour">ask the harbour office for a key</a>.</p>`,
    },
    {
      title: 'Please give the seals some room',
      hoursAgo: 6 * 24,
      bodyHtml: `<p>Thirty-one grey seals were counted on the north strand last week, the most in ten years.</p>
<ul><li>Keep dogs on a lead past the slipway.</li><li>Watch from the path, not the sand.</li><li>If a seal looks hurt, tell the harbour office.</li></ul>`,
    },
  ],
  places: [
    {
      name: 'Parish Hall',
      category: 'warm_space',
      offsetMetres: [-80, 60],
      accessNotes: 'Ramp at the side door. The kitchen works in a power cut.',
      openingHours: '10am to 4pm on weekdays',
    },
    {
      name: 'Harbour defibrillator',
      category: 'defibrillator',
      offsetMetres: [150, -30],
      accessNotes: 'On the wall of the harbour office. Call 999 for the code.',
      openingHours: 'At all times',
    },
    {
      name: 'Chapel car park',
      category: 'meeting_point',
      offsetMetres: [-260, 180],
      accessNotes: 'On high ground. Come here if Shore Street floods.',
    },
    {
      name: 'Hurling Club',
      category: 'shelter',
      offsetMetres: [-340, -220],
      accessNotes: 'Showers and 25 camp beds, all on one level.',
      openingHours: 'Opens when an alert says so',
    },
  ],
  events: [
    {
      title: 'Beach clean',
      category: 'activity',
      description: 'Bags and litter pickers are provided, with tea and wheaten bread afterwards.',
      schedule: { type: 'timed', dayOffset: 2, startTime: '10:00', endTime: '12:00' },
      locationText: 'The slipway',
      organiser: 'Port na Rón Community Association',
    },
    {
      title: 'Céilí and supper',
      category: 'event',
      description: 'To welcome the boats home. £5 at the door, and children go free.',
      schedule: { type: 'timed', dayOffset: 9, startTime: '19:30', endTime: '23:00' },
      placeName: 'Parish Hall',
      organiser: 'Port na Rón Community Association',
    },
  ],
  contacts: [
    {
      name: 'Emergency coordinator, Siobhán McAuley',
      category: 'Help in an emergency',
      phone: '07700 900201',
      description: 'Opens the hall and the hurling club.',
    },
    {
      name: 'Harbour office',
      category: 'Local services',
      phone: '028 9649 6010',
      web: 'https://example.org/port-na-ron/harbour',
    },
    {
      name: 'Shore Street Surgery',
      category: 'Local services',
      phone: '028 9649 6020',
      description: '8:30am to 6pm on weekdays.',
    },
  ],
  alerts: [
    {
      severity: 'warning',
      title: 'High tide and gales: keep off the pier',
      hoursAgo: 12 * 24,
      message: 'Waves are expected over Shore Street at high tide. Please move cars to the chapel car park.',
    },
  ],
};
