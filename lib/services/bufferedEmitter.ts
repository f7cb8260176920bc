interface BufferedEmitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): () => void;
}

/**
 * Buffers the events that are emitted without a listener, and delivers them to the next listener.
 */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  const bufferedEvents: Event[] = [];

  return {
    emit(event) {
      if (listeners.size === 0) bufferedEvents.push(event);
      for (const listener of listeners) listener(event);
    },
    subscribe(listener) {
      listeners.add(listener);
      for (const event of bufferedEvents.splice(0)) listener(event);
      return () => listeners.delete(listener);
    },
  };
}
