import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a function that closes this screen. Unlike navigation.goBack, a second call leaves the screen below open. */
export function useGoBack(): () => void {
  const navigation = useNavigation();

  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
