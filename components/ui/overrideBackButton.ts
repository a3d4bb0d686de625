import { BackHandler } from 'react-native';

/** Makes Android's back button call only `onPress`, until the returned function is called. */
export function overrideBackButton(onPress: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
