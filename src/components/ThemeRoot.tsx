import {vars} from 'nativewind';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';

import type {ThemePreference} from '@/services/device';
import {getPalette} from '@/theme/palette';
import {ColorSchemeContext} from '@/theme/ThemeContext';

interface ThemeRootProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Supplies the palette to class names, useTheme and the status bar. */
export function ThemeRoot({
  preference,
  children,
}: ThemeRootProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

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
