import { drawCottage, drawFence } from './buildings';
import {
  drawBasket,
  drawDog,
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
  drawGrassTufts,
  drawGround,
  drawMountains,
  drawPine,
  drawSun,
  drawTree,
} from './landscape';
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawScattered,
  drawScene,
  drawStroke,
  type Placement,
  SHADOW,
} from './svg';

function drawWater(top: number, color: string): string {
  return (
    drawRect(0, top, 800, 450 - top, color) +
    drawScattered(44, [top + 8, 446], (x, y, index) =>
      drawStroke(`M${x} ${y}h${14 + (index % 4) * 9}`, '#FFFFFF66', 2.2)
    )
  );
}

export function drawBridgeScene(): string {
  const stonePositions = [
    [150, 290],
    [196, 272],
    [214, 304],
    [172, 322],
    [256, 252],
    [520, 250],
    [566, 276],
    [606, 300],
    [572, 318],
    [636, 284],
  ] as const;
  return drawScene(
    ['#F3B98C', '#FDF0CE'],
    drawSun(540, 108, '#FFF8E0'),
    drawCloud({ x: 220, y: 70, scale: 0.9 }, '#FFF6E699'),
    drawBirds({ x: 300, y: 84 }),
    drawMountains(96, '#C49CA8', '#9A86A4'),
    drawForest(262, '#5F7F78'),
    drawRect(280, 236, 240, 66, '#5F7F78'),
    drawRepeated(5, (index) => drawPine({ x: 330 + index * 36, y: 302, scale: 0.4 + (index % 2) * 0.08 })),
    drawWater(300, '#72B0B8'),
    drawPath('M250 300H380Q330 318 280 350H250ZM560 300H440Q470 322 530 346Z', '#93AE62'),
    drawPath('M150 356H278Q290 430 400 432T522 356H650V450H150Z', '#2F6F8040'),
    drawPerson({ x: 384, y: 222, scale: 0.9 }, { coatColor: COLORS.red, hatColor: COLORS.ink }),
    drawPerson({ x: 424, y: 212, scale: 0.62 }, { coatColor: COLORS.teal, armPose: 'raised', hatColor: COLORS.brass }),
    drawPath('M60 290Q200 250 300 212Q400 180 500 212Q600 250 740 290V358H522a122 116 0 0 0-244 0H60Z', COLORS.stone),
    drawPath('M278 358a122 116 0 0 1 244 0H504a113 108 0 0 0-226 0Z', '#8E7C72'),
    '<path d="M267 358a133 127 0 0 1 266 0" fill="none" stroke="#B9A28A" stroke-width="22" stroke-dasharray="15 2.8"/>',
    drawStroke('M60 290Q200 250 300 212Q400 180 500 212Q600 250 740 290', COLORS.cream, 8),
    ...stonePositions.map(([x, y]) => drawRect(x, y, 24, 10, '#C4AF96', 3)),
    drawPath('M0 280Q110 280 190 334Q240 350 274 360Q230 400 130 450H0Z', '#7FA05A'),
    drawPath('M800 280Q690 284 620 334Q570 348 526 360Q600 400 660 450H800Z', '#7FA05A'),
    drawPath('M0 370Q110 350 196 414L130 450H0ZM800 366Q690 360 620 420L660 450H800Z', '#5F8850'),
    drawTree({ x: 78, y: 346, scale: 1.85 }, COLORS.orange),
    drawPine({ x: 762, y: 340, scale: 1.9 }),
    drawTree({ x: 690, y: 356, scale: 1.4 }, COLORS.brass),
    drawPath('M186 418q4-22 26-20t26 20ZM226 426q4-13 16-12t15 12ZM578 410q4-17 20-16t22 16Z', '#C4AF96'),
    drawBush({ x: 50, y: 456, scale: 1.5 }, COLORS.heather),
    drawBush({ x: 750, y: 458, scale: 1.4 }, COLORS.pine)
  );
}

function drawMinibus(placement: Placement): string {
  const passengers = [
    { coatColor: COLORS.heather, hairColor: GREY_HAIR },
    { coatColor: COLORS.orange, skinColor: SKIN_COLORS.dark },
    { coatColor: COLORS.pine, hatColor: COLORS.red },
    { coatColor: COLORS.red, skinColor: SKIN_COLORS.medium },
  ];
  return drawGroup(
    placement,
    drawEllipse(0, 0, 146, 7, SHADOW),
    drawPath('M-132-50V-108q0-18 18-18H84q14 0 20 14L128-62V-50Z', COLORS.cream),
    drawRepeated(3, (index) => drawRect(index * 58 - 120, -112, 50, 46, '#B5D9DE', 6)),
    drawPath('M54-106q0-6 6-6H84q7 0 10 7L113-66H54Z', '#B5D9DE'),
    ...passengers.map((style, index) => drawPerson({ x: index * 57 - 95, y: -18, scale: 0.92 }, style)),
    drawPath('M-132-66H126q10 4 10 18V-16H-132Z', COLORS.teal),
    drawRect(-132, -56, 267, 6, COLORS.brass),
    drawStroke('M49-64V-20M58-43h10', SHADOW, 2.5),
    drawRect(-138, -24, 280, 10, COLORS.slate, 5),
    drawRect(126, -46, 11, 13, COLORS.lamplight, 4),
    ...[-80, 86].map(
      (x) =>
        drawCircle(x, -20, 21, COLORS.ink) + drawCircle(x, -20, 11, COLORS.cream) + drawCircle(x, -20, 4, COLORS.slate)
    )
  );
}

export function drawMinibusScene(): string {
  return drawScene(
    ['#A5CFE0', '#FDEBC8'],
    drawSun(250, 96, '#FFF3C9'),
    drawCloud({ x: 520, y: 78 }),
    drawMountains(86, '#AE9CC0', '#8FA890', true),
    drawGround(250, '#C5C877', 50),
    drawCottage({ x: 100, y: 246, scale: 0.55 }),
    drawPine({ x: 42, y: 250, scale: 0.7 }),
    drawGround(304, '#93B266', -34),
    drawSheep({ x: 70, y: 296, scale: 0.9 }),
    drawSheep({ x: 146, y: 286, scale: 0.75, isMirrored: true }),
    drawTree({ x: 760, y: 336, scale: 1.6 }),
    drawFence({ x: 10, y: 352 }, 7),
    drawRect(0, 358, 800, 64, '#6C7488'),
    drawRepeated(9, (index) => drawRect(index * 96, 400, 48, 4, COLORS.cream, 2)),
    drawMinibus({ x: 392, y: 390, scale: 1.42 }),
    drawStroke('M690 356V224', COLORS.slate, 4),
    drawCircle(690, 218, 18, COLORS.red),
    drawCircle(690, 218, 11, COLORS.white),
    drawPerson(
      { x: 646, y: 358, scale: 1.2, isMirrored: true },
      { coatColor: COLORS.red, hairColor: GREY_HAIR, heldItem: drawWalkingStick() }
    ),
    drawGround(422, '#5F8850', 6),
    drawFlowers({ x: 70, y: 456 }, COLORS.white),
    drawFlowers({ x: 730, y: 458 }, COLORS.lamplight)
  );
}

export function drawOrchardScene(): string {
  return drawScene(
    ['#F7CFA0', '#FDF4D8'],
    drawSun(236, 122, '#FFFBEA'),
    drawBirds({ x: 580, y: 64 }),
    drawMountains(112, '#CDB3B8', '#AEB78E'),
    drawGround(280, '#BCC670'),
    drawRepeated(7, (index) =>
      drawTree({ x: 30 + index * 124, y: 292 + index * 2, scale: 0.72 }, '#8FAB62', COLORS.brass)
    ),
    drawGround(336, '#9AB55E', -20),
    drawGrassTufts(366, '#739650'),
    drawTree({ x: 96, y: 384, scale: 1.75 }, '#5C8C55', COLORS.brass),
    drawTree({ x: 712, y: 378, scale: 1.7 }, '#5C8C55', COLORS.red),
    drawTree({ x: 400, y: 396, scale: 2.7 }, '#4E8352', '#DB5442'),
    drawStroke(
      'M462 400L436 258M492 398L464 256M458 376h29M453 350h29M448 324h29M443 298h29M439 274h28',
      COLORS.cream,
      4
    ),
    drawPerson({ x: 296, y: 416, scale: 1.45 }, { coatColor: COLORS.red, hatColor: COLORS.brass, armPose: 'raised' }),
    drawPerson(
      { x: 570, y: 420, scale: 1.45, isMirrored: true },
      {
        coatColor: COLORS.slate,
        skinColor: SKIN_COLORS.dark,
        scarfColor: COLORS.brass,
        armPose: 'forward',
        heldItem: drawSpade(),
      }
    ),
    drawPerson(
      { x: 226, y: 422, scale: 0.95 },
      { coatColor: COLORS.teal, hairColor: COLORS.orange, heldItem: drawBasket() }
    ),
    drawRepeated(5, (index) => drawCircle(352 + index * 12, 402 - (index % 2) * 4, 7.5, '#DB5442')),
    drawRect(342, 403, 68, 26, '#C08A4E', 2),
    drawRect(342, 414, 68, 2.5, SHADOW),
    drawDog({ x: 650, y: 428, scale: 1.2, isMirrored: true })
  );
}

function drawBoat(placement: Placement, hullColor: string): string {
  return drawGroup(
    placement,
    drawEllipse(0, 2, 62, 6, SHADOW),
    drawStroke('M14-24V-92', COLORS.timber, 3),
    drawStroke('M14-88L62-32M14-88L-24-58', COLORS.cream, 1),
    drawPath('M14-94l18 5l-18 6Z', COLORS.brass),
    drawRect(-40, -54, 36, 32, COLORS.white, 2),
    drawRect(-44, -58, 44, 6, COLORS.ink, 2),
    drawRect(-24, -47, 15, 12, '#5F7F98', 2),
    drawPath('M-60-26Q10-20 66-34Q60-8 44 0H-50Z', hullColor),
    drawStroke('M-60-26Q10-20 66-34', COLORS.white, 4)
  );
}

export function drawHarbourScene(): string {
  const wallColors = [COLORS.pink, COLORS.cream, '#A9CFCB', '#F0CD7E'];
  return drawScene(
    ['#9CC8DE', '#FDE6C6'],
    drawSun(720, 196, '#FFF6D8'),
    drawCloud({ x: 470, y: 80 }),
    drawBirds({ x: 660, y: 76 }),
    drawPath('M0 110Q110 50 230 104T440 170Q520 200 580 262H0Z', '#8FAE86'),
    drawWater(258, '#4F9CAB'),
    ...wallColors.map((wallColor, index) =>
      drawCottage(
        { x: 76 + index * 126, y: 262, scale: 1.04 },
        { wallColor, doorColor: index % 2 ? COLORS.teal : COLORS.red }
      )
    ),
    drawGroup(
      { x: 590, y: 262 },
      drawGlow(0, -126, 54),
      drawPath('M-24 0L-15-112H15L24 0Z', COLORS.white),
      drawPath('M-21-38L-18-74H18L21-38ZM-17-138L0-156L17-138Z', COLORS.red),
      drawRect(-11, -138, 22, 24, COLORS.lamplight),
      drawRect(-21, -116, 42, 6, COLORS.ink, 2)
    ),
    drawPath('M0 262H636L646 304H0Z', '#A99C90'),
    drawRect(0, 260, 640, 7, COLORS.stone),
    drawRect(0, 304, 646, 12, SHADOW),
    drawRepeated(16, (index) => drawRect(index * 40 + 4, 274 + (index % 2) * 14, 24, 9, '#BFB2A2', 3)),
    drawBoat({ x: 140, y: 366, scale: 0.9 }, COLORS.ink),
    drawBoat({ x: 680, y: 380, scale: 0.85, isMirrored: true }, COLORS.brass),
    drawBoat({ x: 400, y: 414, scale: 1.65 }, COLORS.red)
  );
}
