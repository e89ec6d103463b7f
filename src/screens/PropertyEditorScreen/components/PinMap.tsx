import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Section} from '@/components/Section';
import type {Coordinates} from '@/services/PinMapView';
import {useServices} from '@/services/ServicesContext';
import {useTheme} from '@/theme/ThemeContext';

import {useDeliveryArea} from '../hooks/useDeliveryArea';

const UNAVAILABLE_BANNER = (
  <Banner
    tone="neutral"
    icon={MapPinOff}
    message="The street map isn't available. Use Look up, or enter the coordinates below."
  />
);

interface PinMapProps {
  /** While null, a gray pin marks the delivery area's center. */
  position: Coordinates | null;
  onPositionChange(position: Coordinates): void;
}

export function PinMap({
  position,
  onPositionChange,
}: PinMapProps): ReactElement {
  const {PinMapView} = useServices();
  const {colorScheme, palette} = useTheme();
  const deliveryArea = useDeliveryArea();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const pinPosition = position ?? deliveryArea;

  if (PinMapView === null || pinPosition === null) {
    return UNAVAILABLE_BANNER;
  }
  return (
    <Section title="Drag the pin to the entrance">
      <View className="h-44 overflow-hidden rounded-card border border-border bg-surface">
        <PinMapView
          position={{lat: pinPosition.lat, lng: pinPosition.lng}}
          colorScheme={colorScheme}
          pinColor={position ? palette.primary : palette.foregroundSecondary}
          onPositionChange={onPositionChange}
          onLoadError={() => setHasLoadFailed(true)}
        />
      </View>
      {hasLoadFailed ? (
        UNAVAILABLE_BANNER
      ) : (
        <AppText variant="secondary">
          Tap the map, or hold the pin to drag it.
        </AppText>
      )}
    </Section>
  );
}
