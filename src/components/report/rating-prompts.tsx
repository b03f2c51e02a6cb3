import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findOverlappingWindow, type CheckInRecord } from '@/domain/community/rating-prompt';
import { useEndedCheckInRecords } from '@/hooks/reports/use-check-in-records';
import { useRatingMutation, useRatings } from '@/hooks/reports/use-ratings';
import { useSpot } from '@/hooks/spots/use-spot';
import { removeCheckInRecord } from '@/services/reports/check-in-record-store';

import { PromptCard } from './prompt-card';
import { WindowRatingInput } from './window-rating-input';

/** Asks for a rating of the window of each recent check-in, once both have ended. */
export function RatingPrompts({ onlySpotId }: { onlySpotId?: string }): ReactNode {
  return useEndedCheckInRecords()
    .filter(({ spotId }) => onlySpotId === undefined || spotId === onlySpotId)
    .map((record) => <RatingPrompt key={record.spotId} record={record} />);
}

function RatingPrompt({ record }: { record: CheckInRecord }): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useIsFocused();
  const { data: spot } = useSpot(record.spotId);
  const { data: ratingList } = useRatings(record.spotId, record.sport, { isEnabled });
  const mutation = useRatingMutation();
  if (!spot || !ratingList) return null;

  const { ratings, runningWindow } = ratingList;
  const startedWindows = ratings.map(({ window }) => window).concat(runningWindow ?? []);
  const overlappingWindow = findOverlappingWindow(startedWindows, record);
  const rating = ratings.find(({ window }) => window === overlappingWindow);
  if (rating?.stars !== null) return null;

  return (
    <PromptCard
      spotName={spot.name}
      question={t('report.rating.title')}
      onDismiss={() => {
        removeCheckInRecord(record);
      }}
    >
      <WindowRatingInput
        rating={rating}
        timeZone={spot.timeZone}
        mutation={mutation}
        onRate={(stars) => {
          mutation.mutate({ ...rating, stars });
        }}
      />
    </PromptCard>
  );
}
