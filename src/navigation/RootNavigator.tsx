import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {atom, useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {sessionAtom} from '@/atoms/session';
import {useEditOutcomeNotices} from '@/hooks/useEditOutcomeNotices';
import {AccessCodeScreen} from '@/screens/AccessCodeScreen';
import {ConfirmationScreen} from '@/screens/ConfirmationScreen';
import {GateCodeConflictScreen} from '@/screens/GateCodeConflictScreen';
import {GateCodeEditorScreen} from '@/screens/GateCodeEditorScreen';
import {PropertyDetailScreen} from '@/screens/PropertyDetailScreen';
import {PropertyMapScreen} from '@/screens/PropertyMapScreen';
import {PropertyEditorScreen} from '@/screens/PropertyEditorScreen';
import {StoreSettingsScreen} from '@/screens/StoreSettingsScreen';
import {VoiceSearchScreen} from '@/screens/VoiceSearchScreen';
import {useServices} from '@/services/ServicesContext';
import {useTheme} from '@/theme/ThemeContext';

import {buildNavigationTheme} from './buildNavigationTheme';
import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const hasSessionAtom = atom(get => get(sessionAtom) !== null);

export function RootNavigator(): ReactElement {
  const {systemUi} = useServices();
  const theme = useTheme();
  const hasSession = useAtomValue(hasSessionAtom);
  const isMotionReduced = useReducedMotion();
  useEditOutcomeNotices();

  return (
    <NavigationContainer
      theme={buildNavigationTheme(theme)}
      onReady={() => systemUi.hideLaunchScreen()}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // From iOS 26 a swipe anywhere goes back, which would compete with dragging a map.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        {hasSession ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="PropertyDetail"
              component={PropertyDetailScreen}
            />
            <Stack.Screen
              name="PropertyMap"
              component={PropertyMapScreen}
              // This map reaches the edge where the back swipe starts.
              options={{gestureEnabled: false}}
            />
            <Stack.Screen
              name="PropertyEditor"
              component={PropertyEditorScreen}
            />
            <Stack.Screen
              name="StoreSettings"
              component={StoreSettingsScreen}
            />
            <Stack.Group
              screenOptions={{
                presentation: 'transparentModal',
                animation: isMotionReduced ? 'none' : 'fade',
              }}>
              <Stack.Screen name="VoiceSearch" component={VoiceSearchScreen} />
              <Stack.Screen
                name="GateCodeEditor"
                component={GateCodeEditorScreen}
              />
              <Stack.Screen
                name="GateCodeConflict"
                component={GateCodeConflictScreen}
              />
              <Stack.Screen
                name="Confirmation"
                component={ConfirmationScreen}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="AccessCode" component={AccessCodeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
