import type {LucideIcon} from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import type {MapPlaceholderStatus} from '@/hooks/usePropertyMap';
import {useTheme} from '@/theme/ThemeContext';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {TextButton} from './TextButton';

interface PlaceholderContent {
  /** Without an icon, a spinner is shown. */
  icon?: LucideIcon;
  title: string;
  message?: string;
  canRetry?: boolean;
}

const PLACEHOLDERS: Record<MapPlaceholderStatus, PlaceholderContent> = {
  none: {icon: ImageOff, title: 'No map uploaded'},
  loading: {title: 'Loading map'},
  offline: {
    icon: CloudOff,
    title: 'Map not downloaded yet',
    message: "It downloads when you're back online.",
  },
  failed: {
    icon: CloudDownload,
    title: 'Map not downloaded yet',
    canRetry: true,
  },
  unreadable: {
    icon: ImageOff,
    title: "We couldn't open this map",
    canRetry: true,
  },
};

interface MapPlaceholderProps {
  status: MapPlaceholderStatus;
  onRetry(): void;
}

/** Says why a property's map is not shown. */
export function MapPlaceholder({
  status,
  onRetry,
}: MapPlaceholderProps): ReactElement {
  const {palette} = useTheme();
  const {icon, title, message, canRetry} = PLACEHOLDERS[status];

  return (
    <View className="grow items-center justify-center px-5 py-4">
      <View className="mb-2 h-8 justify-center">
        {icon ? (
          <Icon icon={icon} color="foregroundSecondary" size={28} />
        ) : (
          <ActivityIndicator aria-hidden color={palette.foregroundSecondary} />
        )}
      </View>
      <AppText variant="description" className="self-stretch text-center">
        {title}
      </AppText>
      {message && (
        <AppText variant="secondary" className="self-stretch text-center">
          {message}
        </AppText>
      )}
      {canRetry && (
        <TextButton label="Try again" size="large" onPress={onRetry} />
      )}
    </View>
  );
}
