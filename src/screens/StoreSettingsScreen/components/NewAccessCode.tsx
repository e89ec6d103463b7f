import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {CodeText} from '@/components/CodeText';
import {ScrollContent} from '@/components/ScrollContent';
import {StatusMessage} from '@/components/StatusMessage';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useGoBack} from '@/hooks/useGoBack';

const TITLE = 'Access code replaced';
/** 12 characters fit one line on a 320-point screen. */
const CODE_FONT_SIZE = 34;

export function NewAccessCode({code}: {code: string}): ReactElement {
  const goBack = useGoBack();
  useAnnouncement(TITLE);

  return (
    <>
      <ScrollContent className="justify-center gap-6 pb-10">
        <StatusMessage
          icon={CircleCheck}
          tone="success"
          title={TITLE}
          message="Write it down and give it to your drivers. It won't be shown again."
        />
        <View className="items-center gap-1 rounded-card bg-code-surface px-3 py-5">
          <AppText variant="caption" className="text-code-text-secondary">
            New access code
          </AppText>
          <CodeText
            code={code}
            fontSize={CODE_FONT_SIZE}
            className="text-code-text"
          />
        </View>
      </ScrollContent>
      <BottomBar>
        <Button label="Done" onPress={goBack} />
      </BottomBar>
    </>
  );
}
