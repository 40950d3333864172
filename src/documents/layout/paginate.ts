import { COLORS, type Column, createRectangle, moveShapes, type Row, type Shape } from './shapes';

/** Splits `rows` into the shortest runs between which a page may end. */
function groupRows(rows: readonly Row[]): Row[][] {
  const groups: Row[][] = [];
  for (const row of rows) {
    const group = groups.at(-1);
    const isJoined = row.isKeptWithPrevious || group?.at(-1)?.isKeptWithNext;
    if (group !== undefined && isJoined && !row.isPageStart) group.push(row);
    else groups.push([row]);
  }
  return groups;
}

function sumHeights(rows: readonly Row[]): number {
  return rows.reduce((sum, { marginTop = 0, height }) => sum + marginTop + height, 0);
}

/** Returns `group` as it appears at the top of a page. */
function moveToPageTop([firstRow, ...otherRows]: readonly Row[]): Row[] {
  if (firstRow === undefined) return [];
  const { continuationHeader, sideRule } = firstRow;
  const headers = continuationHeader === undefined ? [] : [{ ...continuationHeader, sideRule }];
  return [...headers, { ...firstRow, marginTop: 0 }, ...otherRows];
}

/** Distributes `rows` over pages whose content is at most `pageHeight` tall. No page is empty. */
export function paginateRows(rows: readonly Row[], pageHeight: number): Row[][] {
  const groups = groupRows(rows).flatMap((group) =>
    sumHeights(moveToPageTop(group)) > pageHeight ? group.map((row) => [row]) : [group],
  );
  const pages: Row[][] = [];
  for (const group of groups) {
    const page = pages.at(-1);
    if (page !== undefined && !group[0]?.isPageStart && sumHeights(page) + sumHeights(group) <= pageHeight) {
      page.push(...group);
    } else {
      pages.push(moveToPageTop(group));
    }
  }
  return pages;
}

/** Returns the shapes of one page's `rows` in page coordinates, starting at `top`. */
export function positionRows(rows: readonly Row[], top: number): Shape[] {
  const shapes: Shape[] = [];
  const ruleExtents = new Map<Column, { top: number; bottom: number }>();
  let y = top;
  for (const { marginTop = 0, height, sideRule, shapes: rowShapes } of rows) {
    y += marginTop;
    shapes.push(...moveShapes(rowShapes, y));
    if (sideRule) ruleExtents.set(sideRule, { top: ruleExtents.get(sideRule)?.top ?? y, bottom: y + height });
    y += height;
  }
  for (const [column, extent] of ruleExtents) {
    shapes.push(createRectangle(column, extent.top, extent.bottom - extent.top, COLORS.accent));
  }
  return shapes;
}
