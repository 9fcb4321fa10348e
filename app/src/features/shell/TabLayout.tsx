import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import BookA from 'lucide-react-native/icons/book-a';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActiveAddress } from '@/store/addresses';
import { useT } from '@/store/language';
import { useStore } from '@/store/store';
import { Icon } from '@/ui/Icon';
import { useTheme } from '@/ui/theme';

const TABS = [
  { name: 'index', title: 'tabs.dates', glyph: CalendarDays },
  { name: 'sorting', title: 'tabs.sorting', glyph: BookA },
  { name: 'addresses', title: 'tabs.addresses', glyph: House },
  { name: 'settings', title: 'tabs.settings', glyph: Settings },
] as const;

export function TabLayout(): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const onboarded = useStore(({ state }) => state.onboarded);
  const hasAddress = Boolean(useActiveAddress());
  if (!onboarded && !hasAddress) return <Redirect href="/welcome" />;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: theme.muted,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        tabBarStyle: { height: 58 + bottom },
      }}
    >
      {TABS.map(({ name, title, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarIcon: ({ focused }) => (
              <Icon glyph={glyph} colour={focused ? 'accent' : 'muted'} size={24} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
