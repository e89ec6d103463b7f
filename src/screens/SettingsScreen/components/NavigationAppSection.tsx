import {useAtom} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {navigationAppAtom} from '@/atoms/preferences';
import {Icon} from '@/components/Icon';
import {MenuGroup} from '@/components/MenuGroup';
import {MenuRow} from '@/components/MenuRow';
import {Section} from '@/components/Section';
import {useInstalledNavigationApps} from '@/hooks/useInstalledNavigationApps';
import type {NavigationApp} from '@/utils/navigationUrls';

const APP_ROWS: Record<NavigationApp, {label: string; icon: LucideIcon}> = {
  default: {label: 'Device default', icon: Navigation},
  google: {label: 'Google Maps', icon: MapIcon},
  waze: {label: 'Waze', icon: Route},
};

export function NavigationAppSection(): ReactElement {
  const [preferredApp, setPreferredApp] = useAtom(navigationAppAtom);
  const installedApps = useInstalledNavigationApps();
  const selectedApp = installedApps.includes(preferredApp)
    ? preferredApp
    : 'default';

  return (
    <Section title="Navigation app">
      <View role="radiogroup" aria-label="Navigation app">
        <MenuGroup>
          {installedApps.map(app => (
            <MenuRow
              key={app}
              {...APP_ROWS[app]}
              role="radio"
              aria-checked={app === selectedApp}
              onPress={() => setPreferredApp(app)}
              trailing={
                app === selectedApp && <Icon icon={Check} color="primaryText" />
              }
            />
          ))}
        </MenuGroup>
      </View>
    </Section>
  );
}
