import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast, Toaster } from 'sonner-native';
import { TOAST_MS, type ToastAction } from './toast-action';

export function showToast(message: string, action?: ToastAction): void {
  const id = toast(message, {
    duration: TOAST_MS,
    action: action && {
      label: action.label,
      onClick() {
        toast.dismiss(id);
        action.onPress();
      },
    },
  });
}

export function WithToasts({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      {children}
      <Toaster position="top-center" theme="system" />
    </GestureHandlerRootView>
  );
}
