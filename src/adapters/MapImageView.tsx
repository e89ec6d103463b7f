import type {ReactElement} from 'react';
import FastImage from 'react-native-fast-image';

import type {MapImageViewProps} from '@/services/maps';

export function MapImageView({
  uri,
  width,
  height,
  onLoad,
  onError,
}: MapImageViewProps): ReactElement {
  return (
    <FastImage
      source={{uri}}
      resizeMode="contain"
      style={{width, height}}
      onLoad={({nativeEvent}) =>
        onLoad({width: nativeEvent.width, height: nativeEvent.height})
      }
      onError={() => onError()}
    />
  );
}
