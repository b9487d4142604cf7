import type { Unsubscribe } from '../src/services/subscription';

export function subscribeToEvent<EventType extends Event>(
  target: EventTarget,
  type: string,
  listener: (event: EventType) => void,
): Unsubscribe {
  target.addEventListener(type, listener as EventListener);
  return () => target.removeEventListener(type, listener as EventListener);
}

export function combineSubscriptions(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
