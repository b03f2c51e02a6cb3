import { convertFromKnots, convertToKnots, type WindUnit } from '../format/units';

const MIN_TOP_KT = 30;
const TOP_STEP_KT = 10;

/** Gridlines fall on round values of the user's unit, about 10 kt apart. */
const TICK_STEPS: Record<WindUnit, number> = { kt: 10, kmh: 20, ms: 5, bft: 2 };

interface WindAxis {
  topKt: number;
  ticksKt: number[];
}

export function buildWindAxis(peakKt: number, unit: WindUnit): WindAxis {
  const topKt = Math.max(MIN_TOP_KT, Math.ceil(peakKt / TOP_STEP_KT) * TOP_STEP_KT);
  const step = TICK_STEPS[unit];
  const tickCount = Math.floor(convertFromKnots(topKt, unit) / step) + 1;
  const ticksKt = Array.from({ length: tickCount }, (_, index) =>
    convertToKnots(index * step, unit),
  );

  return { topKt, ticksKt: ticksKt.filter((tickKt) => tickKt <= topKt) };
}
