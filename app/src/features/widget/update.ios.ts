import { activeAddress } from '@waste/core/device/state';
import { widgetTimeline } from '@waste/core/widget/plan';
import { isRunningInExpoGo } from 'expo';
import { now } from '@/device/clock';
import { currentT } from '@/store/language';
import { useStore } from '@/store/store';

export function startWidget(): void {}

/** Writes a timeline to the app group, from which the widget goes on without the app. */
export async function updateWidget(): Promise<void> {
  const { status, state } = useStore.getState();
  if (status !== 'ready' || isRunningInExpoGo()) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo Go lacks the native module and would crash on import.
  const { iosWidget } = require('./IosWidget') as typeof import('./IosWidget');
  const timeline = widgetTimeline(activeAddress(state), now(), currentT());
  iosWidget.updateTimeline(timeline.map(({ at, view }) => ({ date: new Date(at), props: view })));
}
