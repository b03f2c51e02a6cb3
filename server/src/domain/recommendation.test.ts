import { expect, it } from 'vitest';

import { rankCandidates } from './recommendation.ts';

const buildCandidate = (fields) => ({ score: 60, tideFit: null, distanceKm: 10, ...fields });
const rankSpotIds = (...candidates) =>
  rankCandidates(candidates.map(buildCandidate)).map(({ spotId }) => spotId);

it('scales the score by the tide fit', () => {
  const spotIds = rankSpotIds(
    { spotId: 'a', score: 44 },
    { spotId: 'b', score: 90, tideFit: 0.5 },
    { spotId: 'c', score: 46 },
  );

  expect(spotIds).toEqual(['c', 'b', 'a']);
});

it('ranks the nearer of two equal spots first', () => {
  const spotIds = rankSpotIds({ spotId: 'far', distanceKm: 80 }, { spotId: 'near', distanceKm: 5 });

  expect(spotIds).toEqual(['near', 'far']);
});

it('keeps only the window of a spot that suits wind and tide best', () => {
  const lowTideWindow = buildCandidate({ spotId: 'a', score: 90, tideFit: 0.2 });
  const highTideWindow = buildCandidate({ spotId: 'a', score: 50, tideFit: 1 });

  expect(rankCandidates([lowTideWindow, highTideWindow])).toEqual([highTideWindow]);
});
