import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {sessionAtom} from '@/atoms/session';
import {AppText} from '@/components/AppText';
import {FormScrollContent} from '@/components/FormScrollContent';
import {Screen} from '@/components/Screen';
import {TabHeader} from '@/components/TabHeader';
import {useServices} from '@/services/ServicesContext';

import {NavigationAppSection} from './components/NavigationAppSection';
import {OfflineMapsSection} from './components/OfflineMapsSection';
import {ManagerSection} from './components/ManagerSection';
import {SignOutRow} from './components/SignOutRow';
import {ThemeSection} from './components/ThemeSection';

export function SettingsScreen(): ReactElement {
  const {config} = useServices();
  const session = useAtomValue(sessionAtom);
  const roleName = session?.role === 'manager' ? 'Manager' : 'Driver';

  return (
    <Screen>
      <FormScrollContent className="gap-5">
        <TabHeader
          title="Settings"
          subtitle={[session?.storeName, roleName].filter(Boolean).join(' · ')}
        />
        <ThemeSection />
        <NavigationAppSection />
        <OfflineMapsSection />
        <ManagerSection />
        <SignOutRow />
        <AppText variant="secondary" className="text-center">
          Gatebook {config.appVersion}
        </AppText>
      </FormScrollContent>
    </Screen>
  );
}
