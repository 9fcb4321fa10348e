import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { describePage } from '@/device/page';
import { WithToasts } from '@/device/toast';
import { useOpenTappedNotification } from '@/features/reminders/start';
import { keepSourcesFresh } from '@/features/refresh/refresh';
import { useT } from '@/store/language';
import { loadState, useStore } from '@/store/store';
import { useTheme } from '@/ui/theme';
import { headerOptions } from './header';
import { UnreadableScreen } from './UnreadableScreen';

function Screens(): ReactNode {
  const t = useT();
  useEffect(() => keepSourcesFresh(), []);
  useOpenTappedNotification();
  return (
    <Stack screenOptions={headerOptions(t)}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Screen name="welcome" options={{ headerShown: false }} />
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const status = useStore((store) => store.status);
  const t = useT();
  const { accent, ground, surface, text, line } = useTheme();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, primary: accent, background: ground, card: surface, text, border: line };

  useEffect(() => void loadState(), []);
  useEffect(() => describePage(t), [t]);

  return (
    <ThemeProvider value={{ ...base, colors }}>
      <StatusBar style="auto" />
      <WithToasts>
        {status === 'ready' && <Screens />}
        {status === 'unreadable' && <UnreadableScreen />}
      </WithToasts>
    </ThemeProvider>
  );
}
