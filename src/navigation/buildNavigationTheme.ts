import type {Theme as NavigationTheme} from '@react-navigation/native';

import type {Theme} from '@/theme/ThemeContext';

export function buildNavigationTheme({
  colorScheme,
  palette,
}: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: palette.primaryText,
      background: palette.background,
      card: palette.surfaceElevated,
      text: palette.foreground,
      border: palette.border,
      notification: palette.dangerText,
    },
    // Each weight is its own font family; a fontWeight would add synthetic bold on Android.
    fonts: {
      regular: {fontFamily: 'Inter-Regular', fontWeight: 'normal'},
      medium: {fontFamily: 'Inter-SemiBold', fontWeight: 'normal'},
      bold: {fontFamily: 'Inter-SemiBold', fontWeight: 'normal'},
      heavy: {fontFamily: 'Inter-Bold', fontWeight: 'normal'},
    },
  };
}
