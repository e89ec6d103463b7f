import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScrollContent} from '@/components/ScrollContent';
import {ThemeRoot} from '@/components/ThemeRoot';
import {useServices} from '@/services/ServicesContext';

/**
 * Replaces the app after a render error, so it uses neither navigation nor stored
 * data. On a phone the system color scheme still holds the user's theme.
 */
export function CrashScreen({onRestart}: {onRestart(): void}): ReactElement {
  const {systemUi} = useServices();
  const {top} = useSafeAreaInsets();

  // An error in the first render occurs before the navigator hides the launch screen.
  useEffect(() => systemUi.hideLaunchScreen(), [systemUi]);

  return (
    <ThemeRoot preference="system">
      <View className="flex-1" style={{paddingTop: top}}>
        <ScrollContent>
          <EmptyState
            icon={TriangleAlert}
            tone="warning"
            title="Something went wrong"
            message="Your gate codes and any unsent changes are still on this phone."
          />
        </ScrollContent>
        <BottomBar>
          <Button
            label="Restart Gatebook"
            icon={RefreshCw}
            onPress={onRestart}
          />
        </BottomBar>
      </View>
    </ThemeRoot>
  );
}
