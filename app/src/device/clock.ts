import type { Clock } from '@waste/core/days/berlin';

export const now: Clock = () => Date.now();
