import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';

import {MicrophonePulse} from './MicrophonePulse';

/** Announces nothing: the microphone would record the screen reader. */
export function ListeningView({
  transcript,
}: {
  transcript: string;
}): ReactElement {
  const navigation = useNavigation();
  const lastWordIndex = transcript.lastIndexOf(' ') + 1;

  return (
    <>
      <View className="items-center gap-3">
        <AppText variant="caption">Listening…</AppText>
        <View className="min-h-[72px] justify-center self-stretch">
          <AppText
            variant="title"
            maxFontSizeMultiplier={1.4}
            className="text-center">
            {transcript.slice(0, lastWordIndex)}
            <Text className="text-foreground-secondary">
              {transcript.slice(lastWordIndex)}
            </Text>
          </AppText>
        </View>
        <MicrophonePulse />
        <AppText variant="secondary" className="text-center">
          Say an address or a property name
        </AppText>
      </View>
      <Button
        variant="secondary"
        label="Cancel"
        onPress={navigation.goBack}
        className="mt-1"
      />
    </>
  );
}
