/** The event half of an Expo native module. */
export function createFakeNativeEvents() {
  const subscriptions = new Set();
  return {
    addListener(eventName, listener) {
      const subscription = {
        eventName,
        listener,
        remove: () => subscriptions.delete(subscription),
      };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(eventName, event = null) {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName) subscription.listener(event);
      }
    },
    getListenerCount: () => subscriptions.size,
  };
}
