import type { ReactNode } from 'react';

/** The browser makes room for the keyboard itself. */
export const KeyboardSafe = ({ children }: { children: ReactNode }): ReactNode => children;
