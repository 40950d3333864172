import type { WidgetSnapshot } from '../src/domain/widgetSnapshot';
import type { Widgets } from '../src/services/widgets';

export interface FakeWidgets extends Widgets {
  /** The contents of the shared store; null before the first write. */
  snapshot: WidgetSnapshot | null;
  writeCount: number;
  /** While true, every write rejects and changes nothing. */
  isWriteFailing: boolean;
}

export function createFakeWidgets(): FakeWidgets {
  const widgets: FakeWidgets = {
    snapshot: null,
    writeCount: 0,
    isWriteFailing: false,
    async writeSnapshot(snapshot) {
      if (widgets.isWriteFailing) throw new Error('isWriteFailing is set');
      widgets.snapshot = snapshot;
      widgets.writeCount += 1;
    },
  };
  return widgets;
}
