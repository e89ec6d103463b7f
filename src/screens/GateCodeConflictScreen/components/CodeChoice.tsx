import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {CodeText} from '@/components/CodeText';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useRelativeTime} from '@/hooks/useRelativeTime';
import {describeGateCode} from '@/utils/gateCode';

/** A longer code gets a line of its own, and is not repeated on the button. */
const MAX_INLINE_CODE_LENGTH = 7;

interface CodeChoiceProps {
  title: string;
  code: string | null;
  time: string | number | null;
  onKeep(): void;
}

export function CodeChoice({
  title,
  code,
  time,
  onKeep,
}: CodeChoiceProps): ReactElement {
  const relativeTime = useRelativeTime(time);
  const {isNarrow, hasLargeText} = useLayoutSize();
  const {text, spokenText} = describeGateCode(code);
  const isLongCode = text.length > MAX_INLINE_CODE_LENGTH;

  return (
    <View className="gap-2 rounded-card border border-border px-4 py-3.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" className="text-foreground">
          {title}
        </AppText>
        <AppText variant="secondary">{relativeTime}</AppText>
      </View>
      <View
        className={
          isLongCode || hasLargeText
            ? 'gap-2'
            : 'flex-row items-center justify-between gap-3'
        }>
        <CodeText
          code={code}
          fontSize={isLongCode || isNarrow || text.length > 5 ? 24 : 34}
        />
        <Button
          variant="subtle"
          label={isLongCode ? `Keep ${title.toLowerCase()}` : `Keep ${text}`}
          accessibilityLabel={`Keep ${title.toLowerCase()}, ${spokenText}`}
          onPress={onKeep}
          className="min-h-12 px-4"
        />
      </View>
    </View>
  );
}
