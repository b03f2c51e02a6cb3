/** The probability of a voluntary report is a logistic function of the true wind. */
const MIDPOINT_KT = 12;
const LOGISTIC_SCALE_KT = 2.5;
const MIN_PROBABILITY = 0.08;
/** A logistic distribution of scale s approximates a normal one of standard deviation 1.7 s. */
const LOGISTIC_TO_NORMAL_RATIO = 1.7;

/**
 * Returns the amount by which voluntary reports exceed a correct forecast on average, because users
 * report the hours that turn out windy. This is the Heckman correction: for normal errors it equals
 * the error variance times the derivative of the log probability of a report.
 */
export function computeSelectionBiasKt(forecastKt: number, residualScaleKt: number): number {
  const scaleKt = Math.hypot(LOGISTIC_SCALE_KT, residualScaleKt / LOGISTIC_TO_NORMAL_RATIO);
  const logistic = 1 / (1 + Math.exp((MIDPOINT_KT - forecastKt) / scaleKt));
  const probability = MIN_PROBABILITY + (1 - MIN_PROBABILITY) * logistic;
  const derivative = ((1 - MIN_PROBABILITY) * logistic * (1 - logistic)) / scaleKt;
  return (residualScaleKt ** 2 * derivative) / probability;
}
