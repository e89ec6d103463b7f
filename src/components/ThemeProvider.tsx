import {useAtomValue} from 'jotai';
import {vars} from 'nativewind';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';

import {themePreferenceAtom} from '@/atoms/preferences';
import {useServices} from '@/services/ServicesContext';
import {getPalette} from '@/theme/palette';
import {ColorSchemeContext} from '@/theme/ThemeContext';

/** Resolves the theme preference and applies it to class names, useTheme and the system UI. */
export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const {systemUi} = useServices();
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => systemUi.applyTheme(preference), [systemUi, preference]);

  const colorVariables = useMemo(() => {
    const entries = Object.entries(getPalette(colorScheme));
    return vars(
      Object.fromEntries(
        entries.map(([name, color]) => [`--color-${name}`, color]),
      ),
    );
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1" style={colorVariables}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}
