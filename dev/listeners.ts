import type { Unsubscribe } from '@/services/device';

export class Listeners<Args extends unknown[]> {
  private readonly listeners = new Set<(...args: Args) => unknown>();

  get count(): number {
    return this.listeners.size;
  }

  addListener(listener: (...args: Args) => unknown): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  removeAll(): void {
    this.listeners.clear();
  }

  async notifyListeners(...args: Args): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener(...args)));
  }
}
