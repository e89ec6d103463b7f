import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';

import {FormScrollContent, useRevealOnFocus} from './FormScrollContent';

function Input() {
  return <TextInput aria-label="Notes" {...useRevealOnFocus()} />;
}

function resizeViewport(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: {layout: {height}},
  });
}

function renderFocusedInput(top) {
  render(
    <FormScrollContent>
      <Input />
    </FormScrollContent>,
  );
  resizeViewport(700);
  fireEvent(screen.getByLabelText('Notes'), 'focus', {
    currentTarget: {
      measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, 50),
    },
  });
}

const {scrollTo} = ScrollView.prototype;

beforeEach(() => scrollTo.mockClear());

it('scrolls to an input that gets focus below the viewport', () => {
  renderFocusedInput(900);

  expect(scrollTo.mock.calls).toEqual([[{y: 306, animated: false}]]);
});

it('scrolls to the focused input when the keyboard would cover it', () => {
  renderFocusedInput(500);

  resizeViewport(400);

  expect(scrollTo.mock.calls).toEqual([[{y: 206, animated: false}]]);
});

it('does not scroll to an input that has lost focus', () => {
  renderFocusedInput(500);
  fireEvent(screen.getByLabelText('Notes'), 'blur');

  resizeViewport(400);

  expect(scrollTo).not.toHaveBeenCalled();
});
