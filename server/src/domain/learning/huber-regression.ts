import { computeSelectionBiasKt } from './selection-bias.ts';
import {
  computeDotProduct,
  computeWeightedMeanBy,
  fitRidge,
  type RegressionRow,
} from './statistics.ts';

const ITERATION_COUNT = 6;
const MIN_HUBER_THRESHOLD_KT = 1;
/** Keeps a Gauss–Newton step finite where the expected report barely depends on the forecast. */
const MIN_SLOPE = 0.2;
/** Standard deviation of a normal distribution per unit of mean absolute deviation. */
const NORMAL_CONSISTENCY_FACTOR = Math.sqrt(Math.PI / 2);

/** Models `target` as `offset + predictors · coefficients`, in knots. */
export interface HuberRow extends RegressionRow {
  offset: number;
  hasSelectionBias: boolean;
}

export interface HuberFit {
  coefficients: number[];
  residualScaleKt: number;
}

function computeExpectedTarget(row: HuberRow, linearTerm: number, fit: HuberFit): number {
  const forecastKt = row.offset + linearTerm;
  if (!row.hasSelectionBias) return forecastKt;
  return forecastKt + computeSelectionBiasKt(forecastKt, fit.residualScaleKt);
}

function estimateResidualScaleKt(rows: HuberRow[], fit: HuberFit): number {
  const meanAbsoluteResidual = computeWeightedMeanBy(rows, (row) => {
    const linearTerm = computeDotProduct(row.predictors, fit.coefficients);
    return Math.abs(row.target - computeExpectedTarget(row, linearTerm, fit));
  });
  return NORMAL_CONSISTENCY_FACTOR * meanAbsoluteResidual;
}

/** Returns the working response and working weight of `row` at the current `fit`. */
function linearizeRow(row: HuberRow, fit: HuberFit): RegressionRow {
  const linearTerm = computeDotProduct(row.predictors, fit.coefficients);
  const expectedTarget = computeExpectedTarget(row, linearTerm, fit);
  const slope = Math.max(
    MIN_SLOPE,
    computeExpectedTarget(row, linearTerm + 1, fit) - expectedTarget,
  );
  const residual = row.target - expectedTarget;
  const thresholdKt = Math.max(MIN_HUBER_THRESHOLD_KT, fit.residualScaleKt);
  const huberWeight = Math.min(1, thresholdKt / Math.abs(residual));
  return {
    predictors: row.predictors,
    target: linearTerm + residual / slope,
    weight: row.weight * huberWeight * slope,
  };
}

/** Ridge regression with Huber loss, solved by iteratively reweighted least squares. */
export function fitHuberRegression(rows: HuberRow[], penalties: number[]): HuberFit {
  const leastSquaresRows = rows.map((row) => ({ ...row, target: row.target - row.offset }));
  const fit = { coefficients: fitRidge(leastSquaresRows, penalties), residualScaleKt: 0 };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    fit.residualScaleKt = estimateResidualScaleKt(rows, fit);
    const workingRows = rows.map((row) => linearizeRow(row, fit));
    fit.coefficients = fitRidge(workingRows, penalties);
  }
  return fit;
}
