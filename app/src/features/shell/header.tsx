import type { Translator } from '@waste/core/texts/translate';
import { router, type NativeStackNavigationOptions } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Platform } from 'react-native';
import { IconButton } from '@/ui/Button';
import { goHome } from '@/ui/WithAddress';

const goBack = (): void => (router.canGoBack() ? router.back() : goHome());

/** Phones have the system's back button. The router's web one is too small and speaks only English. */
export const headerOptions = (t: Translator): NativeStackNavigationOptions => ({
  title: '',
  headerBackTitle: t('common.back'),
  ...(Platform.OS === 'web' && {
    headerLeft: () => <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />,
  }),
});
