import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

export function KeyboardSafe({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={use(HeaderHeightContext) ?? 0}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
