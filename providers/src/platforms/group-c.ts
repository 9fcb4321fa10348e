import type { Authority } from '../catalogue/authority.ts';

export const groupC: Authority[][] = [];
