import { clockMovedTo, type Clock } from '@waste/core/days/berlin';

// A server that runs with WASTE_TODAY puts that day into the page.
const movedTo = document.querySelector<HTMLMetaElement>('meta[name="waste-today"]')?.content;
const deviceClock: Clock = () => Date.now();

export const now: Clock = movedTo ? clockMovedTo(movedTo, deviceClock) : deviceClock;
