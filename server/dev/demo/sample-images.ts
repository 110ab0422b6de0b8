import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import type { QualDocType } from '../../src/domain/equipment.js';
import { FONT_FILES } from '../../src/pdf/font-files.js';

GlobalFonts.registerFromPath(FONT_FILES.regular, 'DemoRegular');
GlobalFonts.registerFromPath(FONT_FILES.bold, 'DemoBold');

const PAGE_WIDTH = 840;
const MARGIN = 60;
const TABLE_TOP = 170;
const ROW_HEIGHT = 64;
const LABEL_WIDTH = 220;
const JPEG_QUALITY = 75;

const DOCUMENT_STYLES: Record<QualDocType, { title: string; height: number; background: string }> = {
  registration: { title: '건설기계 등록증', height: 1188, background: '#FBFAF4' },
  inspection: { title: '건설기계 검사증', height: 1188, background: '#F5FAF6' },
  insurance: { title: '보험가입증명서', height: 1188, background: '#F6F8FD' },
  license: { title: '건설기계조종사 면허증', height: 530, background: '#EAF4EC' },
  safetyTraining: { title: '건설업 기초안전보건교육 이수증', height: 530, background: '#E9F1FB' },
  idCard: { title: '주민등록증', height: 530, background: '#F4F0E1' },
};

function drawCenteredText(canvas: SKRSContext2D, text: string, top: number, font: string, color: string): void {
  Object.assign(canvas, { font, fillStyle: color, textAlign: 'center' });
  canvas.fillText(text, PAGE_WIDTH / 2, top);
}

function drawTable(canvas: SKRSContext2D, fields: Record<string, string>): void {
  Object.assign(canvas, { font: '26px DemoRegular', fillStyle: '#1A1A2E', strokeStyle: '#8A93A3', textAlign: 'left' });
  for (const [index, [label, value]] of Object.entries(fields).entries()) {
    const top = TABLE_TOP + index * ROW_HEIGHT;
    canvas.strokeRect(MARGIN, top, LABEL_WIDTH, ROW_HEIGHT);
    canvas.strokeRect(MARGIN + LABEL_WIDTH, top, PAGE_WIDTH - 2 * MARGIN - LABEL_WIDTH, ROW_HEIGHT);
    canvas.fillText(label, MARGIN + 20, top + 42);
    canvas.fillText(value, MARGIN + LABEL_WIDTH + 20, top + 42);
  }
}

/** Draws a JPEG of a qualification document that is marked as a specimen. */
export function drawSampleDocument(docType: QualDocType, fields: Record<string, string>): Promise<Buffer> {
  const { title, height, background } = DOCUMENT_STYLES[docType];
  const image = createCanvas(PAGE_WIDTH, height);
  const canvas = image.getContext('2d');
  canvas.fillStyle = background;
  canvas.fillRect(0, 0, PAGE_WIDTH, height);
  Object.assign(canvas, { strokeStyle: '#4B5565', lineWidth: 2 });
  canvas.strokeRect(24, 24, PAGE_WIDTH - 48, height - 48);
  drawCenteredText(canvas, title, 115, '42px DemoBold', '#1A1A2E');
  drawTable(canvas, fields);
  drawCenteredText(canvas, '견본 · 실제 서류가 아닙니다', height - 55, '22px DemoRegular', '#A0152D');
  return image.encode('jpeg', JPEG_QUALITY);
}

function fillPolygon(canvas: SKRSContext2D, color: string, points: [number, number][]): void {
  canvas.fillStyle = color;
  canvas.beginPath();
  for (const [x, y] of points) canvas.lineTo(x, y);
  canvas.fill();
}

/** Draws a JPEG of a trench with a pipe, a spoil heap and traffic cones. */
export function drawWorkPhoto(): Promise<Buffer> {
  const image = createCanvas(960, 540);
  const canvas = image.getContext('2d');
  const sky = canvas.createLinearGradient(0, 0, 0, 260);
  sky.addColorStop(0, '#9CCBF0');
  sky.addColorStop(1, '#E3F0FA');
  canvas.fillStyle = sky;
  canvas.fillRect(0, 0, 960, 260);
  canvas.fillStyle = '#F4F9FD';
  for (const [index, height] of [90, 140, 70, 170, 110].entries())
    canvas.fillRect(60 + index * 85, 260 - height, 70, height);
  canvas.fillStyle = '#C49A6C';
  canvas.fillRect(0, 260, 960, 280);
  fillPolygon(canvas, '#A67C52', [
    [600, 330],
    [730, 190],
    [790, 200],
    [930, 340],
  ]);
  fillPolygon(canvas, '#7A5636', [
    [450, 260],
    [510, 260],
    [640, 540],
    [260, 540],
  ]);
  fillPolygon(canvas, '#4B5565', [
    [474, 275],
    [486, 275],
    [490, 540],
    [410, 540],
  ]);
  for (const [x, y] of [
    [330, 340],
    [210, 470],
    [700, 470],
  ] as const) {
    fillPolygon(canvas, '#FF7A2F', [
      [x, y - 70],
      [x + 26, y],
      [x - 26, y],
    ]);
    fillPolygon(canvas, '#FFFFFF', [
      [x - 10, y - 44],
      [x + 10, y - 44],
      [x + 16, y - 28],
      [x - 16, y - 28],
    ]);
  }
  return image.encode('jpeg', JPEG_QUALITY);
}
