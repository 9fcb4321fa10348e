import { listAddresses } from '@waste/core/address/household';
import type { Address, Household } from '@waste/core/address/records';
import { activeAddress } from '@waste/core/device/state';
import { useShallow } from 'zustand/react/shallow';
import { useStore } from './store';

export const useHousehold = (): Household => useStore(({ state }) => state.household);

export const useAddresses = (): Address[] =>
  useStore(useShallow(({ state }) => listAddresses(state.household)));

export const useActiveAddress = (): Address | undefined => useStore(({ state }) => activeAddress(state));

/** Undefined once the address is deleted. */
export const useAddress = (id: string | undefined): Address | undefined =>
  useStore(({ state }) => listAddresses(state.household).find((address) => address.id === id));
