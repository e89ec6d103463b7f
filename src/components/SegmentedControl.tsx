import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {useLayoutSize} from '@/hooks/useLayoutSize';
import {mergeClasses} from '@/theme/mergeClasses';

import {AppText} from './AppText';
import {Icon} from './Icon';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon: LucideIcon;
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const {hasLargeText, isNarrow} = useLayoutSize();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={mergeClasses(
        'rounded-control bg-surface p-1',
        !hasLargeText && 'flex-row',
      )}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className={mergeClasses(
              'min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-xl px-1.5 active:opacity-70',
              isSelected ? 'bg-primary' : 'bg-surface',
            )}>
            <Icon
              icon={segment.icon}
              color={isSelected ? 'onPrimary' : 'foregroundSecondary'}
              size={16}
            />
            <AppText
              variant="caption"
              className={mergeClasses(
                !isNarrow && 'text-[15px] leading-5',
                isSelected && 'text-on-primary',
              )}>
              {segment.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
