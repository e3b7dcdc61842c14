import { drawCottage, drawFence, drawHall, drawStoneWall } from './buildings';
import {
  drawBasket,
  drawDog,
  drawLantern,
  drawPerson,
  drawSheep,
  drawSpade,
  drawWalkingStick,
  GREY_HAIR,
  SKIN_COLORS,
} from './figures';
import {
  drawBirds,
  drawBush,
  drawCloud,
  drawFlowers,
  drawForest,
  drawGround,
  drawMountains,
  drawPine,
  drawStars,
  drawSun,
  drawTree,
} from './landscape';
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawScattered,
  drawScene,
  drawStroke,
  SHADOW,
} from './svg';

export function drawHallScene(): string {
  return drawScene(
    ['#3B4678', '#F6AE7C'],
    drawStars(90),
    drawCloud({ x: 150, y: 112, scale: 1.1 }, '#F7C0A455'),
    drawCloud({ x: 640, y: 88, scale: 0.8 }, '#F7C0A444'),
    drawMountains(140, '#8B6F96', '#625A88'),
    drawForest(296, '#434B73'),
    drawGround(334, '#39565E', 10),
    drawPine({ x: 70, y: 356, scale: 1.75 }, '#24444C'),
    drawPine({ x: 136, y: 346, scale: 1.15 }, '#2C5056'),
    drawPine({ x: 738, y: 362, scale: 1.9 }, '#24444C'),
    drawPine({ x: 668, y: 350, scale: 1.2 }, '#2C5056'),
    drawHall({ x: 400, y: 350, scale: 1.36 }),
    drawPath('M370 350H430L540 450H260Z', '#E0B378'),
    drawPath('M382 350H418L470 450H330Z', '#FFDC9466'),
    drawBush({ x: 250, y: 358, scale: 0.7 }, '#2B4A50'),
    drawBush({ x: 556, y: 358, scale: 0.7 }, '#2B4A50'),
    drawPerson(
      { x: 342, y: 418, scale: 0.98 },
      { coatColor: COLORS.teal, hairColor: GREY_HAIR, heldItem: drawWalkingStick() }
    ),
    drawPerson(
      { x: 478, y: 426, scale: 1.04, isMirrored: true },
      { coatColor: COLORS.red, hatColor: COLORS.brass, heldItem: drawBasket() }
    ),
    drawPerson(
      { x: 434, y: 408, scale: 0.66, isMirrored: true },
      { coatColor: COLORS.heather, skinColor: SKIN_COLORS.medium }
    ),
    drawBush({ x: 60, y: 458, scale: 1.9 }, '#223B45'),
    drawBush({ x: 740, y: 462, scale: 1.8, isMirrored: true }, '#223B45')
  );
}

export function drawSnowScene(): string {
  const snowyCottage = { roofColor: COLORS.white, isLit: true };
  return drawScene(
    ['#9DB6D6', '#FBE0CC'],
    drawSun(530, 128, '#FFF4DC'),
    drawMountains(92, '#F1EEF6', '#BFC9E2'),
    drawForest(246, '#8DA2C2'),
    drawGround(286, '#E6ECF7'),
    drawCottage({ x: 190, y: 304, scale: 1.05 }, { ...snowyCottage, wallColor: COLORS.pink, doorColor: COLORS.teal }),
    drawCottage({ x: 606, y: 314, scale: 1.05 }, { ...snowyCottage, wallColor: '#D9B779', doorColor: COLORS.pine }),
    drawStroke('M472 152q-12-16 4-28t6-30', '#FFFFFFA0', 9),
    drawCottage({ x: 400, y: 326, scale: 1.55 }, { ...snowyCottage, wallColor: '#B7776A', doorColor: COLORS.ink }),
    drawGround(326, '#FAFBFF', 14),
    drawPath('M384 326H416Q420 372 500 450H350Q390 380 384 326Z', '#CBD5EA'),
    drawPine({ x: 62, y: 372, scale: 2 }, COLORS.pine, true),
    drawPine({ x: 748, y: 380, scale: 1.8 }, COLORS.pine, true),
    drawFence({ x: 130, y: 372 }, 5),
    drawGroup(
      { x: 540, y: 408 },
      drawEllipse(4, 0, 52, 5, SHADOW),
      drawPath('M-38-42H38L33 0H-33Z', COLORS.brass),
      drawRect(-42, -52, 84, 13, '#D09A34', 4),
      drawPath('M-42-50q2-14 26-12q30-5 50 1q8 3 8 11Z', '#E6ECF7'),
      drawRect(-16, -28, 32, 11, SHADOW, 3)
    ),
    drawPerson(
      { x: 350, y: 420, scale: 1.25 },
      { coatColor: COLORS.red, hatColor: COLORS.teal, armPose: 'forward', heldItem: drawSpade() }
    ),
    drawPerson(
      { x: 462, y: 404, scale: 0.82, isMirrored: true },
      { coatColor: COLORS.teal, hatColor: COLORS.brass, skinColor: SKIN_COLORS.medium, armPose: 'raised' }
    ),
    drawDog({ x: 270, y: 424, scale: 1.15 }),
    drawScattered(130, [0, 440], (x, y, index) => drawCircle(x, y, 1.2 + (index % 3) * 0.8, '#FFFFFFDD'))
  );
}

export function drawLanternScene(): string {
  const nightCottage = { wallColor: '#6A6C98', roofColor: '#1F2748', doorColor: COLORS.ink, isLit: true };
  const walkers = [
    { x: 96, y: 420, scale: 1.35, coatColor: COLORS.heather, lanternColor: COLORS.lamplight, hairColor: GREY_HAIR },
    { x: 206, y: 412, scale: 1, coatColor: COLORS.orange, lanternColor: '#FF9F80', hatColor: COLORS.teal },
    { x: 306, y: 410, scale: 1.65, coatColor: COLORS.red, lanternColor: COLORS.lamplight, hatColor: COLORS.cream },
    {
      x: 420,
      y: 408,
      scale: 1.12,
      coatColor: COLORS.brass,
      lanternColor: '#FFB05C',
      hatColor: COLORS.red,
      skinColor: SKIN_COLORS.medium,
    },
    {
      x: 530,
      y: 410,
      scale: 1.5,
      coatColor: COLORS.teal,
      lanternColor: '#FF9F80',
      hatColor: COLORS.brass,
      skinColor: SKIN_COLORS.dark,
    },
  ];
  return drawScene(
    ['#161E42', '#5A4C8A'],
    drawStars(190),
    drawPath('M672 40a32 32 0 1 0 30 46a27 27 0 0 1-30-46Z', COLORS.cream),
    drawMountains(132, '#3D3F74', '#313663'),
    drawForest(290, '#252C54'),
    drawGround(322, '#2E3860', 12),
    drawCottage({ x: 716, y: 334, scale: 0.85 }, nightCottage),
    drawCottage({ x: 60, y: 322, scale: 0.6 }, nightCottage),
    drawPath('M0 392Q400 352 800 384V432Q400 420 0 448Z', '#76658A'),
    drawEllipse(380, 404, 400, 44, 'url(#glow)'),
    ...walkers.map(({ x, y, scale, lanternColor, ...style }) =>
      drawPerson({ x, y, scale }, { ...style, armPose: 'raised', heldItem: drawLantern(lanternColor) })
    ),
    drawDog({ x: 634, y: 414, scale: 1.2 }),
    drawBush({ x: 770, y: 466, scale: 1.5 }, '#1A2142')
  );
}

export function drawPhoneBoxScene(): string {
  return drawScene(
    ['#9CCDDD', '#FCEFD4'],
    drawCloud({ x: 150, y: 84 }),
    drawCloud({ x: 660, y: 66, scale: 0.75 }),
    drawBirds({ x: 530, y: 84 }),
    drawMountains(104, '#AFA9C9', '#9DB88A'),
    drawGround(258, '#B9C97E'),
    drawCottage({ x: 640, y: 268, scale: 0.72 }),
    drawSheep({ x: 210, y: 278, scale: 0.9 }),
    drawSheep({ x: 272, y: 270, scale: 0.7, isMirrored: true }),
    drawTree({ x: 76, y: 330, scale: 2 }),
    drawStoneWall(310),
    drawRect(0, 362, 800, 88, '#86A862'),
    drawRect(0, 402, 800, 48, '#E3CFAA'),
    drawGroup(
      { x: 400, y: 412 },
      drawEllipse(10, 0, 96, 8, SHADOW),
      drawPath('M-66-286Q0-334 66-286Z', '#B23D33'),
      drawRect(-64, -288, 128, 288, COLORS.red, 3),
      drawRect(50, -288, 14, 288, SHADOW),
      drawRect(-69, -290, 138, 8, '#D95D4C', 3),
      drawCircle(0, -299, 4.5, COLORS.brass),
      drawRect(-48, -274, 96, 21, COLORS.white, 2),
      drawStroke('M-38-263H-12l5-6l8 12l6-9l3 3H38', '#2E8B57', 2.4),
      drawRect(-46, -240, 92, 200, '#F8E6BE', 2),
      drawStroke(
        'M-30-240V-40M30-240V-40M-46-212H46M-46-124H46M-46-96H46M-46-68H46M-46-182H46M-46-153H46',
        COLORS.red,
        3.5
      ),
      drawRect(-37, -208, 74, 80, '#2E8B57', 9),
      drawPath('M0-143C-42-170-22-204 0-185C22-204 42-170 0-143Z', COLORS.white),
      drawPath('M4-183L-9-165H-1L-4-151L9-170H1Z', '#2E8B57'),
      drawRect(-57, -150, 5, 24, COLORS.brass, 2),
      drawRect(-69, -14, 138, 14, COLORS.ink, 2)
    ),
    drawFlowers({ x: 300, y: 398, scale: 1.1 }, COLORS.white),
    drawFlowers({ x: 240, y: 394, scale: 0.85 }, COLORS.lamplight),
    drawFlowers({ x: 730, y: 396 }, COLORS.lamplight),
    drawPerson(
      { x: 548, y: 428, scale: 2.2, isMirrored: true },
      { coatColor: COLORS.teal, scarfColor: COLORS.brass, hairColor: GREY_HAIR, armPose: 'forward' }
    ),
    drawDog({ x: 644, y: 432, scale: 1.7, isMirrored: true })
  );
}
