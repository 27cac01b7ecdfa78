import { crc32, deflateSync } from 'node:zlib';

/** Shapes are placed on a canvas of 400 by 300 units. */
const CANVAS = { width: 400, height: 300 };
const PIXELS_PER_UNIT = 2.4;
const PNG_SIGNATURE = Buffer.from([137, 80, 78, 71, 13, 10, 26, 10]);

export interface Shape {
  color: string;
  /** The signed distance from a point to the outline; negative inside. */
  getDistance(x: number, y: number): number;
}

export function createCircle(color: string, centerX: number, centerY: number, radius: number): Shape {
  return { color, getDistance: (x, y) => Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2) - radius };
}

export function createBox(color: string, left: number, top: number, width: number, height: number, radius = 0): Shape {
  return {
    color,
    getDistance(x, y) {
      const outsideX = Math.abs(x - left - width / 2) - width / 2 + radius;
      const outsideY = Math.abs(y - top - height / 2) - height / 2 + radius;
      const cornerDistance = Math.sqrt(Math.max(outsideX, 0) ** 2 + Math.max(outsideY, 0) ** 2);
      return cornerDistance + Math.min(Math.max(outsideX, outsideY), 0) - radius;
    },
  };
}

/** An isosceles triangle that points up. */
export function createTriangle(color: string, apexX: number, apexY: number, width: number, height: number): Shape {
  const sideLength = Math.hypot(width / 2, height);
  return {
    color,
    getDistance: (x, y) =>
      Math.max(y - apexY - height, (Math.abs(x - apexX) * height - ((y - apexY) * width) / 2) / sideLength),
  };
}

/** Fills everything below a sine wave. */
export function createWave(color: string, top: number, amplitude: number, wavelength: number, phase = 0): Shape {
  return { color, getDistance: (x, y) => top - amplitude * Math.sin((2 * Math.PI * x) / wavelength + phase) - y };
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Paints shapes in order over backgroundColor, and returns a PNG file. Colours are "#RRGGBB". */
export function renderPng(backgroundColor: string, shapes: Shape[]): Buffer {
  const width = CANVAS.width * PIXELS_PER_UNIT;
  const height = CANVAS.height * PIXELS_PER_UNIT;
  // Each row starts with a filter byte of 0.
  const rowLength = 1 + width * 3;
  const rows = Buffer.alloc(rowLength * height);

  for (const { color, getDistance } of [{ color: backgroundColor, getDistance: () => -1 }, ...shapes]) {
    const channels = Buffer.from(color.slice(1), 'hex');
    for (let row = 0; row < height; row += 1) {
      for (let column = 0; column < width; column += 1) {
        const distance = getDistance(column / PIXELS_PER_UNIT, row / PIXELS_PER_UNIT) * PIXELS_PER_UNIT;
        const coverage = Math.min(1, 0.5 - distance);
        for (let channel = 0; coverage > 0 && channel < 3; channel += 1) {
          const offset = row * rowLength + 1 + column * 3 + channel;
          rows[offset] = (rows[offset] ?? 0) * (1 - coverage) + (channels[channel] ?? 0) * coverage;
        }
      }
    }
  }

  // Width, height, 8 bits per channel, and RGB.
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const chunks = [
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ];
  return Buffer.concat([PNG_SIGNATURE, ...chunks]);
}
