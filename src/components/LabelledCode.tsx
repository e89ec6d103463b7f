import type {ReactElement} from 'react';
import {Text} from 'react-native';

import {describeGateCode} from '@/utils/gateCode';

import {AppText} from './AppText';

/** Moves a code with spaces to the next line whole. */
const NO_BREAK_SPACE = '\u00a0';

interface LabelledCodeProps {
  label: string;
  code: string | null;
  className?: string;
}

/** One line of secondary text that ends in a code, such as "Previous code #1107". */
export function LabelledCode({
  label,
  code,
  className,
}: LabelledCodeProps): ReactElement {
  const {text, spokenText} = describeGateCode(code);
  return (
    <AppText
      variant="secondary"
      aria-label={`${label} ${spokenText}`}
      className={className}>
      {label}{' '}
      <Text className={code ? 'font-code' : undefined}>
        {text.replaceAll(' ', NO_BREAK_SPACE)}
      </Text>
    </AppText>
  );
}
