import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {useGoBack} from '@/hooks/useGoBack';

import {MicrophonePulse} from './MicrophonePulse';

interface ListeningViewProps {
  /** Null until the microphone is open; speaking earlier would clip the house number. */
  transcript: string | null;
}

/** Announces nothing: the microphone would record the screen reader. */
export function ListeningView({transcript}: ListeningViewProps): ReactElement {
  const isListening = transcript !== null;
  const text = transcript ?? '';
  const goBack = useGoBack();
  const lastWordIndex = text.lastIndexOf(' ') + 1;

  return (
    <>
      <View className="items-center gap-3">
        <AppText variant="caption">
          {isListening ? 'Listening…' : 'Getting ready…'}
        </AppText>
        <View className="min-h-[72px] justify-center self-stretch">
          <AppText
            variant="title"
            maxFontSizeMultiplier={1.4}
            className="text-center">
            {text.slice(0, lastWordIndex)}
            <Text className="text-foreground-secondary">
              {text.slice(lastWordIndex)}
            </Text>
          </AppText>
        </View>
        <View className={isListening ? 'opacity-100' : 'opacity-40'}>
          <MicrophonePulse />
        </View>
        <AppText variant="secondary" className="text-center">
          Say an address or a property name
        </AppText>
      </View>
      <Button
        variant="secondary"
        label="Cancel"
        onPress={goBack}
        className="mt-1"
      />
    </>
  );
}
