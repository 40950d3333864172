import { getDeadlineWidgetModule } from '../../modules/deadline-widget';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export interface Widgets {
  /** Replaces the snapshot that the home-screen and lock-screen widgets read, and redraws them. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export const deviceWidgets: Widgets = {
  writeSnapshot: async (snapshot) => getDeadlineWidgetModule().writeSnapshot(JSON.stringify(snapshot)),
};
