import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { TextLink } from '@/components/ui/controls/text-link';
import { Card } from '@/components/ui/layout/card';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useRatingMutation, type RatingsQuery } from '@/hooks/reports/use-ratings';

import { NoticeCard, SectionFallback } from './notice-card';
import { WindowRatingInput } from './window-rating-input';

interface RatingListProps {
  query: RatingsQuery;
  timeZone: string;
}

export function RatingList({ query, timeZone }: RatingListProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const requireSignIn = useRequireSignIn();
  const mutation = useRatingMutation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!query.data) return <SectionFallback query={query} />;

  const { ratings, runningWindow } = query.data;
  const runningText =
    runningWindow &&
    t('report.rating.running', { time: formatTimeOfDay(runningWindow.end, timeZone) });
  if (ratings.length === 0) {
    const message = runningText ?? t('report.rating.emptyMessage');
    return <NoticeCard icon={Star} title={t('report.rating.emptyTitle')} message={message} />;
  }

  return (
    <>
      {runningText !== null && (
        <Text variant="note" color="textSecondary">
          {runningText}
        </Text>
      )}
      {(isExpanded ? ratings : ratings.slice(0, 1)).map((rating) => (
        <Card key={rating.window.start}>
          <WindowRatingInput
            rating={rating}
            timeZone={timeZone}
            mutation={mutation}
            onRate={(stars) => {
              requireSignIn('rating', () => {
                mutation.mutate({ ...rating, stars });
              });
            }}
          />
        </Card>
      ))}
      {!isExpanded && ratings.length > 1 && (
        <TextLink
          icon={ChevronDown}
          label={t('report.rating.earlier', { count: ratings.length - 1 })}
          onPress={() => {
            setIsExpanded(true);
          }}
        />
      )}
    </>
  );
}
