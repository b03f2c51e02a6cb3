import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotRow } from '@/components/search/spot-row';
import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { SearchInput } from '@/components/ui/controls/search-input';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { BottomSheet } from '@/components/ui/layout/bottom-sheet';
import { ListGroup, ListRow } from '@/components/ui/layout/list';
import { SPACING } from '@/constants/theme';
import {
  MAX_SEARCH_LENGTH,
  useDebouncedSearchText,
  useSpotSearch,
} from '@/hooks/spots/use-spot-search';

import type { RecommendationArea } from './use-recommendation-area';

const RESULT_LIMIT = 5;

interface CenterSearchProps {
  area: RecommendationArea;
  onClose: () => void;
}

export function CenterSheet({
  isVisible,
  ...searchProps
}: CenterSearchProps & { isVisible: boolean }): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={searchProps.onClose}
      title={t('recommend.picker.title')}
    >
      <CenterSearch {...searchProps} />
    </BottomSheet>
  );
}

function CenterSearch({ area, onClose }: CenterSearchProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedSearchText(text);
  const hasLocationRow = query === '';
  const results = useSpotSearch({ query, limit: RESULT_LIMIT - Number(hasLocationRow) });
  const spots = results.data ?? [];

  return (
    <>
      <SearchInput
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        isBusy={results.isFetching}
      />
      <View style={styles.results}>
        {(hasLocationRow || spots.length > 0) && (
          <ListGroup>
            {hasLocationRow && (
              <ListRow
                title={t('search.locate')}
                titleVariant="strong"
                titleColor="link"
                leading={<Icon icon={LocateFixed} color="link" />}
                onPress={() => {
                  onClose();
                  area.centerOnPosition();
                }}
              />
            )}
            {spots.map((spot) => (
              <SpotRow
                key={spot.id}
                spot={spot}
                isFollowed={false}
                onSelect={() => {
                  onClose();
                  area.centerOnSpot(spot);
                }}
              />
            ))}
          </ListGroup>
        )}
        {!results.data && results.isError && <QueryErrorState query={results} scene={null} />}
        {results.data?.length === 0 && !results.isPlaceholderData && (
          <Text color="textSecondary">{t('search.empty.text.message', { query })}</Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of a full list, so that the input stays in position while the results change.
  results: { minHeight: 308, gap: SPACING.xl },
});
