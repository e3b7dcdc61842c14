import type { DemoOutline } from '../demo-outline';

// A side road starts on a control point of the road that it joins.
export const GLENORRIN_OUTLINE: DemoOutline = {
  credit: 'Invented map of an invented village',
  lines: [
    {
      tags: { highway: 'secondary', name: 'Main Street' },
      housesWithinMetres: 640,
      controlPoints: '-640,22 -520,0 -420,-12 -290,-4 -230,2 -150,6 -40,4 40,0 120,-2 250,4 330,6 440,2 560,2 660,18',
    },
    {
      tags: { highway: 'secondary', name: 'Glen Road' },
      controlPoints: '-640,22 -800,70 -1000,96 -1250,60 -1550,120 -1900,330 -2500,420 -3300,800 -4500,900 -7000,1900',
    },
    {
      tags: { highway: 'secondary', name: 'Easter Orrin Road' },
      controlPoints: '660,18 820,66 1020,96 1240,128 1480,184 1800,190 2300,40 3100,-60 4300,260 7000,100',
    },
    {
      tags: { highway: 'tertiary', name: 'Bridge Road' },
      housesWithinMetres: 190,
      controlPoints: '120,-2 118,-70 116,-130 120,-214',
    },
    { tags: { highway: 'tertiary', name: 'Old Bridge' }, controlPoints: '120,-214 124,-304' },
    {
      tags: { highway: 'tertiary', name: 'Bridgend' },
      housesWithinMetres: 580,
      controlPoints: '124,-304 130,-390 124,-470 100,-560',
    },
    {
      tags: { highway: 'unclassified', name: 'Corriebeg Road' },
      controlPoints: '100,-560 40,-700 -50,-850 -80,-1040 -70,-1180 -110,-1290',
    },
    {
      tags: { highway: 'unclassified', name: 'South Glen Road' },
      controlPoints: '100,-560 280,-590 520,-570 800,-620 1150,-560 1600,-480 2300,-620 3300,-560 7000,-700',
    },
    {
      tags: { highway: 'residential', name: 'School Lane' },
      housesWithinMetres: 330,
      controlPoints: '-150,6 -144,100 -140,200 -150,320 -152,400 -136,470',
    },
    {
      tags: { highway: 'residential', name: 'Kirk Brae' },
      housesWithinMetres: 400,
      controlPoints: '330,6 324,60 322,124 328,190 338,250',
    },
    {
      tags: { highway: 'residential', name: 'Mill Wynd' },
      housesWithinMetres: 450,
      controlPoints: '-420,-12 -412,-70 -408,-124 -414,-190',
    },
    {
      tags: { highway: 'residential', name: 'Manse Road' },
      housesWithinMetres: 400,
      controlPoints: '-144,100 -50,112 60,134 160,142 240,136 322,124',
    },
    {
      tags: { highway: 'residential', name: 'Rowan Crescent' },
      housesWithinMetres: 400,
      controlPoints: '60,134 58,210 86,262 150,274 212,262 238,206 240,136',
    },
    {
      tags: { highway: 'residential', name: 'Smiddy Lane' },
      housesWithinMetres: 300,
      controlPoints: '-230,2 -218,-70 -170,-108 -70,-118 30,-126 116,-130',
    },
    {
      tags: { highway: 'residential', name: 'Croft Place' },
      housesWithinMetres: 420,
      controlPoints: '-144,100 -230,112 -310,134 -372,170',
    },
    { tags: { highway: 'pedestrian' }, controlPoints: '-40,4 -34,-28 0,-34 34,-30 40,0' },
    { tags: { highway: 'service' }, controlPoints: '560,2 570,-44 592,-78' },
    { tags: { highway: 'track' }, controlPoints: '-110,-1290 -150,-1370 -160,-1460' },
    { tags: { highway: 'track', name: 'Farm road' }, controlPoints: '1480,184 1462,260 1480,380 1560,520' },
    { tags: { highway: 'track', name: 'Peat Road' }, controlPoints: '-136,470 -110,570 -170,720 -330,860 -420,1100' },
    {
      tags: { highway: 'footway', name: 'Riverside path' },
      controlPoints:
        '-414,-190 -330,-206 -220,-250 -100,-256 10,-226 120,-214 260,-196 400,-214 520,-200 570,-140 592,-78',
    },
    { tags: { highway: 'path', name: 'Kirk Path' }, controlPoints: '338,250 300,350 190,410 40,432 -60,462 -136,470' },
    {
      tags: { highway: 'path', name: 'Loch Path' },
      controlPoints: '40,-700 -120,-650 -290,-690 -380,-820 -370,-1020 -430,-1200 -330,-1380 -160,-1460',
    },
    { tags: { highway: 'footway' }, controlPoints: '-140,200 -100,206 -70,200 -10,216 58,210' },
    {
      tags: { waterway: 'river', name: 'River Orrin' },
      controlPoints:
        '-7000,1500 -4500,560 -3300,480 -2500,120 -1900,40 -1500,-190 -1150,-250 -900,-150 -680,-170 -540,-224 ' +
        '-430,-228 -330,-246 -220,-288 -100,-294 10,-266 122,-258 260,-238 400,-258 560,-330 760,-340 960,-240 ' +
        '1200,-170 1500,-200 1850,-150 2300,-300 3100,-330 4300,-60 7000,-260',
    },
    {
      tags: { waterway: 'stream', name: 'Mill Burn' },
      controlPoints:
        '-900,1400 -720,980 -690,720 -590,520 -560,380 -500,250 -478,120 -474,0 -462,-110 -466,-180 -430,-228',
    },
    {
      tags: { waterway: 'stream', name: 'Corrie Burn' },
      controlPoints: '-560,-800 -500,-660 -420,-570 -350,-460 -270,-390 -220,-288',
    },
    {
      tags: { waterway: 'stream', name: 'Easter Burn' },
      controlPoints: '820,1200 930,800 880,540 930,300 910,80 950,-90 960,-240',
    },
  ],
  areas: [
    {
      tags: { natural: 'water', name: 'Loch Beg' },
      controlPoints:
        '-540,-770 -440,-850 -430,-1000 -490,-1150 -640,-1240 -830,-1210 -960,-1100 -880,-990 -760,-930 -680,-810',
    },
    {
      tags: { natural: 'wood', name: 'Kirk Wood' },
      controlPoints: '20,500 200,450 360,380 450,250 600,190 770,260 820,460 700,680 460,780 200,740 40,640',
    },
    {
      tags: { natural: 'wood', name: 'Craig Wood' },
      controlPoints: '-620,200 -640,420 -780,640 -1050,780 -1400,660 -1520,380 -1260,200 -1020,210 -800,160',
    },
    {
      tags: { natural: 'wood', name: 'Corriebeg Forest' },
      controlPoints: '160,-720 420,-670 760,-730 1000,-940 900,-1300 560,-1560 140,-1520 20,-1240 30,-940',
    },
    { tags: { natural: 'wood' }, controlPoints: '-160,-350 -20,-330 50,-400 10,-520 -120,-560 -230,-470' },
    { tags: { natural: 'wood' }, controlPoints: '-900,-220 -700,-230 -520,-290 -480,-400 -640,-450 -850,-370' },
    { tags: { natural: 'wood' }, controlPoints: '220,-300 380,-310 520,-380 500,-460 340,-450 230,-390' },
    { tags: { landuse: 'orchard' }, controlPoints: '-116,170 -70,164 -20,174 -16,240 -66,252 -118,240' },
    { tags: { leisure: 'park' }, controlPoints: '596,-50 700,-36 810,-50 830,-160 780,-240 660,-240 596,-170' },
    { tags: { leisure: 'pitch' }, controlPoints: '-330,350 -284,346 -240,350 -238,430 -284,436 -330,430' },
    { tags: { landuse: 'cemetery' }, controlPoints: '346,236 400,228 406,280 356,300' },
  ],
  buildings: [
    { centre: [-90, 34], width: 34, depth: 18 },
    { centre: [200, -28], width: 32, depth: 18 },
    { centre: [440, 28], width: 18, depth: 13 },
    { centre: [72, 29], width: 22, depth: 16 },
    { centre: [-196, 390], width: 44, depth: 26 },
    { centre: [-208, 368], width: 20, depth: 26 },
    { centre: [358, 200], width: 24, depth: 15 },
    { centre: [374, 260], width: 30, depth: 14 },
    { centre: [-290, -32], width: 26, depth: 16 },
    { centre: [-438, -196], width: 22, depth: 18 },
    { centre: [612, -92], width: 20, depth: 12 },
    { centre: [1498, 216], width: 36, depth: 14 },
    { centre: [1506, 262], width: 18, depth: 30 },
    { centre: [-184, -1480], width: 36, depth: 18 },
  ],
};
