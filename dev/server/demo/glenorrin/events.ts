import type { DemoEvent } from '../demo-community';

export const GLENORRIN_EVENTS: DemoEvent[] = [
  {
    title: 'Warm room and phone charging',
    category: 'activity',
    description: 'The generator is on and so is the kettle. Bring your charger, a flask and a neighbour.',
    schedule: { type: 'inProgress', durationHours: 6 },
    placeName: 'Village Hall',
    organiser: 'Glenorrin Resilience Group',
  },
  {
    title: 'Market in the Square',
    category: 'event',
    description:
      'Fourteen stalls of bread, cheese, vegetables and crafts. Bring a bag. If it is wet, we move into the hall.',
    schedule: { type: 'timed', dayOffset: 1, startTime: '09:30', endTime: '13:00' },
    placeName: 'The Square',
    organiser: 'Glenorrin Development Trust',
  },
  {
    title: 'Lantern-making workshop',
    category: 'activity',
    description:
      'Willow, tissue paper and a great deal of glue. Everything is provided, but wear old clothes. Under-eights need an adult with them.',
    schedule: { type: 'timed', dayOffset: 2, startTime: '15:30', endTime: '17:30' },
    placeName: 'Glenorrin Primary School',
    organiser: 'Parent Council',
  },
  {
    title: 'Riverside health walk',
    category: 'activity',
    status: 'cancelled',
    description: 'Cancelled because fallen trees are blocking the path. We will set a new date once it is clear.',
    schedule: { type: 'timed', dayOffset: 3, startTime: '10:30', endTime: '11:30' },
    locationText: 'North end of the Old Bridge',
    organiser: 'Glenorrin Walkers',
  },
  {
    title: 'Community council meeting',
    category: 'meeting',
    description:
      'All residents are welcome.\n\nOn the agenda: the 20 mph limit for School Lane, the phone mast battery and the riverside path. Questions from the floor come first.',
    schedule: { type: 'timed', dayOffset: 3, startTime: '19:30', endTime: '21:00' },
    placeName: 'Village Hall',
    organiser: 'Glenorrin Community Council',
  },
  {
    title: 'Soup and a blether',
    category: 'activity',
    description:
      'Two soups, fresh bread and good company. It is free and there is no need to book. For a lift, call 07700 900104 the day before.',
    schedule: { type: 'timed', dayOffset: 4, startTime: '12:00', endTime: '14:00', weekCount: 6 },
    placeName: 'Village Hall',
    organiser: 'Good Neighbours',
  },
  {
    title: 'Learn CPR and try a defibrillator',
    category: 'activity',
    description:
      'A free, friendly session with practice dummies. It suits anyone over 10, and you can take part sitting down.',
    schedule: { type: 'timed', dayOffset: 5, startTime: '19:00', endTime: '20:30' },
    placeName: 'Kirk Hall',
    organiser: 'Glenorrin Resilience Group',
  },
  {
    title: 'Lantern walk',
    category: 'event',
    description:
      'Follow the piper from the school gate to the Old Bridge, then warm up with cocoa in the hall. Battery lights only, please.',
    schedule: { type: 'timed', dayOffset: 7, startTime: '18:00', endTime: '20:00' },
    placeName: 'Glenorrin Primary School',
    organiser: 'Parent Council',
  },
  {
    title: 'Orchard work day',
    category: 'activity',
    description: 'Come for an hour or stay all day. We have the tools and the baked potatoes; you bring the gloves.',
    schedule: { type: 'allDay', dayOffset: 8, dayCount: 1 },
    placeName: 'Community Orchard',
    organiser: 'Glenorrin Development Trust',
  },
  {
    title: 'Flood and snow wardens’ briefing',
    category: 'meeting',
    description: 'We will test the radios and share out the streets. New volunteers are very welcome.',
    schedule: { type: 'timed', dayOffset: 12, startTime: '19:00', endTime: '20:00' },
    placeName: 'Reading Room',
    organiser: 'Glenorrin Resilience Group',
  },
  {
    title: 'Glenorrin Fiddle Festival',
    category: 'event',
    description:
      'Three days of concerts, classes and late sessions. A ticket for everything is £25 from the shop. Under-16s go free.',
    schedule: { type: 'allDay', dayOffset: 14, dayCount: 3 },
    locationText: 'The hall, the kirk and the Orrin Arms',
    organiser: 'Orrin Fiddlers',
  },
  {
    title: 'Repair café',
    category: 'activity',
    description: 'Bring a broken lamp, a blunt spade or a torn jacket. We will check torches and radios too.',
    schedule: { type: 'timed', dayOffset: 20, startTime: '10:00', endTime: '13:00' },
    placeName: 'The Old Mill',
    organiser: 'The Shed',
  },
  {
    title: 'Family ceilidh',
    category: 'event',
    description: 'Every dance is called, so you need not know the steps. £8 at the door, with stovies at half time.',
    schedule: { type: 'timed', dayOffset: 22, startTime: '19:30', endTime: '23:30' },
    placeName: 'Village Hall',
    organiser: 'Hall Committee',
  },
  {
    title: 'Development trust annual meeting',
    category: 'meeting',
    description: 'Hear how the shop and the minibus did this year, and elect three directors.',
    schedule: { type: 'timed', dayOffset: 27, startTime: '19:00', endTime: '20:30' },
    placeName: 'Kirk Hall',
    organiser: 'Glenorrin Development Trust',
  },
  {
    title: 'Quiz night for the minibus fund',
    category: 'event',
    description: 'Teams of up to five, £3 each. Come on your own and we will find you a table.',
    schedule: { type: 'timed', dayOffset: 34, startTime: '20:00', endTime: '22:00' },
    placeName: 'Orrin Arms',
    organiser: 'Good Neighbours',
  },
];
