import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchInput } from '@/components/ui/controls/search-input';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { Screen } from '@/components/ui/layout/screen';
import { SPACING } from '@/constants/theme';
import { ADD_SPOT_MUTATION_KEY } from '@/hooks/spots/use-add-spot';
import { useFollows } from '@/hooks/spots/use-follows';
import { MAX_SEARCH_LENGTH, MAX_SPOT_COUNT, useSpotSearch } from '@/hooks/spots/use-spot-search';
import { useBottomClearance } from '@/hooks/ui/use-bottom-clearance';
import type { ApiSchemas } from '@/services/api/api-client';
import { openSpot } from '@/services/navigation';

import { AddSpotSheet } from './add-spot-sheet';
import { CardSegment } from './card-segment';
import { SearchBanner } from './search-banner';
import { SearchFallback } from './search-fallback';
import { SearchMap } from './search-map';
import { SpotRow } from './spot-row';
import { useSearchCriteria } from './use-search-criteria';

type Spot = ApiSchemas['Spot'];

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const bottomClearance = useBottomClearance();
  const listRef = useRef<FlashListRef<Spot>>(null);
  const criteria = useSearchCriteria();
  const results = useSpotSearch({ query: criteria.query, ...criteria.area, limit: MAX_SPOT_COUNT });
  const followedSpotIds = new Set(useFollows().data?.follows.map(({ spotId }) => spotId));
  const isAddingSpot = useIsMutating({ mutationKey: ADD_SPOT_MUTATION_KEY }) > 0;
  const [catalogueSpot, setCatalogueSpot] = useState<Spot | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const spots = results.data ?? [];

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [criteria.query]);

  function openResult({ id }: Spot): void {
    setIsSheetVisible(false);
    openSpot(id);
  }

  function selectSpot(spot: Spot): void {
    Keyboard.dismiss();
    if (spot.status === 'catalogue') {
      setCatalogueSpot(spot);
      setIsSheetVisible(true);
    } else {
      openResult(spot);
    }
  }

  return (
    <Screen title={t('common.tabs.search')} isScrollable={false}>
      <SearchInput
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={criteria.text}
        onChangeText={criteria.setText}
        maxLength={MAX_SEARCH_LENGTH}
        isBusy={results.isPlaceholderData || isAddingSpot}
      />
      <QueryBanner query={results} />
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={spots}
          keyExtractor={({ id }) => id}
          renderItem={({ item: spot, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === spots.length - 1}>
              <SpotRow
                spot={spot}
                isFollowed={followedSpotIds.has(spot.id)}
                onSelect={selectSpot}
              />
            </CardSegment>
          )}
          ListHeaderComponent={
            <SearchMap
              spots={spots}
              isLoading={results.isPending}
              criteria={criteria}
              onSelect={selectSpot}
            >
              <SearchBanner
                criteria={criteria}
                resultCount={results.isPlaceholderData ? 0 : spots.length}
              />
            </SearchMap>
          }
          ListEmptyComponent={<SearchFallback results={results} criteria={criteria} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: SPACING.gutter,
            paddingBottom: bottomClearance,
          }}
        />
      </View>
      {catalogueSpot && (
        <AddSpotSheet
          key={catalogueSpot.id}
          spot={catalogueSpot}
          isVisible={isSheetVisible}
          onVisibilityChange={setIsSheetVisible}
          onAdded={openResult}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.gutter },
});
