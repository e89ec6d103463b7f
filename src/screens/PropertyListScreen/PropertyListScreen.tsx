import {useNavigation} from '@react-navigation/native';
import type {ListRenderItem} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import Mic from 'lucide-react-native/icons/mic';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {Keyboard, View} from 'react-native';

import {type CachedProperty, propertiesAtom} from '@/atoms/cache';
import {IconButton} from '@/components/IconButton';
import {PropertyRow} from '@/components/PropertyRow';
import {Screen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {SyncedList} from '@/components/SyncedList';
import {filterProperties} from '@/search/filterProperties';

import {NoProperties} from './components/NoProperties';
import {PropertyListHeader} from './components/PropertyListHeader';
import {UnresolvedEditsBanner} from './components/UnresolvedEditsBanner';
import {VoiceSearchButton} from './components/VoiceSearchButton';

/** Lets the last row scroll clear of VoiceSearchButton. */
const LIST_FOOTER = <View className="h-24" />;

export function PropertyListScreen(): ReactElement {
  const navigation = useNavigation();
  const properties = useAtomValue(propertiesAtom);
  const [query, setQuery] = useState('');
  const matchingProperties = useMemo(
    () => filterProperties(properties, query),
    [properties, query],
  );

  const openProperty = useCallback(
    (propertyId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PropertyDetail', {propertyId});
    },
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<CachedProperty>>(
    ({item}) => <PropertyRow property={item} onPress={openProperty} />,
    [openProperty],
  );

  const openVoiceSearch = (): void => {
    Keyboard.dismiss();
    navigation.navigate('VoiceSearch');
  };

  const isSearchable = properties.length > 0 || query !== '';

  return (
    <Screen>
      <View className="gap-3 px-5 pb-2.5">
        <PropertyListHeader propertyCount={properties.length} />
        {isSearchable && (
          <SearchField
            label="Search name or address"
            query={query}
            onQueryChange={setQuery}
            action={
              <IconButton
                icon={Mic}
                color="primaryText"
                accessibilityLabel="Search by voice"
                onPress={openVoiceSearch}
              />
            }
          />
        )}
      </View>
      <SyncedList
        properties={matchingProperties}
        query={query}
        renderItem={renderRow}
        emptyState={<NoProperties />}
        banner={<UnresolvedEditsBanner onReview={openProperty} />}
        footer={LIST_FOOTER}
      />
      {isSearchable && <VoiceSearchButton onPress={openVoiceSearch} />}
    </Screen>
  );
}
