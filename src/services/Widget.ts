import type { WidgetSnapshot } from '../domain/widgetSnapshot';
import type { Unsubscribe } from './Unsubscribe';

/** The home-screen widgets. Writing and clearing both reload them. */
export interface Widget {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  clearSnapshot(): Promise<void>;
  onPress(listener: () => void): Unsubscribe;
}
