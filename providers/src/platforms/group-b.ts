import type { Authority } from '../catalogue/authority.ts';

export const groupB: Authority[][] = [];
