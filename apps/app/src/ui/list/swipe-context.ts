import { createContext } from 'react';

/** Lets the `ListRow` inside offer the swipe to screen readers, and tell a swipe from a press. */
export const SwipeContext = createContext<{
  label: string;
  onDelete: () => void;
  isSwiping: boolean;
} | null>(null);
