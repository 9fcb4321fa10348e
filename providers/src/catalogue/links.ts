import type { Authority } from './authority.ts';

export const LINKED: Authority[] = [];
