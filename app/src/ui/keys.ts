import { Platform } from 'react-native';

/** On the web only buttons answer to the space bar by themselves; checkboxes, radios and switches must too. */
export function spaceKey(onPress: () => unknown): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
