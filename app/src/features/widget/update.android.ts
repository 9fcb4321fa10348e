import { activeAddress } from '@waste/core/device/state';
import { widgetView, type WidgetView } from '@waste/core/widget/plan';
import { isRunningInExpoGo } from 'expo';
import { currentT } from '@/store/language';
import { loadState, useStore } from '@/store/store';
import { currentDay } from '@/store/today';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo Go lacks the native module and would crash on import.
const native = isRunningInExpoGo() ? null : (require('./android-host') as typeof import('./android-host'));

const currentView = (): WidgetView =>
  widgetView(activeAddress(useStore.getState().state), currentDay(), currentT());

/** Answers the system, which asks for a picture about every half hour. */
export function startWidget(): void {
  native?.drawOnRequest(async () => {
    await loadState();
    return currentView();
  });
}

export async function updateWidget(): Promise<void> {
  if (useStore.getState().status === 'ready') await native?.drawAll(currentView());
}
