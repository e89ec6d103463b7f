import {useAtomValue} from 'jotai';
import Info from 'lucide-react-native/icons/info';
import {type ReactElement, useRef} from 'react';
import {Keyboard, type ScrollView, View} from 'react-native';

import {isSessionRevokedAtom} from '@/atoms/session';
import {AppLogo} from '@/components/AppLogo';
import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useLayoutSize} from '@/hooks/useLayoutSize';

import {UnlockForm} from './components/UnlockForm';

export function AccessCodeScreen(): ReactElement {
  const isSessionRevoked = useAtomValue(isSessionRevokedAtom);
  const {isShort} = useLayoutSize();
  const paddingBottom = useBottomPadding();
  const scrollRef = useRef<ScrollView>(null);

  const scrollFormAboveKeyboard = (): void => {
    if (Keyboard.isVisible()) {
      scrollRef.current?.scrollToEnd();
    }
  };

  return (
    <Screen>
      <ScrollContent
        ref={scrollRef}
        onLayout={scrollFormAboveKeyboard}
        onContentSizeChange={scrollFormAboveKeyboard}
        className={isShort ? 'gap-5 pb-0 pt-5' : 'gap-9 pb-0 pt-16'}>
        <View className="gap-2">
          {!(isShort && isSessionRevoked) && <AppLogo />}
          <AppText
            variant="title"
            role="heading"
            className="mt-4 text-[32px] leading-10">
            Gatebook
          </AppText>
          <AppText variant="description">
            Maps and gate codes for your store's drivers.
          </AppText>
        </View>
        <View className="gap-5" style={{paddingBottom}}>
          {isSessionRevoked && (
            <Banner
              tone="primary"
              icon={Info}
              message="You were signed out. Your store's access code may have changed, so ask your manager for the current one."
            />
          )}
          <UnlockForm />
        </View>
      </ScrollContent>
    </Screen>
  );
}
