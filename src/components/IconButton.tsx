import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import type {ColorName} from '@/theme/palette';

import {Icon} from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  className?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-control active:opacity-60',
        className,
      )}>
      <Icon icon={icon} color={color} size={24} />
    </Pressable>
  );
}
