import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Property} from '@/api/types';
import {MapPlaceholder} from '@/components/MapPlaceholder';
import {ZoomableMap} from '@/components/ZoomableMap';
import {usePropertyMap} from '@/hooks/usePropertyMap';

export function FullScreenMap({property}: {property: Property}): ReactElement {
  const {state, markUnreadable, retryDownload} = usePropertyMap(property);

  return (
    <View className="flex-1 bg-surface">
      {state.status === 'stored' ? (
        <ZoomableMap
          key={state.uri}
          uri={state.uri}
          accessibilityLabel={`Map of ${property.name}`}
          onError={markUnreadable}
        />
      ) : (
        <MapPlaceholder status={state.status} onRetry={retryDownload} />
      )}
    </View>
  );
}
