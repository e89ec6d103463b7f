import {useAtom} from 'jotai';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';

import {themePreferenceAtom} from '@/atoms/preferences';
import {Section} from '@/components/Section';
import {type Segment, SegmentedControl} from '@/components/SegmentedControl';
import type {ThemePreference} from '@/services/device';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  {value: 'light', label: 'Light', icon: Sun},
  {value: 'dark', label: 'Dark', icon: Moon},
  {value: 'system', label: 'Follow system', icon: Smartphone},
];

export function ThemeSection(): ReactElement {
  const [preference, setPreference] = useAtom(themePreferenceAtom);
  return (
    <Section title="Theme">
      <SegmentedControl<ThemePreference>
        accessibilityLabel="Theme"
        segments={THEME_SEGMENTS}
        value={preference}
        onChange={setPreference}
      />
    </Section>
  );
}
