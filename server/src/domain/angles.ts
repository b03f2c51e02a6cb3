export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Maps any angle into `[0, 360)`. */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the smaller angle between two bearings, in `[0, 180]`. */
export function computeAngularDistanceDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = normalizeDegrees(firstDeg - secondDeg);
  return Math.min(differenceDeg, 360 - differenceDeg);
}
