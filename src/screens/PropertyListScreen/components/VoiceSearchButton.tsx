import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {useIsKeyboardVisible} from '@/hooks/useIsKeyboardVisible';
import {FLOATING_SHADOW} from '@/theme/palette';

export function VoiceSearchButton({
  onPress,
}: {
  onPress(): void;
}): ReactElement | null {
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View
      className="absolute bottom-4 max-w-[92%] self-center rounded-full bg-background"
      style={FLOATING_SHADOW}>
      <Button
        label="Say an address"
        icon={Mic}
        onPress={onPress}
        className="min-h-[60px] rounded-full px-8"
      />
    </View>
  );
}
