import type { DemoNewsItem } from '../demo-community';
import { drawBridgeScene, drawMinibusScene, drawOrchardScene } from '../illustrations/countryside-scenes';
import { drawEmergencyKitScene, drawSoupScene } from '../illustrations/indoor-scenes';
import { drawMarketScene } from '../illustrations/market-scene';
import { drawHallScene, drawLanternScene, drawPhoneBoxScene, drawSnowScene } from '../illustrations/village-scenes';

export const GLENORRIN_NEWS: DemoNewsItem[] = [
  {
    title: 'The hall now stays warm when the power goes off',
    hoursAgo: 5,
    drawImage: drawHallScene,
    imageDescription: 'Neighbours arriving at the village hall at dusk, with its doors open and every window lit',
    bodyHtml: `<p>After two years of raffles, ceilidhs and one very long sponsored walk, the village hall has its own generator. It runs the heating, the lights and the kitchen for five days on one tank.</p>
<h2>What you will find there in a power cut</h2>
<ul><li>A warm room, soup and hot drinks</li><li>Twenty sockets for phones, torches and hearing aids</li><li>A fridge for medicines</li><li>Hot water for flasks</li></ul>
<p>A keyholder opens up once the power has been off for an hour. <strong>If you cannot get there yourself, call Morag on 07700 900101</strong> and someone will fetch you.</p>
<blockquote><p>Last time I sat three days in my coat. Never again.</p></blockquote>
<p>So said Isobel Grant, 84, who pressed the starter. You can <a href="https://example.org/glenorrin/resilience-plan">read the full resilience plan</a> or borrow a copy from the shop.</p>`,
  },
  {
    title: 'Lantern walk: the route, the times and where to get cocoa',
    hoursAgo: 27,
    drawImage: drawLanternScene,
    imageDescription: 'Adults and children carrying glowing paper lanterns under a crescent moon',
    bodyHtml: `<p>The lantern walk is back, and this year Callum Reid will pipe us all the way to the river. Everyone is welcome, with or without a lantern.</p>
<h2>The route</h2>
<ol><li><strong>6pm:</strong> gather at the school gate</li><li><strong>6:20pm:</strong> down School Lane to the Square</li><li><strong>6:45pm:</strong> a song on the Old Bridge</li><li><strong>7:15pm:</strong> cocoa and shortbread in the hall</li></ol>
<p>It is about a mile, all on pavements, and fine for buggies and wheelchairs. Please use <em>battery lights only</em>.</p>
<p>We still need four stewards. <a href="https://example.org/glenorrin/lantern-walk">Put your name down</a> if you can spare an hour.</p>`,
  },
  {
    title: 'The Old Bridge reopens a week early',
    hoursAgo: 3 * 24,
    drawImage: drawBridgeScene,
    imageDescription: 'An adult and a child looking over a stone bridge across the river',
    bodyHtml: `<p>The nine-mile diversion is over. Masons have rebuilt the south pier, which the last spate undermined, and Bridge Road is open in both directions.</p>
<p>They reused nearly all the original granite, including a stone marked 1831 that turned up forty metres downstream.</p>
<h2>What has changed</h2>
<ul><li>There is a new <strong>18 tonne weight limit</strong>. Tell your oil or feed supplier.</li><li>The school bus is back on its usual route.</li><li>A river gauge on the north bank shows the level at a glance.</li></ul>
<p>Thank you to everyone who kept the crew in tea and scones.</p>`,
  },
  {
    title: 'Soup and a blether serves its thousandth bowl',
    hoursAgo: 5 * 24,
    drawImage: drawSoupScene,
    imageDescription: 'A steaming bowl of soup, a loaf and a red teapot on a checked tablecloth',
    bodyHtml: `<p>It began with six people and one pot of lentil. Last week our weekly lunch served bowl number 1,000 to Sandy Milne, who said it needed salt.</p>
<p>There is no charge and no need to book. There are always two soups, one of them vegetarian, and bread from the shop.</p>
<p><strong>Cannot get out?</strong> Call Good Neighbours on 07700 900104 the day before and we will bring a flask to your door.</p>`,
  },
  {
    title: 'The old phone box has a new job: saving lives',
    hoursAgo: 8 * 24,
    drawImage: drawPhoneBoxScene,
    imageDescription: 'A woman and her dog beside a red phone box that holds a green defibrillator cabinet',
    bodyHtml: `<p>The red phone box at the west end of Main Street now holds a defibrillator. That makes five in the glen, and you can find them all on the map.</p>
<p><strong>If someone collapses and does not respond, call 999 first.</strong> The call handler will tell you what to do and give you the cabinet code. If you are alone, stay with the person.</p>
<p>You need no training, because the machine talks you through each step. If you would like to try one first, come to the free session listed under Events.</p>`,
  },
  {
    title: 'Could you manage three days without power?',
    hoursAgo: 11 * 24,
    drawImage: drawEmergencyKitScene,
    imageDescription: 'A battery lantern lighting a table with a radio, torch, water, blankets and a first aid kit',
    bodyHtml: `<p>We asked at every door, and one home in three had no working torch. The resilience group now has sixty free power cut bags to give away.</p>
<h2>In each bag</h2>
<ul><li>A battery lantern and a wind-up radio</li><li>A fleece blanket and a flask</li><li>A card of phone numbers for the fridge door</li></ul>
<p>They go first to anyone who is over 75, lives alone or has a young baby. Ask at the shop, or <a href="https://example.org/glenorrin/power-cut-bags">request one for a neighbour</a>.</p>
<p>To put together your own, use the <strong>Emergency kit</strong> checklist under Prepare.</p>`,
  },
  {
    title: 'Four new stalls join the market in the Square',
    hoursAgo: 15 * 24,
    drawImage: drawMarketScene,
    imageDescription: 'Shoppers at three market stalls with striped awnings, under a line of bunting',
    bodyHtml: `<p>The monthly market has grown to fourteen stalls, and you can now do most of a week’s shopping without leaving the glen.</p>
<ul><li><strong>Corriebeg Dairy:</strong> crowdie and a very serious cheddar</li><li><strong>Amira’s Kitchen:</strong> flatbreads and pastries</li><li><strong>Heather Hives:</strong> honey and beeswax</li><li><strong>The Shed:</strong> knives and shears sharpened while you wait</li></ul>
<p>A table costs £8, or nothing if you are under 18. <a href="https://example.org/glenorrin/market">Book a stall</a>.</p>`,
  },
  {
    title: 'Community minibus adds a hospital run',
    hoursAgo: 20 * 24,
    drawImage: drawMinibusScene,
    imageDescription: 'A teal and cream minibus pulling up at a country bus stop',
    bodyHtml: `<p>Three new volunteer drivers mean that the minibus can now go to Aberdeen for hospital appointments twice a week.</p>
<p>It collects you from your door from <strong>8am on Tuesdays and Thursdays</strong> and has you home by 4pm. There is a wheelchair lift, and a companion travels free.</p>
<p>Book by noon the day before on 01632 960214, or <a href="https://example.org/glenorrin/minibus">see the full timetable</a>.</p>`,
  },
  {
    title: 'Community council: what was decided',
    hoursAgo: 24 * 24,
    bodyHtml: `<p>Twenty-three residents came to the last meeting. Here is the short version.</p>
<ol><li><strong>Speeding.</strong> We will ask for a 20 mph limit on School Lane.</li><li><strong>Phone signal.</strong> We have written to ask for a bigger backup battery at the mast.</li><li><strong>Play park.</strong> £2,400 was agreed for a basket swing.</li></ol>
<p>The <a href="https://example.org/glenorrin/minutes">full minutes</a> are also on the noticeboard in the Square.</p>`,
  },
  {
    title: 'Snow wardens wanted for three more streets',
    hoursAgo: 31 * 24,
    drawImage: drawSnowScene,
    imageDescription: 'An adult and a child clearing a snowy cottage path beside a yellow grit bin',
    bodyHtml: `<p>The council’s plough clears Main Street, but the pavements and side roads are up to us. We need a warden each for <strong>Mill Wynd, Kirk Brae and School Lane</strong>.</p>
<p>You get a shovel, a salt spreader and a very bright jacket. In return, you clear a path for neighbours who cannot, and knock on their doors when snow is lying.</p>
<p>Call Euan on 07700 900103 if you can help.</p>`,
  },
  {
    title: 'A record year for the community orchard',
    hoursAgo: 40 * 24,
    drawImage: drawOrchardScene,
    imageDescription: 'People picking red apples from a large tree, with a ladder and a full crate',
    bodyHtml: `<p>The figures are in: our thirty trees gave 610 kilos of apples, nearly double the year before.</p>
<p>The school kitchen had first pick. The rest became 340 bottles of juice, which raised <strong>£1,020 for the hall generator</strong>.</p>
<p>The gate is never locked, so come and sit a while. You can also <a href="https://example.org/glenorrin/orchard">sponsor a tree</a> in someone’s memory.</p>`,
  },
  {
    title: 'Plans for a riverside path: have your say',
    hoursAgo: 2,
    status: 'draft',
    bodyHtml: `<p>The development trust would like to build a level path from the Old Bridge to the mill, wide enough for two wheelchairs to pass.</p>
<p>Drawings will be on show in the Reading Room once the landowner has seen them.</p>`,
  },
];
