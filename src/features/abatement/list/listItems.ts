import {
  ABATEMENT_GROUPS,
  type AbatementGroup,
  type GroupedAbatements,
} from '../../../domain/abatementGroups';
import type { AbatementWithRecord } from '../../../domain/records';

export type ListItem =
  | { type: 'title'; group: AbatementGroup; abatementCount: number }
  | { type: 'abatement'; entry: AbatementWithRecord; isFirst: boolean; isLast: boolean };

/** Flattens `groups` into one list, with a title before each group that is not empty. */
export function buildListItems(groups: GroupedAbatements): ListItem[] {
  const items: ListItem[] = [];
  for (const group of ABATEMENT_GROUPS) {
    const entries = groups[group];
    if (entries.length > 0) items.push({ type: 'title', group, abatementCount: entries.length });
    entries.forEach((entry, index) =>
      items.push({ type: 'abatement', entry, isFirst: index === 0, isLast: index === entries.length - 1 }),
    );
  }
  return items;
}

export function getListItemKey(item: ListItem): string {
  return item.type === 'title' ? item.group : item.entry.abatement.id;
}
