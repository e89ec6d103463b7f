import {useAtomValue} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {requiredMapPathsAtom, storedMapCountAtom} from '@/atoms/mapFiles';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {MenuGroup} from '@/components/MenuGroup';
import {Section} from '@/components/Section';
import type {ColorName} from '@/theme/palette';
import {formatCount} from '@/utils/formatCount';

interface MapSummary {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
}

function summarizeMaps(storedCount: number, totalCount: number): MapSummary {
  const totalText = formatCount(totalCount, 'map', 'maps');
  if (totalCount === 0) {
    return {
      icon: ImageOff,
      title: 'No maps yet',
      message: 'Maps download when a manager adds them.',
    };
  }
  if (storedCount < totalCount) {
    return {
      icon: CloudDownload,
      title: `${storedCount} of ${totalText} on this phone`,
      message: "The rest download while you're online.",
    };
  }
  return {
    icon: CircleCheck,
    color: 'successText',
    title: `${totalText} on this phone`,
    message: 'Every map opens without signal.',
  };
}

export function OfflineMapsSection(): ReactElement {
  const {icon, color, title, message} = summarizeMaps(
    useAtomValue(storedMapCountAtom),
    useAtomValue(requiredMapPathsAtom).size,
  );

  return (
    <Section title="Offline maps">
      <MenuGroup>
        <View accessible className="flex-row items-center gap-3 py-3">
          <Icon icon={icon} color={color} />
          <View className="flex-1">
            <AppText variant="label" className="font-inter-medium">
              {title}
            </AppText>
            <AppText variant="secondary">{message}</AppText>
          </View>
        </View>
      </MenuGroup>
    </Section>
  );
}
