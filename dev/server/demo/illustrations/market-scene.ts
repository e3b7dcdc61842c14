import { drawBunting } from './buildings';
import { drawBasket, drawDog, drawPerson, GREY_HAIR, SKIN_COLORS } from './figures';
import { drawCloud, drawGround, drawMountains, drawTree } from './landscape';
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawScattered,
  drawScene,
  drawStroke,
  HIGHLIGHT,
  type Placement,
  SHADOW,
} from './svg';

function drawStall(placement: Placement, awningColor: string, produceColors: string[], stallholder: string): string {
  return drawGroup(
    placement,
    drawEllipse(0, 0, 96, 7, SHADOW),
    drawStroke('M-72 0V-130M72 0V-130', COLORS.timber, 4),
    stallholder,
    drawRepeated(8, (index) => {
      const color = index % 2 ? COLORS.white : awningColor;
      const scallopPath = `M${index * 21 - 84}-126h21v5a10.5 10.5 0 0 1-21 0Z`;
      return (
        drawPath(`M${index * 17 - 68}-160h17L${index * 21 - 63}-126h-21Z`, color) +
        drawPath(scallopPath, color) +
        drawPath(scallopPath, '#1B234014')
      );
    }),
    drawRect(-78, -38, 156, 36, awningColor, 2),
    drawRect(-81, -41, 162, 7, COLORS.cream, 2),
    ...produceColors.map((color, crateIndex) =>
      drawGroup(
        { x: crateIndex * 48 - 48, y: -41 },
        drawRepeated(
          3,
          (index) => drawCircle(index * 10 - 10, -20, 5.4, color) + drawCircle(index * 10 - 11, -22, 2, HIGHLIGHT)
        ),
        drawRepeated(4, (index) => drawCircle(index * 10 - 15, -13, 5.4, color)),
        drawRect(-21, -12, 42, 12, '#C08A4E', 1),
        drawRect(-21, -7, 42, 1.5, SHADOW)
      )
    )
  );
}

export function drawMarketScene(): string {
  const stallholderPlacement = { x: 22, y: -12, isMirrored: true };
  return drawScene(
    ['#A9D5DC', '#FDF0D2'],
    drawCloud({ x: 250, y: 128, scale: 0.8 }),
    drawMountains(120, '#B4BFCE', '#9DB9A0', true),
    drawTree({ x: 40, y: 320, scale: 1.7 }),
    drawTree({ x: 545, y: 310, scale: 1.35 }, '#93AE62'),
    drawTree({ x: 262, y: 310, scale: 1.25 }, '#93AE62'),
    drawTree({ x: 770, y: 320, scale: 1.6 }),
    drawGround(304, '#EBD3A8', 6),
    drawScattered(46, [330, 446], (x, y) => drawRect(x, y, 20, 6, '#D9BC8C', 3)),
    drawStall(
      { x: 150, y: 346, scale: 1.05 },
      COLORS.teal,
      ['#D9A05B', COLORS.cream, '#B9793F'],
      drawPerson(stallholderPlacement, { coatColor: COLORS.white, hairColor: COLORS.orange })
    ),
    drawStall(
      { x: 650, y: 346, scale: 1.05 },
      COLORS.brass,
      [COLORS.heather, COLORS.pink, COLORS.red],
      drawPerson(stallholderPlacement, { coatColor: COLORS.slate, hairColor: GREY_HAIR })
    ),
    drawStall(
      { x: 400, y: 378, scale: 1.5 },
      COLORS.red,
      [COLORS.orange, COLORS.leaf, COLORS.red],
      drawPerson(stallholderPlacement, { coatColor: COLORS.pine, skinColor: SKIN_COLORS.dark, hatColor: COLORS.brass })
    ),
    drawPerson(
      { x: 272, y: 426, scale: 1.5 },
      { coatColor: COLORS.heather, hairColor: GREY_HAIR, heldItem: drawBasket() }
    ),
    drawPerson(
      { x: 562, y: 428, scale: 1.52, isMirrored: true },
      { coatColor: COLORS.teal, skinColor: SKIN_COLORS.medium, scarfColor: COLORS.brass }
    ),
    drawPerson(
      { x: 504, y: 430, scale: 0.98, isMirrored: true },
      { coatColor: COLORS.brass, skinColor: SKIN_COLORS.medium, armPose: 'raised' }
    ),
    drawDog({ x: 190, y: 428, scale: 1.3 }),
    drawBunting(14, 52)
  );
}
