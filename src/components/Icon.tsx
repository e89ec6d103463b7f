import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorName} from '@/theme/palette';
import {useTheme} from '@/theme/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control or text carries the label. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
}: IconProps): ReactElement {
  const {palette} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} strokeWidth={2} />
    </View>
  );
}
