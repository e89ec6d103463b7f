import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {getPalette} from '@/theme/palette';

const PIN_PATH =
  'M48 15c-15.5 0-27 11.6-27 26.5C21 59 39.5 74.5 45.7 80.1a3.4 3.4 0 0 0 4.6 0C56.5 74.5 75 59 75 41.5 75 26.6 63.5 15 48 15z';

const KEY_CENTERS = [
  ...[31, 42, 53].flatMap(y => [37, 48, 59].map(x => ({x, y}))),
  {x: 48, y: 64},
];

/** The app icon, in the same colors for both themes. */
export function AppLogo(): ReactElement {
  const {primary, onPrimary} = getPalette('light');
  return (
    <View aria-hidden>
      <Svg width={72} height={72} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={primary} />
        <Path d={PIN_PATH} fill={onPrimary} />
        {KEY_CENTERS.map(({x, y}) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={3.6} fill={primary} />
        ))}
      </Svg>
    </View>
  );
}
