import CircleX from 'lucide-react-native/icons/circle-x';
import {type ReactElement, useRef, useState} from 'react';
import {type TextInput, useWindowDimensions, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {CodeField} from '@/components/CodeField';
import {IconButton} from '@/components/IconButton';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {fitCodeFontSize} from '@/utils/fitCodeFontSize';

import {ExtraKey} from './ExtraKey';

const PHONE_PAD_CODE_PATTERN = /^[0-9#*]*$/;
/** The sheet margins, the field's border and padding, and the clear button. */
const HORIZONTAL_INSET = 120;

interface Selection {
  start: number;
  end: number;
}

interface GateCodeInputProps {
  code: string;
  errorMessage: string | undefined;
  onChange(code: string): void;
  onSubmit(): void;
}

export function GateCodeInput({
  code,
  errorMessage,
  onChange,
  onSubmit,
}: GateCodeInputProps): ReactElement {
  const {width} = useWindowDimensions();
  const {hasLargeText} = useLayoutSize();
  const inputRef = useRef<TextInput>(null);
  const [isPhonePad, setIsPhonePad] = useState(
    PHONE_PAD_CODE_PATTERN.test(code),
  );
  const selection = useRef<Selection>({start: code.length, end: code.length});
  // Set only after an extra key; a permanently controlled selection fights the keyboard's own cursor.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  const replaceRange = ({start, end}: Selection, text: string): void => {
    const textBefore = code.slice(0, start) + text;
    onChange(textBefore + code.slice(end));
    selection.current = {start: textBefore.length, end: textBefore.length};
    setRequestedSelection(selection.current);
    inputRef.current?.focus();
  };

  const switchKeyboard = (): void => {
    setIsPhonePad(!isPhonePad);
    inputRef.current?.focus();
  };

  return (
    <View className="gap-2 pb-1">
      <CodeField
        ref={inputRef}
        label="Gate code"
        isLabelHidden
        value={code}
        onChangeText={text => {
          setRequestedSelection(undefined);
          onChange(text);
        }}
        selection={requestedSelection}
        onSelectionChange={event => {
          setRequestedSelection(undefined);
          selection.current = event.nativeEvent.selection;
        }}
        onSubmitEditing={onSubmit}
        errorMessage={errorMessage}
        autoFocus
        keyboardType={isPhonePad ? 'phone-pad' : 'default'}
        submitBehavior="submit"
        maxFontSizeMultiplier={1}
        className="min-h-[66px]"
        style={{
          fontSize: fitCodeFontSize(code, {
            availableWidth: width - HORIZONTAL_INSET,
            minFontSize: 16,
            maxFontSize: 34,
          }),
        }}
        trailing={
          code !== '' && (
            <IconButton
              icon={CircleX}
              color="foregroundSecondary"
              accessibilityLabel="Clear code"
              onPress={() => replaceRange({start: 0, end: code.length}, '')}
            />
          )
        }
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <ExtraKey
          label="#"
          accessibilityLabel="pound"
          onPress={() => replaceRange(selection.current, '#')}
        />
        <ExtraKey
          label="*"
          accessibilityLabel="star"
          onPress={() => replaceRange(selection.current, '*')}
        />
        <ExtraKey
          label={isPhonePad ? 'ABC' : '123'}
          accessibilityLabel={isPhonePad ? 'Show letters' : 'Show numbers'}
          onPress={switchKeyboard}
        />
        <AppText
          variant="secondary"
          className={hasLargeText ? undefined : 'flex-1 text-right'}>
          Blank means no gate
        </AppText>
      </View>
    </View>
  );
}
