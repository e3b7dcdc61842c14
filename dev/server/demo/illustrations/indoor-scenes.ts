import { drawBunting } from './buildings';
import { drawFlowers, drawPine } from './landscape';
import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawScene,
  drawStroke,
  HIGHLIGHT,
  type Placement,
  SHADOW,
} from './svg';

function drawWindowView(placement: Placement, skyColor: string, hillColor: string, frameColor: string): string {
  return drawGroup(
    placement,
    drawRect(-110, -180, 220, 180, skyColor),
    drawCircle(56, -134, 18, COLORS.cream),
    drawPath('M-110-60Q-60-120-10-72T110-76V0H-110Z', hillColor),
    drawPath('M-110-30Q0-56 110-24V0H-110Z', HIGHLIGHT),
    drawPine({ x: -62, y: -14, scale: 0.72 }, COLORS.pine, true),
    drawPine({ x: 70, y: -12, scale: 0.5 }, COLORS.pine, true),
    drawStroke('M-110 0V-180H110V0M0-180V0M-110-92H110', frameColor, 8),
    drawRect(-126, -4, 252, 13, frameColor, 3)
  );
}

function drawSteam(x: number, y: number): string {
  return drawStroke(`M${x} ${y}q-11-13 0-26t0-26`, '#FFFFFFAA', 5);
}

function drawMug(placement: Placement, color: string): string {
  return drawGroup(
    placement,
    drawEllipse(4, 0, 36, 5, SHADOW),
    drawStroke('M24-44c24-2 24 30 0 30', color, 7),
    drawPath('M-26-56H26V-12q0 12-12 12H-14q-12 0-12-12Z', color),
    drawRect(-26, -44, 52, 6, COLORS.white),
    drawRect(-26, -32, 52, 3, COLORS.white),
    drawSteam(0, -66)
  );
}

function drawRadio(placement: Placement): string {
  return drawGroup(
    placement,
    drawEllipse(-6, 0, 96, 7, SHADOW),
    drawStroke('M-60-104L-8-190', '#C9CEDA', 3.5),
    drawStroke('M-44-104v-10q0-10 10-10H34q10 0 10 10v10', COLORS.ink, 7),
    drawRect(-84, -106, 168, 106, COLORS.teal, 16),
    drawCircle(-36, -53, 36, COLORS.cream),
    drawStroke('M-54-73h36M-62-63h52M-65-53h58M-62-43h52M-54-33h36', '#C4AF96', 3.5),
    drawRect(12, -88, 58, 28, COLORS.lamplight, 5),
    drawStroke('M21-78v8m10-8v8m20-8v8m10-8v8', COLORS.timber, 1.6),
    drawStroke('M41-84v20', COLORS.red, 2.6),
    ...[25, 57].map((x) => drawCircle(x, -33, 11, COLORS.ink) + drawStroke(`M${x}-33l4-6`, COLORS.cream, 2))
  );
}

function drawBatteryLantern(placement: Placement): string {
  return drawGroup(
    placement,
    drawGlow(0, -96, 110),
    drawStroke('M-34-156C-44-226 44-226 34-156', COLORS.ink, 5),
    drawPath('M-38-142H38L32-52H-32Z', COLORS.lamplight),
    drawRect(-13, -130, 26, 72, COLORS.white, 13),
    drawPath('M-48-140q2-28 48-28t48 28ZM-38-56H38L46-8q0 8-8 8H-38q-8 0-8-8Z', COLORS.red),
    drawRect(-46, -10, 92, 10, COLORS.ink, 4),
    drawCircle(0, -33, 11, COLORS.ink),
    drawStroke('M0-39v6M-4-36a5.5 5.5 0 1 0 8 0', COLORS.cream, 1.6)
  );
}

export function drawEmergencyKitScene(): string {
  return drawScene(
    ['#2A3354', '#474868'],
    drawWindowView({ x: 620, y: 216, scale: 0.95 }, '#1A2246', '#46528A', '#8583A0'),
    drawRect(40, 132, 190, 8, COLORS.timber, 2),
    ...[COLORS.orange, COLORS.leaf, COLORS.red].map((color, index) =>
      drawGroup(
        { x: 76 + index * 50, y: 132 },
        drawRect(-19, -50, 38, 50, '#A9AEC0', 3),
        drawRect(-19, -43, 38, 36, color),
        drawCircle(0, -25, 9, COLORS.cream)
      )
    ),
    drawRect(0, 330, 800, 120, '#A06C48'),
    drawStroke('M0 368H800M0 412H800', SHADOW, 2),
    drawGlow(400, 270, 360),
    drawGroup(
      { x: 664, y: 366 },
      drawRect(-86, -38, 172, 38, COLORS.pine, 19),
      drawRect(-80, -74, 160, 37, COLORS.red, 18),
      drawStroke('M-44-72v33M0-72v33M44-72v33M-76-56H76M-50-36v34M-4-36v34M42-36v34M-82-19H82', '#FFE2A866', 4)
    ),
    drawGroup(
      { x: 520, y: 362 },
      drawPath('M-28-6V-100q0-16 18-28v-10h20v10q18 12 18 28V-6q0 6-6 6H-22q-6 0-6-6Z', '#A9D5DC'),
      drawRect(-12, -148, 24, 13, COLORS.teal, 3),
      drawRect(-28, -82, 56, 42, COLORS.white),
      drawPath('M0-75q16 20 0 26q-16-6 0-26Z', COLORS.teal)
    ),
    drawRadio({ x: 226, y: 372 }),
    drawBatteryLantern({ x: 400, y: 384, scale: 1.2 }),
    drawMug({ x: 82, y: 404 }, COLORS.brass),
    drawGroup(
      { x: 566, y: 424 },
      drawEllipse(6, 0, 66, 5, SHADOW),
      drawStroke('M-18-66v-10h36v10', COLORS.ink, 5),
      drawRect(-56, -68, 112, 68, '#2E8B57', 10),
      drawPath('M-7-54H7v13H20v14H7v13H-7v-13H-20v-14H-7Z', COLORS.white)
    ),
    drawGroup(
      { x: 256, y: 428 },
      drawEllipse(0, 0, 68, 4, SHADOW),
      drawRect(-62, -28, 92, 23, COLORS.ink, 7),
      drawPath('M24-28L44-35H60V2H44L24-5Z', COLORS.brass),
      drawRect(-8, -32, 18, 6, COLORS.red, 2)
    )
  );
}

export function drawSoupScene(): string {
  return drawScene(
    ['#EDBF94', '#F3D3A8'],
    drawWindowView({ x: 160, y: 250, scale: 0.9 }, '#B5D5E4', '#E9EDF7', COLORS.white),
    drawBunting(6, 26),
    drawRect(0, 300, 800, 150, COLORS.cream),
    drawRepeated(14, (index) => drawPath(`M${index * 60} 300h30L${index * 84 - 118} 450h-42Z`, '#C8493C38')),
    drawRepeated(3, (index) => drawRect(0, 312 + index * 46, 800, 18 + index * 5, '#C8493C38')),
    drawFlowers({ x: 730, y: 262, scale: 1.8 }, COLORS.white),
    drawPath('M716 254h28q-4 16 8 34q8 36-22 36t-22-36q12-18 8-34Z', COLORS.heather),
    drawGroup(
      { x: 596, y: 338 },
      drawEllipse(4, 0, 62, 6, SHADOW),
      drawStroke('M46-76c48-8 44 54 2 52M-48-30q-24-4-30-48', COLORS.red, 12),
      drawPath('M-36 0C-76-40-56-100 0-100S76-40 36 0Z', COLORS.red),
      drawCircle(0, -106, 9, COLORS.cream),
      drawStroke('M-30-88H30', COLORS.cream, 4),
      drawStroke('M-38-64q-8 18 0 34', HIGHLIGHT, 7)
    ),
    drawGroup(
      { x: 390, y: 396 },
      drawEllipse(4, 6, 152, 20, SHADOW),
      drawEllipse(0, -2, 148, 20, COLORS.white),
      drawPath('M-124-112C-122-40-80-16-48-4H48C80-16 122-40 124-112Z', COLORS.teal),
      drawPath('M124-112C122-40 80-16 48-4H10Q90-40 92-112Z', SHADOW),
      drawRepeated(7, (index) => drawCircle(index * 28 - 84, -52 - (index - 3) ** 2 * 1.5, 5, COLORS.cream)),
      drawEllipse(0, -112, 124, 30, COLORS.white),
      drawEllipse(0, -110, 112, 23, COLORS.orange),
      drawStroke('M-46-110q20-16 62-8t-4 16q-26 0-14-9', COLORS.cream, 4),
      drawStroke('M-70-110l7-2M54-104l7 1M-24-98l6 1M-8-126l6 1', COLORS.pine, 4),
      drawStroke('M72-114L132-178', '#8B93A6', 9),
      drawSteam(-44, -154),
      drawSteam(0, -168),
      drawSteam(44, -154)
    ),
    drawGroup(
      { x: 130, y: 396 },
      drawRect(-96, -10, 192, 16, COLORS.timber, 8),
      drawPath('M-78-10C-92-96 92-96 78-10Z', '#CE9150'),
      drawPath('M-78-10H78q2-12-1-22Q0-8-79-26Z', SHADOW),
      drawStroke('M-44-42l16-18M-8-44l16-20M28-42l14-16', COLORS.cream, 6)
    ),
    drawMug({ x: 660, y: 424, scale: 1.15 }, COLORS.brass)
  );
}
