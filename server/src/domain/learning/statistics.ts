import { sumBy } from 'es-toolkit';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';

export interface RegressionRow {
  predictors: number[];
  target: number;
  weight: number;
}

export function computeDotProduct(first: number[], second: number[]): number {
  return first.reduce((total, value, index) => total + value * (second[index] ?? 0), 0);
}

export function computeWeightedMeanBy<Item extends { weight: number }>(
  items: Item[],
  getValue: (item: Item) => number,
): number {
  return sumBy(items, (item) => item.weight * getValue(item)) / sumBy(items, (item) => item.weight);
}

/** Weighted ridge regression. `penalties` has one positive entry per predictor. */
export function fitRidge(rows: RegressionRow[], penalties: number[]): number[] {
  const rootWeights = rows.map(({ weight }) => Math.sqrt(weight));
  const design = new Matrix(rows.map(({ predictors }) => predictors)).mulColumnVector(rootWeights);
  const targets = Matrix.rowVector(rows.map(({ target }) => target)).mulRowVector(rootWeights);
  return new CholeskyDecomposition(design.gram().add(Matrix.diag(penalties)))
    .solve(targets.mmul(design).transpose())
    .to1DArray();
}
