import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

interface MapPinProps {
  color: string;
  centerColor: string;
}

/** The tip is at the bottom center. The side margins widen the drag target to 48 points. */
export function MapPin({color, centerColor}: MapPinProps): ReactElement {
  return (
    <Svg width={48} height={48} viewBox="0 0 48 48">
      <Path
        d="M24 1C14.4 1 7 8.3 7 17.7 7 28.5 18 41.5 22.6 47.2a1.8 1.8 0 0 0 2.8 0C30 41.5 41 28.5 41 17.7 41 8.3 33.6 1 24 1z"
        fill={color}
      />
      <Circle cx={24} cy={18} r={6.5} fill={centerColor} />
    </Svg>
  );
}
