// The web has a toast of its own, because sonner-native would bring Reanimated and double the download.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Text } from '@/ui/Text';
import { CONTENT_WIDTH, RADIUS, TARGET, useTheme } from '@/ui/theme';
import { TOAST_MS, type ToastAction } from './toast-action';

const useToast = create<{ toast: { message: string; action?: ToastAction } | null }>(() => ({ toast: null }));
const hide = (): void => useToast.setState({ toast: null });
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, action?: ToastAction): void {
  useToast.setState({ toast: { message, action } });
  clearTimeout(timer);
  timer = setTimeout(hide, TOAST_MS);
}

export function WithToasts({ children }: { children: ReactNode }): ReactNode {
  const { toast } = useToast();
  const theme = useTheme();
  const act = (): void => {
    hide();
    toast?.action?.onPress();
  };
  return (
    <>
      {children}
      <View role="status" style={styles.area}>
        {toast && (
          <View style={[styles.toast, { backgroundColor: theme.text }]}>
            <Text variant="small" colour="surface" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Pressable role="button" onPress={act} style={styles.action}>
                <Text variant="strong" colour="surface">
                  {toast.action.label}
                </Text>
              </Pressable>
            )}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 92,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH - 32,
    borderRadius: RADIUS,
  },
  message: { flexGrow: 1, flexBasis: 150, paddingHorizontal: 16, paddingVertical: 14 },
  action: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 16 },
});
