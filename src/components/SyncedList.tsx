import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CachedProperty} from '@/atoms/cache';
import {cacheStatusAtom} from '@/atoms/syncStatus';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useRefreshControl} from '@/hooks/useRefreshControl';

import {DroppedEditsBanner} from './DroppedEditsBanner';
import {EmptyState} from './EmptyState';
import {FirstLoadFailure} from './FirstLoadFailure';
import {ListSkeleton} from './ListSkeleton';
import {OfflineBanner} from './OfflineBanner';
import {ScrollContent} from './ScrollContent';

/** FlashList would otherwise keep the first visible row in place when the filter changes. */
const NO_SCROLL_ANCHOR = {disabled: true};

interface SyncedListProps {
  /** Already filtered by query. */
  properties: readonly CachedProperty[];
  query: string;
  renderItem: ListRenderItem<CachedProperty>;
  /** Shown when there are no properties and query is blank. */
  emptyState: ReactElement;
  /** Shown with the offline and dropped-edit banners. */
  banner?: ReactElement;
  footer?: ReactElement;
}

/** A list of cached properties with pull to refresh and its loading, failure and empty states. */
export function SyncedList({
  properties,
  query,
  renderItem,
  emptyState,
  banner,
  footer,
}: SyncedListProps): ReactElement {
  const cacheStatus = useAtomValue(cacheStatusAtom);
  const {hasLargeText} = useLayoutSize();
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<CachedProperty>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  const banners = (
    <View className="gap-2">
      <OfflineBanner />
      {banner}
      <DroppedEditsBanner />
    </View>
  );

  if (cacheStatus === 'loading') {
    return <ListSkeleton />;
  }
  if (cacheStatus === 'failed') {
    return (
      <ScrollContent>
        {banners}
        <FirstLoadFailure />
      </ScrollContent>
    );
  }
  if (properties.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        {banners}
        {query.trim() === '' ? (
          emptyState
        ) : (
          <EmptyState
            icon={SearchX}
            title="No matches"
            message={`Nothing matches “${query.trim()}”. Try fewer words, or just the house number.`}
          />
        )}
      </ScrollContent>
    );
  }
  return (
    <View className="flex-1">
      {/* At a large text size the banners scroll, or they would crowd out the rows. */}
      {!hasLargeText && <View className="px-5">{banners}</View>}
      <FlashList
        ref={listRef}
        data={properties}
        renderItem={renderItem}
        keyExtractor={getPropertyId}
        refreshControl={refreshControl}
        ListHeaderComponent={hasLargeText ? banners : null}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

function getPropertyId(property: CachedProperty): string {
  return property.id;
}

const styles = StyleSheet.create({content: {paddingHorizontal: 20}});
