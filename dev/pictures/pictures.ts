import { createBox, createCircle, createTriangle, createWave, renderPng, type Shape } from './renderPng';

const [YELLOW, ORANGE, PINK, PURPLE, TEAL, LIME] = ['#FFC211', '#FF9244', '#F08EB7', '#887CBC', '#59C6C0', '#B4C14B'];
const [WHITE, INK, BROWN, SKY] = ['#FFFFFF', '#24323F', '#8A6A40', '#CFEDED'];

function createCloud(left: number, top: number): Shape[] {
  return [createBox(WHITE, left, top, 72, 22, 11), createCircle(WHITE, left + 32, top + 2, 17)];
}

function createBoot(color: string, trimColor: string, left: number): Shape[] {
  return [
    createBox(color, left, 96, 46, 110, 6),
    createBox(color, left, 168, 82, 44, 20),
    createBox(trimColor, left - 5, 86, 56, 17, 8),
    createBox(trimColor, left - 3, 202, 88, 13, 6),
  ];
}

function createSeedling(centerX: number, height: number, petalColor: string): Shape[] {
  const top = 186 - height;
  const petals = [0, 1, 2, 3, 4].map((index) => {
    const angle = (index * 2 * Math.PI) / 5;
    return createCircle(petalColor, centerX + 15 * Math.sin(angle), top - 15 * Math.cos(angle), 11);
  });
  return [
    createBox('#4FA79B', centerX - 3, top, 6, height, 3),
    createBox('#4FA79B', centerX, 160, 24, 11, 5),
    ...petals,
    createCircle(YELLOW, centerX, top, 9),
    createBox(ORANGE, centerX - 25, 190, 50, 48, 9),
    createBox('#E87A2E', centerX - 30, 182, 60, 15, 5),
  ];
}

const SCENES = {
  blocks: {
    backgroundColor: '#FCDE9D',
    shapes: [
      createBox('#F3C877', 0, 232, 400, 70),
      createBox(TEAL, 134, 174, 64, 64, 8),
      createBox(PINK, 202, 174, 64, 64, 8),
      createBox(PURPLE, 168, 107, 64, 64, 8),
      createTriangle(ORANGE, 200, 54, 74, 50),
      createBox(LIME, 296, 204, 40, 40, 6),
      createCircle(WHITE, 88, 226, 19),
    ],
  },
  park: {
    backgroundColor: SKY,
    shapes: [
      createCircle(YELLOW, 306, 84, 30),
      ...createCloud(196, 96),
      createWave('#D3DC83', 196, 16, 340, 2.6),
      createWave(LIME, 212, 22, 420),
      createBox(BROWN, 118, 140, 15, 80, 6),
      createCircle('#4FA79B', 125, 112, 48),
    ],
  },
  puddle: {
    backgroundColor: '#DDE9F5',
    shapes: [
      ...createCloud(44, 72),
      ...createCloud(300, 92),
      createBox('#C3CFDB', 0, 190, 400, 112),
      createBox('#96D2D3', 70, 198, 264, 46, 23),
      ...createBoot(PURPLE, '#5B4D96', 196),
      ...createBoot(YELLOW, ORANGE, 136),
      ...[createCircle(TEAL, 104, 176, 7), createCircle(TEAL, 86, 152, 5), createCircle(TEAL, 304, 172, 7)],
    ],
  },
  rainbow: {
    backgroundColor: '#C9C2EA',
    shapes: [
      createBox(WHITE, 72, 52, 256, 196, 10),
      ...[PINK, ORANGE, YELLOW, TEAL, WHITE].map((color, index) => createCircle(color, 200, 176, 96 - index * 16)),
      createBox(WHITE, 80, 176, 240, 70),
      createBox('#C9C2EA', 72, 248, 256, 52),
      ...[PINK, ORANGE, YELLOW, TEAL, PURPLE].map((color, index) => createCircle(color, 128 + index * 36, 212, 11)),
    ],
  },
  flowers: {
    backgroundColor: '#F1F5D6',
    shapes: [
      createBox('#DCE39A', 0, 228, 400, 74),
      ...createSeedling(116, 66, PINK),
      ...createSeedling(200, 102, WHITE),
      ...createSeedling(284, 78, PURPLE),
    ],
  },
  duck: {
    backgroundColor: '#F8C6DB',
    shapes: [
      createWave('#96D2D3', 190, 6, 110, 2),
      createBox(ORANGE, 256, 112, 40, 17, 8),
      createBox(YELLOW, 122, 138, 142, 84, 42),
      createCircle(YELLOW, 232, 114, 38),
      createBox('#F5AE00', 148, 160, 66, 32, 16),
      createCircle(INK, 244, 106, 5),
      createWave(TEAL, 212, 7, 110),
      ...[createCircle(WHITE, 96, 116, 15), createCircle(WHITE, 122, 82, 9), createCircle(WHITE, 322, 156, 11)],
    ],
  },
  receipt: {
    backgroundColor: '#F3C877',
    shapes: [
      createBox(WHITE, 122, 24, 156, 252, 4),
      createBox(INK, 160, 46, 80, 12, 4),
      ...[84, 62, 76, 50].flatMap((width, index) => [
        createBox('#8494A1', 138, 92 + index * 24, width, 7, 3),
        createBox('#8494A1', 240, 92 + index * 24, 22, 7, 3),
      ]),
      createBox(INK, 138, 196, 124, 2),
      createBox(INK, 138, 214, 44, 11, 4),
      createBox(INK, 226, 214, 36, 11, 4),
    ],
  },
};

export type PictureName = keyof typeof SCENES;

const pngsByName = new Map<PictureName, Buffer>();

/** Returns an illustration, as a PNG file, that stands in for a photo. */
export function getPicture(name: PictureName): Buffer {
  const png = pngsByName.get(name) ?? renderPng(SCENES[name].backgroundColor, SCENES[name].shapes);
  pngsByName.set(name, png);
  return png;
}
