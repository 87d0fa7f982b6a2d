import { createEmitter } from './emitter.js';

export function createFakeNetwork() {
  const { subscribe, emit } = createEmitter();
  return { subscribeToReconnect: subscribe, emitReconnect: emit };
}
