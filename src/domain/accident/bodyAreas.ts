import type { BodyArea } from '@/types/api';

export type BodyView = 'front' | 'back';

export interface Point {
  x: number;
  y: number;
}

/** The coordinate space of one view of the figure. */
export const FIGURE_SIZE = { width: 140, height: 280 };

type AreaDefinition = { label: string } & Partial<Record<BodyView, Point>>;

function createLimbArea(side: 'Left' | 'Right', name: string, offset: number, y: number): Required<AreaDefinition> {
  // Seen from the front, the child's left is on the viewer's right.
  const frontOffset = side === 'Left' ? offset : -offset;
  const centre = FIGURE_SIZE.width / 2;
  return { label: `${side} ${name}`, front: { x: centre + frontOffset, y }, back: { x: centre - frontOffset, y } };
}

/** From head to foot. An area has a point on each view that shows it. */
export const BODY_AREAS: Record<BodyArea, AreaDefinition> = {
  forehead: { label: 'Forehead', front: { x: 70, y: 21 } },
  backOfHead: { label: 'Back of head', back: { x: 70, y: 38 } },
  nose: { label: 'Nose', front: { x: 70, y: 42 } },
  mouth: { label: 'Mouth or chin', front: { x: 70, y: 58 } },
  leftCheek: { label: 'Left side of face', front: { x: 90, y: 45 } },
  rightCheek: { label: 'Right side of face', front: { x: 50, y: 45 } },
  neck: { label: 'Neck', front: { x: 70, y: 75 }, back: { x: 70, y: 75 } },
  leftShoulder: createLimbArea('Left', 'shoulder', 24, 88),
  rightShoulder: createLimbArea('Right', 'shoulder', 24, 88),
  chest: { label: 'Chest', front: { x: 70, y: 102 } },
  abdomen: { label: 'Tummy', front: { x: 70, y: 132 } },
  groin: { label: 'Groin', front: { x: 70, y: 158 } },
  upperBack: { label: 'Upper back', back: { x: 70, y: 102 } },
  lowerBack: { label: 'Lower back', back: { x: 70, y: 132 } },
  buttocks: { label: 'Bottom', back: { x: 70, y: 158 } },
  leftElbow: createLimbArea('Left', 'elbow', 41, 120),
  rightElbow: createLimbArea('Right', 'elbow', 41, 120),
  leftArm: createLimbArea('Left', 'arm', 48, 141),
  rightArm: createLimbArea('Right', 'arm', 48, 141),
  leftHand: createLimbArea('Left', 'hand', 54, 164),
  rightHand: createLimbArea('Right', 'hand', 54, 164),
  leftThigh: createLimbArea('Left', 'thigh', 15, 180),
  rightThigh: createLimbArea('Right', 'thigh', 15, 180),
  leftKnee: createLimbArea('Left', 'knee', 16, 207),
  rightKnee: createLimbArea('Right', 'knee', 16, 207),
  leftShin: { label: 'Left shin', front: { x: 86, y: 234 } },
  rightShin: { label: 'Right shin', front: { x: 54, y: 234 } },
  leftCalf: { label: 'Left calf', back: { x: 54, y: 234 } },
  rightCalf: { label: 'Right calf', back: { x: 86, y: 234 } },
  leftFoot: createLimbArea('Left', 'foot', 21, 263),
  rightFoot: createLimbArea('Right', 'foot', 21, 263),
};

export const BODY_AREA_KEYS = Object.keys(BODY_AREAS) as BodyArea[];

/** Returns the area of view that is nearest to point, so that a tap needs no precision. */
export function findNearestArea(view: BodyView, point: Point): BodyArea {
  function getDistance(area: BodyArea): number {
    const anchor = BODY_AREAS[area][view];
    return anchor ? Math.hypot(anchor.x - point.x, anchor.y - point.y) : Infinity;
  }
  return BODY_AREA_KEYS.reduce((nearest, area) => (getDistance(area) < getDistance(nearest) ? area : nearest));
}

/** Returns "Forehead, left knee". */
export function formatBodyAreas(areas: readonly BodyArea[]): string {
  return areas
    .map((area, index) => (index === 0 ? BODY_AREAS[area].label : BODY_AREAS[area].label.toLowerCase()))
    .join(', ');
}
