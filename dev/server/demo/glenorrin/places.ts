import type { DemoPlace } from '../demo-community';

// Main Street runs west to east through the centre, with the River Orrin about 250 m south of it.
// Side roads by east offset: Mill Wynd -420 and Bridge Road 120 run south; School Lane -150 and Kirk Brae 330 run north.
export const GLENORRIN_PLACES: DemoPlace[] = [
  {
    name: 'Village Hall',
    category: 'warm_space',
    offsetMetres: [-90, 32],
    accessNotes:
      'Level entrance, accessible toilet and hearing loop. A generator runs the heating and sockets. Dogs are welcome in the side room.',
    openingHours: '9am to 5pm on weekdays. In a power cut, 8am to 10pm every day.',
    statusReport: { status: 'open', statusNote: 'Hot food and phone charging', hoursAgo: 0.6 },
  },
  {
    name: 'Orrin Arms',
    category: 'warm_space',
    offsetMetres: [200, -26],
    accessNotes:
      'Log fire in the lounge, and no need to buy anything. Two steps at the front; the ramp is by the car park.',
    openingHours: '11am to 11pm every day',
    statusReport: { status: 'full', statusNote: 'No seats left. There is room at the hall', hoursAgo: 0.3 },
  },
  {
    name: 'Reading Room',
    category: 'warm_space',
    offsetMetres: [440, 28],
    accessNotes: 'Books, armchairs and free wi-fi. One low step, with a handrail.',
    openingHours: '10am to 4pm on Monday, Wednesday and Saturday',
    statusReport: { status: 'closed', statusNote: 'No heating until the power is back', hoursAgo: 1.2 },
  },
  {
    name: 'Shop defibrillator',
    category: 'defibrillator',
    offsetMetres: [62, 20],
    accessNotes: 'Yellow cabinet on the outside wall of the shop, left of the post box. Call 999 for the code.',
    openingHours: 'At all times',
  },
  {
    name: 'Phone box defibrillator',
    category: 'defibrillator',
    offsetMetres: [-520, 14],
    accessNotes:
      'In the red phone box at the west end of Main Street. The door is heavy. Call 999 for the cabinet code.',
    openingHours: 'At all times',
  },
  {
    name: 'School defibrillator',
    category: 'defibrillator',
    offsetMetres: [-136, 320],
    accessNotes: 'On the gatepost in School Lane, outside the fence. The cabinet is lit and not locked.',
    openingHours: 'At all times',
  },
  {
    name: 'Pavilion defibrillator',
    category: 'defibrillator',
    offsetMetres: [610, -90],
    accessNotes: 'Under the veranda of the pavilion in the Games Park. Call 999 for the code.',
    openingHours: 'At all times',
    statusReport: {
      status: 'out_of_service',
      statusNote: 'Waiting for new pads. The next nearest is at the shop',
      hoursAgo: 50,
    },
  },
  {
    name: 'Easter Orrin defibrillator',
    category: 'defibrillator',
    offsetMetres: [1480, 210],
    accessNotes: 'On the end wall of the steading at the farm road end, facing the main road. Call 999 for the code.',
    openingHours: 'At all times',
  },
  {
    name: 'The Square',
    category: 'meeting_point',
    offsetMetres: [0, -12],
    accessNotes:
      'The main meeting point. Gather at the war memorial. When phones are down, news is pinned to the noticeboard at 10am and 4pm.',
  },
  {
    name: 'Games Park',
    category: 'meeting_point',
    offsetMetres: [680, -120],
    accessNotes: 'For homes at the east end. Wait by the gate and keep the field clear, as helicopters land here.',
  },
  {
    name: 'Bridgend lay-by',
    category: 'meeting_point',
    offsetMetres: [140, -470],
    accessNotes:
      'For homes south of the river when the Old Bridge is closed. It is on high ground, with room for ten cars.',
  },
  {
    name: 'Glenorrin Primary School',
    category: 'shelter',
    offsetMetres: [-196, 390],
    accessNotes:
      'Overnight rest centre with 40 camp beds, showers and baby changing. Use the level door to the gym. Bring your medicines.',
    openingHours: 'Opens when an alert says so',
  },
  {
    name: 'Kirk Hall',
    category: 'shelter',
    offsetMetres: [356, 200],
    accessNotes:
      'At the top of Kirk Brae, well above the river. Sleeps 20, and pets are welcome. The brae is steep, so ask for a lift.',
    openingHours: 'Opens when an alert says so',
  },
  {
    name: 'Corriebeg Outdoor Centre',
    category: 'shelter',
    offsetMetres: [-180, -1480],
    accessNotes:
      'For the south side of the glen. It has 24 bunks, a wood stove and its own water. The last 200 m is a rough track.',
    openingHours: 'The warden lives on site',
  },
  {
    name: 'Community Shop and Post Office',
    category: 'other',
    offsetMetres: [72, 30],
    accessNotes: 'Sells batteries, logs and bottled water. Cash only in a power cut. Level entrance.',
    openingHours: '8am to 6pm Monday to Saturday, 9am to 1pm on Sunday',
    statusReport: { status: 'open', statusNote: 'Cash only for now', hoursAgo: 1 },
  },
  {
    name: 'Glenorrin Surgery',
    category: 'other',
    offsetMetres: [-290, -30],
    accessNotes: 'Level entrance and two disabled parking bays. Collect prescriptions at the side window.',
    openingHours: '8:30am to 5:30pm on weekdays',
  },
  {
    name: 'Sandbag and grit store',
    category: 'other',
    offsetMetres: [98, -130],
    accessNotes:
      'The green container on Bridge Road. Take up to ten filled bags for each home. A flood warden can deliver them.',
    openingHours: 'Unlocked whenever there is a weather warning',
  },
  {
    name: 'The Old Mill',
    category: 'other',
    offsetMetres: [-436, -196],
    accessNotes: 'Home of the Shed workshop, at the foot of Mill Wynd. Pumps and dehumidifiers can be borrowed here.',
    openingHours: '10am to 3pm on Tuesday and Friday',
  },
  {
    name: 'Community Orchard',
    category: 'other',
    offsetMetres: [-70, 200],
    accessNotes: 'Through the gate halfway up School Lane. Grass paths, two benches and an outdoor tap.',
    openingHours: 'At all times',
  },
];
