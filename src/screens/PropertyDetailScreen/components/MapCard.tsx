import {useNavigation} from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {Property} from '@/api/types';
import {IconButton} from '@/components/IconButton';
import {MapDimmer} from '@/components/MapDimmer';
import {MapPlaceholder} from '@/components/MapPlaceholder';
import {ZoomableMap} from '@/components/ZoomableMap';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {usePropertyMap} from '@/hooks/usePropertyMap';
import {FLOATING_SHADOW} from '@/theme/palette';
import {clampNumber, type Size} from '@/utils/mapTransform';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

/** The property's map, in a card that takes the image's shape within limits. */
export function MapCard({property}: {property: Property}): ReactElement {
  const navigation = useNavigation();
  const {isShort} = useLayoutSize();
  const {state, markUnreadable, retryDownload} = usePropertyMap(property);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  // Until the driver scrolls, the action bar covers the bottom of such a card.
  const isBottomEdgeHidden = isShort || aspectRatio < DEFAULT_ASPECT_RATIO;

  const openFullScreenMap = (): void =>
    navigation.navigate('PropertyMap', {propertyId: property.id});

  const fitCard = ({width, height}: Size): void =>
    setAspectRatio(
      clampNumber(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO),
    );

  if (state.status !== 'stored') {
    return (
      <View className="min-h-[150px] rounded-card border border-border bg-surface">
        <MapPlaceholder status={state.status} onRetry={retryDownload} />
      </View>
    );
  }
  return (
    <View
      className="overflow-hidden rounded-card border border-border bg-surface"
      style={{aspectRatio}}>
      <ZoomableMap
        key={state.uri}
        uri={state.uri}
        accessibilityLabel={`Map of ${property.name}`}
        onLoad={fitCard}
        onError={markUnreadable}
        onPress={openFullScreenMap}
      />
      <MapDimmer />
      <View
        className={`absolute right-2.5 rounded-control bg-surface-elevated ${isBottomEdgeHidden ? 'top-2.5' : 'bottom-2.5'}`}
        style={FLOATING_SHADOW}>
        <IconButton
          icon={Maximize2}
          accessibilityLabel="Open full-screen map"
          onPress={openFullScreenMap}
        />
      </View>
    </View>
  );
}
