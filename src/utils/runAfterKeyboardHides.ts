import {Keyboard} from 'react-native';

/** Dismisses the keyboard first. A sheet avoids only a keyboard that opens after it has mounted. */
export function runAfterKeyboardHides(callback: () => void): void {
  if (!Keyboard.isVisible()) {
    callback();
    return;
  }
  const subscription = Keyboard.addListener('keyboardDidHide', () => {
    subscription.remove();
    callback();
  });
  Keyboard.dismiss();
}
