import type { BodyArea } from '@/types/api';

export type BodyView = 'front' | 'back';

export type BodyRegion = 'head' | 'torso' | 'arms' | 'legs';

interface Point {
  x: number;
  y: number;
}

/** The coordinate space of one view of the figure. */
export const FIGURE_SIZE = { width: 140, height: 280 };

/** From head to foot. Seen from the front, the child's left is on the viewer's right. */
export const BODY_AREAS: Record<BodyArea, Point & { label: string; region: BodyRegion; view: BodyView }> = {
  forehead: { label: 'Forehead', region: 'head', view: 'front', x: 70, y: 21 },
  backOfHead: { label: 'Back of head', region: 'head', view: 'back', x: 70, y: 38 },
  nose: { label: 'Nose', region: 'head', view: 'front', x: 70, y: 42 },
  mouth: { label: 'Mouth or chin', region: 'head', view: 'front', x: 70, y: 58 },
  leftCheek: { label: 'Left side of face', region: 'head', view: 'front', x: 90, y: 45 },
  rightCheek: { label: 'Right side of face', region: 'head', view: 'front', x: 50, y: 45 },
  neck: { label: 'Front of neck', region: 'head', view: 'front', x: 70, y: 75 },
  backOfNeck: { label: 'Back of neck', region: 'head', view: 'back', x: 70, y: 75 },
  leftShoulder: { label: 'Left shoulder', region: 'torso', view: 'front', x: 94, y: 88 },
  rightShoulder: { label: 'Right shoulder', region: 'torso', view: 'front', x: 46, y: 88 },
  leftShoulderBlade: { label: 'Left shoulder blade', region: 'torso', view: 'back', x: 50, y: 94 },
  rightShoulderBlade: { label: 'Right shoulder blade', region: 'torso', view: 'back', x: 90, y: 94 },
  chest: { label: 'Chest', region: 'torso', view: 'front', x: 70, y: 102 },
  abdomen: { label: 'Tummy', region: 'torso', view: 'front', x: 70, y: 132 },
  groin: { label: 'Groin', region: 'torso', view: 'front', x: 70, y: 158 },
  upperBack: { label: 'Upper back', region: 'torso', view: 'back', x: 70, y: 104 },
  lowerBack: { label: 'Lower back', region: 'torso', view: 'back', x: 70, y: 132 },
  buttocks: { label: 'Bottom', region: 'torso', view: 'back', x: 70, y: 158 },
  leftUpperArm: { label: 'Left upper arm', region: 'arms', view: 'front', x: 107, y: 110 },
  rightUpperArm: { label: 'Right upper arm', region: 'arms', view: 'front', x: 33, y: 110 },
  leftElbow: { label: 'Left elbow', region: 'arms', view: 'back', x: 29, y: 120 },
  rightElbow: { label: 'Right elbow', region: 'arms', view: 'back', x: 111, y: 120 },
  leftForearm: { label: 'Left forearm', region: 'arms', view: 'front', x: 117, y: 138 },
  rightForearm: { label: 'Right forearm', region: 'arms', view: 'front', x: 23, y: 138 },
  leftWrist: { label: 'Left wrist', region: 'arms', view: 'back', x: 20, y: 147 },
  rightWrist: { label: 'Right wrist', region: 'arms', view: 'back', x: 120, y: 147 },
  leftHand: { label: 'Left hand', region: 'arms', view: 'front', x: 124, y: 164 },
  rightHand: { label: 'Right hand', region: 'arms', view: 'front', x: 16, y: 164 },
  leftHandBack: { label: 'Back of left hand', region: 'arms', view: 'back', x: 16, y: 167 },
  rightHandBack: { label: 'Back of right hand', region: 'arms', view: 'back', x: 124, y: 167 },
  leftThigh: { label: 'Left thigh', region: 'legs', view: 'front', x: 85, y: 180 },
  rightThigh: { label: 'Right thigh', region: 'legs', view: 'front', x: 55, y: 180 },
  leftThighBack: { label: 'Back of left thigh', region: 'legs', view: 'back', x: 55, y: 186 },
  rightThighBack: { label: 'Back of right thigh', region: 'legs', view: 'back', x: 85, y: 186 },
  leftKnee: { label: 'Left knee', region: 'legs', view: 'front', x: 86, y: 207 },
  rightKnee: { label: 'Right knee', region: 'legs', view: 'front', x: 54, y: 207 },
  leftShin: { label: 'Left shin', region: 'legs', view: 'front', x: 86, y: 234 },
  rightShin: { label: 'Right shin', region: 'legs', view: 'front', x: 54, y: 234 },
  leftCalf: { label: 'Left calf', region: 'legs', view: 'back', x: 54, y: 226 },
  rightCalf: { label: 'Right calf', region: 'legs', view: 'back', x: 86, y: 226 },
  leftFoot: { label: 'Left foot', region: 'legs', view: 'front', x: 91, y: 263 },
  rightFoot: { label: 'Right foot', region: 'legs', view: 'front', x: 49, y: 263 },
  leftHeel: { label: 'Left heel', region: 'legs', view: 'back', x: 53, y: 262 },
  rightHeel: { label: 'Right heel', region: 'legs', view: 'back', x: 87, y: 262 },
};

export const BODY_AREA_KEYS = Object.keys(BODY_AREAS) as BodyArea[];

/** Returns the area of view that is nearest to point, so that a tap needs no precision. */
export function findNearestArea(view: BodyView, point: Point): BodyArea {
  function getDistance(area: BodyArea): number {
    const anchor = BODY_AREAS[area];
    return anchor.view === view ? Math.hypot(anchor.x - point.x, anchor.y - point.y) : Infinity;
  }
  return BODY_AREA_KEYS.reduce((nearest, area) => (getDistance(area) < getDistance(nearest) ? area : nearest));
}

/** Returns "Forehead, left knee". */
export function formatBodyAreas(areas: readonly BodyArea[]): string {
  return areas
    .map((area, index) => (index === 0 ? BODY_AREAS[area].label : BODY_AREAS[area].label.toLowerCase()))
    .join(', ');
}
