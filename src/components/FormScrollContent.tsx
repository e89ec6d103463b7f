import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useRef,
} from 'react';
import {
  type HostInstance,
  type ScrollView,
  type TextInputProps,
  View,
} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {getRevealOffset} from '@/utils/getRevealOffset';

import {ScrollContent} from './ScrollContent';

interface FormScroller {
  revealView(view: HostInstance | null): void;
  setFocusedInput(input: HostInstance | null): void;
}

const FormScrollerContext = createContext<FormScroller>({
  revealView: () => {},
  setFocusedInput: () => {},
});

/** Returns a function that scrolls the enclosing FormScrollContent to a view, once. */
export function useRevealView(): FormScroller['revealView'] {
  return useContext(FormScrollerContext).revealView;
}

/** Returns the props that keep a text input visible in its FormScrollContent while it has focus. */
export function useRevealOnFocus(): Pick<TextInputProps, 'onFocus' | 'onBlur'> {
  const {setFocusedInput} = useContext(FormScrollerContext);
  return {
    onFocus: event => setFocusedInput(event.currentTarget),
    onBlur: () => setFocusedInput(null),
  };
}

interface FormScrollContentProps {
  className?: string;
  children: ReactNode;
}

/** ScrollContent that scrolls to the focused input, on focus and when the keyboard resizes the viewport. */
export function FormScrollContent({
  className,
  children,
}: FormScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance | null>(null);
  const viewportRef = useRef({top: 0, height: 0});

  const revealView = (view: HostInstance | null): void => {
    if (contentRef.current === null || viewportRef.current.height === 0) {
      return;
    }
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = getRevealOffset({top, height}, viewportRef.current);
      if (offset !== viewportRef.current.top) {
        scrollViewRef.current?.scrollTo({y: offset, animated: false});
      }
    });
  };

  const setFocusedInput = (input: HostInstance | null): void => {
    focusedInputRef.current = input;
    revealView(input);
  };

  return (
    <ScrollContent
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({nativeEvent}) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealView(focusedInputRef.current);
      }}>
      <View
        ref={contentRef}
        collapsable={false}
        className={mergeClasses('gap-3.5', className)}>
        <FormScrollerContext value={{revealView, setFocusedInput}}>
          {children}
        </FormScrollerContext>
      </View>
    </ScrollContent>
  );
}
