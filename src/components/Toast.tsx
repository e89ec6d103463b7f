import {useAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {toastAtom} from '@/hooks/useToast';
import {FLOATING_SHADOW} from '@/theme/palette';
import {TONE_STYLES} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon} from './Icon';

const TOAST_KINDS = {
  success: {icon: CircleCheck, durationMs: 3000},
  danger: {icon: CircleAlert, durationMs: 6000},
};

/** Displays the toast of useToast. Mounted once, above the navigator. */
export function Toast(): ReactElement | null {
  const [toast, setToast] = useAtom(toastAtom);
  const {top} = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      TOAST_KINDS[toast.tone].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (toast === null) {
    return null;
  }
  const {backgroundClass, textClass, iconColor} = TONE_STYLES[toast.tone];
  return (
    <View
      className="pointer-events-none absolute inset-x-5 items-center"
      style={{top: top + 4}}>
      <View
        className={`max-w-full flex-row items-center gap-2 rounded-[22px] px-4 py-3 ${backgroundClass}`}
        style={FLOATING_SHADOW}>
        <Icon icon={TOAST_KINDS[toast.tone].icon} color={iconColor} size={18} />
        <AppText variant="caption" className={`shrink ${textClass}`}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}
