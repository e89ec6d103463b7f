import type {ReactElement} from 'react';
import {Text} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {formatGateCode, spellGateCode} from '@/utils/gateCode';

const LINE_HEIGHT_RATIO = 1.25;
/** Text of this size and above already exceeds body text at the largest system setting. */
const UNSCALED_FONT_SIZE = 32;

interface CodeTextProps {
  /** Blank shows "No gate", and null "No code yet". */
  code: string | null;
  fontSize: number;
  className?: string;
}

/** A gate code in monospace. It wraps and is never truncated. */
export function CodeText({
  code,
  fontSize,
  className,
}: CodeTextProps): ReactElement {
  return (
    <Text
      aria-label={spellGateCode(code)}
      maxFontSizeMultiplier={Math.max(1, UNSCALED_FONT_SIZE / fontSize)}
      className={mergeClasses(
        'shrink text-foreground',
        code ? 'font-code' : 'font-inter-bold',
        className,
      )}
      style={{fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO)}}>
      {formatGateCode(code)}
    </Text>
  );
}
