import { createStore } from 'zustand/vanilla';

/** Holds the `now` that screens render with, so that they all change at the same instant. */
export function createClockStore({ getNow }) {
  const store = createStore(() => ({ now: getNow() }));
  return { ...store, updateClock: () => store.setState({ now: getNow() }) };
}
