import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '@/theme/ThemeContext';

/** Dims the map image behind it in the dark theme. */
export function MapDimmer(): ReactElement | null {
  const {colorScheme} = useTheme();
  return colorScheme === 'dark' ? (
    <View
      testID="map-dimmer"
      className="pointer-events-none absolute inset-0 bg-black/15"
    />
  ) : null;
}
