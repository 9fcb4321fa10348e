import type { Change, Household } from '@waste/core/address/records';
import { FIRST_STATE, parseState, withLocalChanges, type DeviceState } from '@waste/core/device/state';
import { create } from 'zustand';
import { now } from '@/device/clock';
import { onStoredElsewhere, readStored, updateStored } from '@/device/storage';

const KEY = 'state';

interface Store {
  status: 'loading' | 'ready' | 'unreadable';
  state: DeviceState;
}

/** What is stored, for screens to draw. It changes only after the storage has. */
export const useStore = create<Store>(() => ({ status: 'loading', state: FIRST_STATE }));

// Parsing only what another tab wrote keeps each address's identity, and with it its derived schedule.
let known: { text: string | null; state: DeviceState } = { text: null, state: FIRST_STATE };
const stateIn = (text: string | null): DeviceState => (text === known.text ? known.state : parseState(text));

function publish(latest: typeof known): void {
  known = latest;
  useStore.setState({ status: 'ready', state: latest.state });
}

let queue: Promise<unknown> = Promise.resolve();
function inTurn<T>(task: () => Promise<T>): Promise<T> {
  const result = queue.then(task);
  queue = result.catch(() => undefined);
  return result;
}

/** Reads the stored state. Null means that it cannot be read, which is not the same as having no addresses. */
export const loadState = (): Promise<DeviceState | null> =>
  inTurn(async () => {
    try {
      const text = await readStored(KEY);
      publish({ text, state: stateIn(text) });
      return known.state;
    } catch {
      useStore.setState({ status: 'unreadable' });
      return null;
    }
  });

/** Changes the latest stored state in one transaction. Rejects, with nothing written, if it cannot be read or saved. */
export const updateState = (change: (state: DeviceState) => DeviceState): Promise<void> =>
  inTurn(async () => {
    let next = known;
    await updateStored(KEY, (stored) => {
      const state = change(stateIn(stored));
      const text = JSON.stringify(state);
      next = { text, state };
      return text;
    });
    publish(next);
  });

export type Changes = Change[] | ((household: Household) => Change[]);

/** Stores changes to addresses and queues them for sync. Pass a function if they depend on what is stored. */
export const applyEdit = (changes: Changes): Promise<void> =>
  updateState((state) =>
    withLocalChanges(state, Array.isArray(changes) ? changes : changes(state.household)),
  );

export const readStoredText = (): Promise<string | null> => readStored(KEY);

/** Moves an unreadable document to a key of its own and starts empty. */
export async function setUnreadableAside(): Promise<void> {
  const text = (await readStored(KEY)) ?? '';
  await updateStored(`${KEY}-unreadable-${now()}`, () => text);
  await updateStored(KEY, () => JSON.stringify(FIRST_STATE));
  await loadState();
}

onStoredElsewhere(KEY, () => void loadState());
