import { Alert } from 'react-native';

/** Asks before something that cannot be undone. */
export const confirm = (question: string, yes: string, no: string): Promise<boolean> =>
  new Promise((answer) =>
    Alert.alert(question, undefined, [
      { text: no, style: 'cancel', onPress: () => answer(false) },
      { text: yes, style: 'destructive', onPress: () => answer(true) },
    ]),
  );
