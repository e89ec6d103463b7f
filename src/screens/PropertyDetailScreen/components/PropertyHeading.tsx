import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Property} from '@/api/types';
import {AppText} from '@/components/AppText';
import {PropertyTypeBadge} from '@/components/PropertyTypeBadge';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {formatAddress} from '@/utils/formatAddress';

const MAX_TITLE_LENGTH = 18;
const MAX_HEADING_LENGTH = 40;

/** A longer name is set smaller, so the gate code stays visible without scrolling. */
function getNameVariant(
  name: string,
  isShort: boolean,
): 'title' | 'heading' | 'label' {
  if (name.length > MAX_HEADING_LENGTH) {
    return 'label';
  }
  return isShort || name.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
}

export function PropertyHeading({
  property,
}: {
  property: Property;
}): ReactElement {
  const {isShort, hasLargeText} = useLayoutSize();
  const isStacked = hasLargeText || property.name.length > MAX_HEADING_LENGTH;
  return (
    <View className="gap-0.5">
      <View
        className={
          isStacked
            ? 'flex-col-reverse items-start gap-1.5'
            : 'flex-row items-center gap-3'
        }>
        <AppText
          variant={getNameVariant(property.name, isShort)}
          role="heading"
          maxFontSizeMultiplier={1.4}
          className={isStacked ? 'self-stretch' : 'flex-1'}>
          {property.name}
        </AppText>
        <PropertyTypeBadge type={property.type} />
      </View>
      <AppText variant="description" maxFontSizeMultiplier={1.4}>
        {formatAddress(property)}
      </AppText>
    </View>
  );
}
