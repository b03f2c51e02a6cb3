/** In points, with `x` and `y` at the centre. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function hasOverlap(box: Box, otherBoxes: Box[]): boolean {
  return otherBoxes.some(
    (other) =>
      Math.abs(box.x - other.x) < (box.width + other.width) / 2 &&
      Math.abs(box.y - other.y) < (box.height + other.height) / 2,
  );
}

/** Of boxes that overlap, keeps the one that comes first. */
export function removeOverlappingBoxes<Item extends Box>(boxes: Item[]): Item[] {
  const keptBoxes: Item[] = [];
  for (const box of boxes) {
    if (!hasOverlap(box, keptBoxes)) keptBoxes.push(box);
  }
  return keptBoxes;
}
