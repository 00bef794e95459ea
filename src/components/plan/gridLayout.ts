import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../theme/layout';
import type { RowSpan } from './gridItems';

// Flexbox cannot span rows, so the grid measures the content of each item and positions it here.
// The items that start in one cell are stacked. An item that starts while a longer one continues
// is drawn over it, below its text and indented, so that the longer one remains a single block.

export const GRID_GAP = 6;
export const MIN_ROW_HEIGHT = 52;
export const MIN_WEEK_COLUMN_WIDTH = 54;

const INDENT_WIDTH = 5;
const MAX_INDENT = 3 * INDENT_WIDTH;
const MAX_FITTED_COLUMN_COUNT = 2;
const MIN_SCROLLING_COLUMN_WIDTH = 116;

/** Part of a third column is visible, which shows that the grid scrolls. */
const VISIBLE_COLUMN_COUNT = 2.4;

export interface PositionedItem<Item> {
  item: Item;
  top: number;
  bottom: number;
  indent: number;
}

export interface GridLayout<Item> {
  height: number;
  rowHeights: number[];
  columns: PositionedItem<Item>[][];
}

/** Measured content heights by item key. */
export type ContentHeights = Readonly<Record<string, number>>;

export function getColumnWidth(
  viewportWidth: number,
  columnCount: number,
  fontScale: number,
): number {
  return columnCount > MAX_FITTED_COLUMN_COUNT
    ? Math.floor(
        Math.max(MIN_SCROLLING_COLUMN_WIDTH * fontScale, viewportWidth / VISIBLE_COLUMN_COUNT),
      )
    : Math.floor((viewportWidth - spacing.lg - GRID_GAP * (columnCount - 1)) / columnCount);
}

function getContentHeight(contentHeights: ContentHeights, key: string): number {
  return Math.max(MIN_TOUCH_TARGET_SIZE, contentHeights[key] ?? 0);
}

/** Appends `item` to `column`, below the text of the previous item. */
function appendItem<Item extends RowSpan>(
  column: PositionedItem<Item>[],
  item: Item,
  rowTop: number,
  height: number,
): void {
  const rowIndex = item.firstRowIndex;
  // An item that ends in this row keeps the top of the cell, to show that it includes the week.
  const hasEndingItem = column.some(other => other.item.lastRowIndex === rowIndex);
  const cellTop = hasEndingItem ? rowTop + MIN_ROW_HEIGHT / 2 + GRID_GAP : rowTop;
  const previous = column.at(-1);
  const top = previous === undefined ? cellTop : Math.max(cellTop, previous.bottom + GRID_GAP);
  const indents = column
    .filter(other => other.item.lastRowIndex > rowIndex)
    .map(other => Math.min(other.indent + INDENT_WIDTH, MAX_INDENT));
  column.push({ item, top, bottom: top + height, indent: Math.max(0, ...indents) });
}

/** Returns how far down the row must reach. Text may run on into an item's later rows. */
function getRequiredRowBottom(column: PositionedItem<RowSpan>[], rowIndex: number): number {
  const bottoms = column.map(({ item, top, bottom }) =>
    item.lastRowIndex > rowIndex ? top + MIN_ROW_HEIGHT / 2 : bottom,
  );
  return Math.max(0, ...bottoms);
}

/** Extends each item to the next item that starts in its last row, or else to that row's bottom. */
function stretchItems<Item extends RowSpan>(
  column: PositionedItem<Item>[],
  rowIndex: number,
  rowBottom: number,
): void {
  column.forEach((positionedItem, index) => {
    if (positionedItem.item.lastRowIndex === rowIndex) {
      const next = column.slice(index + 1).find(({ item }) => item.firstRowIndex === rowIndex);
      positionedItem.bottom = next === undefined ? rowBottom : next.top - GRID_GAP;
    }
  });
}

/** Each of `itemColumns` must be in the order of `listGridItems`. */
export function computeGridLayout<Item extends RowSpan>(
  itemColumns: readonly Item[][],
  rowCount: number,
  contentHeights: ContentHeights,
): GridLayout<Item> {
  const columns = itemColumns.map(items => ({ items, positioned: [] as PositionedItem<Item>[] }));
  const rowHeights: number[] = [];
  let rowTop = 0;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    let rowBottom = rowTop + MIN_ROW_HEIGHT;
    for (const { items, positioned } of columns) {
      for (const item of items.filter(({ firstRowIndex }) => firstRowIndex === rowIndex)) {
        appendItem(positioned, item, rowTop, getContentHeight(contentHeights, item.key));
      }
      rowBottom = Math.max(rowBottom, getRequiredRowBottom(positioned, rowIndex));
    }
    columns.forEach(({ positioned }) => stretchItems(positioned, rowIndex, rowBottom));
    rowHeights.push(rowBottom - rowTop);
    rowTop = rowBottom + GRID_GAP;
  }
  return {
    height: rowTop - GRID_GAP,
    rowHeights,
    columns: columns.map(({ positioned }) => positioned),
  };
}
