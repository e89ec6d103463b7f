import type {ReactElement} from 'react';

import type {MapImageViewProps} from '@/services/maps';

const IMAGE_STYLE = {
  maxWidth: 'none',
  objectFit: 'contain',
  pointerEvents: 'none',
} as const;

export function BrowserMapImageView({
  uri,
  width,
  height,
  onLoad,
  onError,
}: MapImageViewProps): ReactElement {
  return (
    <img
      alt=""
      data-testid="map-image"
      src={uri}
      style={{width, height, ...IMAGE_STYLE}}
      onLoad={({currentTarget}) =>
        onLoad({
          width: currentTarget.naturalWidth,
          height: currentTarget.naturalHeight,
        })
      }
      onError={() => onError()}
    />
  );
}
