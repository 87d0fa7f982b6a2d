import { createContext } from 'react';

export const FeedbackContext = createContext(null);

/** The number of `revealErrors` calls so far. */
export const ErrorRevealCountContext = createContext(0);
