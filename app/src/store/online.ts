import { create } from 'zustand';
import { watchOnline } from '@/device/network';

export const useOnline = create<boolean>(() => true);

watchOnline((online) => useOnline.setState(online, true));
