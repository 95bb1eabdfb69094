import type { PhotoPicker } from '../../../src/services/deviceServices';
import { getPreviewOptions } from '../previewOptions';

const WIDTH_PX = 1200;
const HEIGHT_PX = 900;
const HORIZON_Y_PX = 640;
const LEAF_CLUSTER_COUNT = 140;

function getRandomNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

function drawTree(
  context: OffscreenCanvasRenderingContext2D,
  baseX: number,
  baseY: number,
  scale: number,
): void {
  context.setTransform(scale, 0, 0, scale, baseX, baseY);
  context.fillStyle = '#5B4636';
  context.fill(
    new Path2D('M-50 0Q-20 -90 -26 -220L-110 -380 0 -290 100 -400 26 -210Q20 -90 50 0Z'),
  );

  const leafHue = getRandomNumber(70, 135);
  for (let index = 0; index < LEAF_CLUSTER_COUNT; index += 1) {
    const angle = getRandomNumber(0, 2 * Math.PI);
    const distance = Math.sqrt(Math.random());
    const x = 240 * distance * Math.cos(angle);
    const y = 170 * distance * Math.sin(angle) - 480;
    context.fillStyle = `hsl(${leafHue} 38% ${getRandomNumber(24, 42)}%)`;
    context.beginPath();
    context.arc(x, y, getRandomNumber(28, 58), 0, 2 * Math.PI);
    context.fill();
  }
}

function drawTreeScene(context: OffscreenCanvasRenderingContext2D): void {
  const skyGradient = context.createLinearGradient(0, 0, 0, HORIZON_Y_PX);
  skyGradient.addColorStop(0, `hsl(205 ${getRandomNumber(20, 65)}% 72%)`);
  skyGradient.addColorStop(1, '#F1F0E4');
  context.fillStyle = skyGradient;
  context.fillRect(0, 0, WIDTH_PX, HORIZON_Y_PX);
  context.fillStyle = `hsl(${getRandomNumber(70, 100)} 32% 52%)`;
  context.fillRect(0, HORIZON_Y_PX, WIDTH_PX, HEIGHT_PX);

  drawTree(context, getRandomNumber(80, 260), HORIZON_Y_PX + 20, 0.35);
  drawTree(context, getRandomNumber(940, 1120), HORIZON_Y_PX + 40, 0.45);
  drawTree(context, getRandomNumber(500, 700), HORIZON_Y_PX + 170, getRandomNumber(0.85, 1.1));
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    if (getPreviewOptions().isPhotoPermissionDenied) return { kind: 'denied' };

    const canvas = new OffscreenCanvas(WIDTH_PX, HEIGHT_PX);
    const context = canvas.getContext('2d');
    if (context === null) throw new Error('OffscreenCanvas returned no 2d context');
    drawTreeScene(context);
    const jpegBlob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return { kind: 'picked', jpegBytes: new Uint8Array(await jpegBlob.arrayBuffer()) };
  },
};
