import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { ListSkeleton } from '@/components/ui/feedback/skeleton';

import type { SearchCriteria } from './use-search-criteria';

interface SearchFallbackProps {
  results: UseQueryResult;
  criteria: SearchCriteria;
}

/** Shown while there are no rows: loading, failed or without a match. */
export function SearchFallback({ results, criteria }: SearchFallbackProps): ReactNode {
  const { t } = useTranslation();
  // An area search keeps its map, under which a scene would push the next step off the screen.
  const scene = criteria.area ? null : undefined;
  const searchType = criteria.area ? 'area' : 'text';

  if (results.isError) return <QueryErrorState query={results} scene={scene} />;
  if (results.isPending || results.isPlaceholderData) return <ListSkeleton rowCount={5} />;

  return (
    <EmptyState
      scene={scene}
      title={t(`search.empty.${searchType}.title`)}
      message={t(`search.empty.${searchType}.message`, { query: criteria.query })}
    >
      <Button variant="secondary" label={t('search.showAll')} onPress={criteria.clearCriteria} />
    </EmptyState>
  );
}
