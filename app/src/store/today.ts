import { berlinDay, MINUTE_MS } from '@waste/core/days/berlin';
import type { Day } from '@waste/core/days/day';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { now } from '@/device/clock';

export const currentDay = (): Day => berlinDay(now());

function whenTimePasses(look: () => void): () => void {
  const timer = setInterval(look, MINUTE_MS);
  const foreground = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Berlin's day. A screen left open moves on at midnight. */
export const useToday = (): Day => useSyncExternalStore(whenTimePasses, currentDay);
