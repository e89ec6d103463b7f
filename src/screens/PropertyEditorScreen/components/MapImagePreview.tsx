import ImagePlus from 'lucide-react-native/icons/image-plus';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {Property} from '@/api/types';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {MapDimmer} from '@/components/MapDimmer';
import {MapPlaceholder} from '@/components/MapPlaceholder';
import {ZoomableMap} from '@/components/ZoomableMap';
import {usePropertyMap} from '@/hooks/usePropertyMap';
import type {LocalImage} from '@/services/ImagePicker';

function MapImage({
  uri,
  onError,
}: {
  uri: string;
  onError(): void;
}): ReactElement {
  return (
    <View className="aspect-[4/3]">
      <ZoomableMap uri={uri} accessibilityLabel="Map" onError={onError} />
      <MapDimmer />
    </View>
  );
}

function SavedMap({property}: {property: Property}): ReactElement {
  const {state, markUnreadable, retryDownload} = usePropertyMap(property);
  return state.status === 'stored' ? (
    <MapImage key={state.uri} uri={state.uri} onError={markUnreadable} />
  ) : (
    <MapPlaceholder status={state.status} onRetry={retryDownload} />
  );
}

function PickedMap({image}: {image: LocalImage}): ReactElement {
  const [isUnreadable, setIsUnreadable] = useState(false);
  return isUnreadable ? (
    <MapPlaceholder
      status="unreadable"
      onRetry={() => setIsUnreadable(false)}
    />
  ) : (
    <MapImage uri={image.uri} onError={() => setIsUnreadable(true)} />
  );
}

function NoMap(): ReactElement {
  return (
    <View className="items-center gap-2 px-5 py-6">
      <Icon icon={ImagePlus} color="foregroundSecondary" size={28} />
      <AppText variant="description" className="self-stretch text-center">
        Add a photo of the site plan
      </AppText>
    </View>
  );
}

interface MapImagePreviewProps {
  pickedImage: LocalImage | null;
  /** The property whose saved map is shown while pickedImage is null. */
  savedProperty: Property | null;
}

export function MapImagePreview({
  pickedImage,
  savedProperty,
}: MapImagePreviewProps): ReactElement {
  const savedMap = savedProperty && <SavedMap property={savedProperty} />;
  const pickedMap = pickedImage && (
    <PickedMap key={pickedImage.uri} image={pickedImage} />
  );

  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      {pickedMap ?? savedMap ?? <NoMap />}
    </View>
  );
}
