import type { CameraPosition } from '../../../src/services/camera';
import type { FrameSourceOptions } from './frame-source';

type Context = CanvasRenderingContext2D;

// The drawing's coordinates span 540 × 960.
const WIDTH = 540;
const HEIGHT = 960;
const WALL_COLORS: Record<CameraPosition, [string, string]> = {
  front: ['#43307f', '#c25d66'],
  back: ['#14566b', '#e0a45e'],
};
const HAIR_COLOR = '#26161c';
const SHIRT = new Path2D('M20 960C30 760 110 676 270 676S510 760 520 960Z');
const NECK = new Path2D('M234 590h72v86a36 36 0 0 1-72 0Z');
const FRINGE = new Path2D(
  'M164 492C160 340 380 340 376 488Q290 478 244 432Q216 478 164 492Z',
);

function fillEllipse(
  context: Context,
  color: string,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function fillPath(context: Context, color: string, path: Path2D): void {
  context.fillStyle = color;
  context.fill(path);
}

function renderWall(position: CameraPosition): OffscreenCanvas {
  const [wallColor, lampColor] = WALL_COLORS[position];
  const wall = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = wall.getContext('2d')!;
  const gradient = context.createRadialGradient(480, 380, 60, 480, 380, 420);
  gradient.addColorStop(0, lampColor);
  gradient.addColorStop(1, wallColor);
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  return wall;
}

/** From 0 (closed) to 1; the mouth moves while a sound plays. */
function getMouthOpening(): number {
  const audio = [...document.querySelectorAll('audio')].find(
    element => !element.paused,
  );
  return audio ? Math.abs(Math.sin(audio.currentTime * 11)) : 0;
}

function drawHead(context: Context, timeMs: number): void {
  const isBlinking = timeMs % 4000 < 120;
  const mouthOpening = getMouthOpening();
  context.translate(270, 640);
  context.rotate(0.035 * Math.sin(timeMs / 700));
  context.translate(-270, -640);
  fillEllipse(context, HAIR_COLOR, 270, 466, 126, 126);
  fillEllipse(context, '#dc9160', 270, 518, 94, 114);
  fillPath(context, HAIR_COLOR, FRINGE);
  for (const side of [-1, 1]) {
    fillEllipse(
      context,
      HAIR_COLOR,
      270 + side * 36,
      514,
      8,
      isBlinking ? 1.5 : 9,
    );
    fillEllipse(context, '#e07f62', 270 + side * 58, 550, 16, 10);
  }
  fillEllipse(context, '#c9784b', 270, 544, 9, 6);
  fillEllipse(
    context,
    '#701a2c',
    270,
    580,
    26 - 4 * mouthOpening,
    7 + 15 * mouthOpening,
  );
}

/** Draws an animated figure, for computers without a webcam. */
export function startSamplePerformer({
  context,
  position,
  frameRate,
  signal,
  onFrame,
}: FrameSourceOptions): void {
  const wall = renderWall(position);
  const timer = setInterval(() => {
    if (signal.aborted) {
      clearInterval(timer);
      return;
    }
    const timeMs = performance.now();
    context.resetTransform();
    context.scale(context.canvas.width / WIDTH, context.canvas.height / HEIGHT);
    context.drawImage(wall, 0, 0);
    fillPath(context, '#e8bd1e', SHIRT);
    fillPath(context, '#c47d4e', NECK);
    drawHead(context, timeMs);
    onFrame(timeMs);
  }, 1000 / frameRate);
}
