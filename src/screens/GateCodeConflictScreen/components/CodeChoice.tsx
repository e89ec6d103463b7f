import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {CodeText} from '@/components/CodeText';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useRelativeTime} from '@/hooks/useRelativeTime';
import {fitCodeFontSize} from '@/utils/fitCodeFontSize';
import {describeGateCode} from '@/utils/gateCode';

/** A longer code gets a line of its own, and is not repeated on the button. */
const MAX_INLINE_CODE_LENGTH = 7;
/** The sheet margin and the card's border and padding, on both sides. */
const HORIZONTAL_INSET = 76;
/** The share of a row that the button leaves to the code. */
const INLINE_CODE_WIDTH_RATIO = 0.35;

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
  const {hasLargeText} = useLayoutSize();
  const {width} = useWindowDimensions();
  const {text, spokenText} = describeGateCode(code);
  const isLongCode = text.length > MAX_INLINE_CODE_LENGTH;
  const isStacked = isLongCode || hasLargeText;
  const fontSize = fitCodeFontSize(text, {
    availableWidth:
      (width - HORIZONTAL_INSET) * (isStacked ? 1 : INLINE_CODE_WIDTH_RATIO),
    minFontSize: 18,
    maxFontSize: 34,
  });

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
          isStacked ? 'gap-2' : 'flex-row items-center justify-between gap-3'
        }>
        <CodeText code={code} fontSize={fontSize} />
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
