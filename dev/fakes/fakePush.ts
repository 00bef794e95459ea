import type { PushMessage, PushService } from '../../src/services/deviceServices';

export interface FakePush extends PushService {
  isRegistered: boolean;
  /** Like a real service, it delivers nothing before `register`. */
  deliverMessage(message: PushMessage): void;
}

export function createFakePush(): FakePush {
  const listeners = new Set<(message: PushMessage) => void>();
  const push: FakePush = {
    isRegistered: false,
    async register() {
      push.isRegistered = true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliverMessage(message) {
      if (push.isRegistered) {
        listeners.forEach(listener => listener(message));
      }
    },
  };
  return push;
}
