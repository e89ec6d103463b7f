import {memo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import type {Property} from '@/api/types';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {mergeClasses} from '@/theme/mergeClasses';
import {TONE_STYLES} from '@/theme/tones';

import {AppText} from './AppText';
import {PROPERTY_TYPE_BADGES} from './badgeStyles';
import {GateCodeIndicator} from './GateCodeIndicator';
import {Icon} from './Icon';
import {PropertyTypeBadge} from './PropertyTypeBadge';

interface PropertyRowProps {
  property: Property;
  onPress(propertyId: string): void;
}

export const PropertyRow = memo(function PropertyRowView({
  property,
  onPress,
}: PropertyRowProps): ReactElement {
  const {isNarrow, hasLargeText} = useLayoutSize();
  const {icon, tone} = PROPERTY_TYPE_BADGES[property.type];
  const {backgroundClass, iconColor} = TONE_STYLES[tone];

  return (
    <Pressable
      role="button"
      onPress={() => onPress(property.id)}
      className={mergeClasses(
        'min-h-[76px] border-b border-border py-3 active:opacity-60',
        hasLargeText ? 'gap-1.5' : 'flex-row items-center gap-3',
      )}>
      {!isNarrow && !hasLargeText && (
        <View
          className={`h-11 w-11 items-center justify-center rounded-[13px] ${backgroundClass}`}>
          <Icon icon={icon} color={iconColor} />
        </View>
      )}
      <View className={mergeClasses('gap-0.5', !hasLargeText && 'flex-1')}>
        <AppText variant="label">{property.name}</AppText>
        <AppText variant="secondary">{property.street}</AppText>
      </View>
      <View
        className={
          hasLargeText
            ? 'flex-row flex-wrap items-center gap-2.5'
            : 'items-end gap-1.5'
        }>
        <PropertyTypeBadge type={property.type} />
        <GateCodeIndicator propertyId={property.id} />
      </View>
    </Pressable>
  );
});
