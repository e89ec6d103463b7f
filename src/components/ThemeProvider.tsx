import {useAtomValue} from 'jotai';
import {type PropsWithChildren, type ReactElement, useEffect} from 'react';

import {themePreferenceAtom} from '@/atoms/preferences';
import {useServices} from '@/services/ServicesContext';

import {ThemeRoot} from './ThemeRoot';

/** Applies the stored theme preference to children and to the system UI. */
export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const {systemUi} = useServices();
  const preference = useAtomValue(themePreferenceAtom);

  useEffect(() => systemUi.applyTheme(preference), [systemUi, preference]);

  return <ThemeRoot preference={preference}>{children}</ThemeRoot>;
}
