import fc from 'fast-check';
import { addCalendarDays } from '@sunweeks/domain/calendarDate';
import { listGridItems } from '../../../src/components/plan/gridItems';
import {
  computeGridLayout,
  getColumnWidth,
  GRID_GAP,
} from '../../../src/components/plan/gridLayout';
import { buildAssignment, buildPlan, SUMMER_WEEKS } from '../../support/planBuilders';

/** Each column is a list of `[startDate, endDate, contentHeight]`. */
function computeLayout(...sessionColumns) {
  const contentHeights = {};
  const itemColumns = sessionColumns.map(sessions => {
    const assignments = sessions.map(([startDate, endDate, contentHeight]) => {
      const assignment = buildAssignment(startDate, endDate);
      contentHeights[assignment.id] = contentHeight;
      return assignment;
    });
    return listGridItems(buildPlan(...assignments), SUMMER_WEEKS);
  });
  const layout = computeGridLayout(itemColumns, SUMMER_WEEKS.length, contentHeights);
  const blocks = layout.columns.flat().filter(({ item }) => item.type === 'assignment');
  return { ...layout, blocks, contentHeights };
}

describe('computeGridLayout', () => {
  it('gives every column the height of the tallest cell in the row', () => {
    const { columns } = computeLayout([['2026-07-06', '2026-07-10', 120]], []);

    expect(columns[1].slice(0, 2)).toMatchObject([
      { top: 0, bottom: 120 },
      { top: 126, bottom: 178 },
    ]);
  });

  it('lets the text of a two-week block use both rows', () => {
    const { rowHeights, blocks } = computeLayout([['2026-07-06', '2026-07-17', 100]]);

    expect(rowHeights).toEqual([52, 52, 52, 52]);
    expect(blocks).toMatchObject([{ top: 0, bottom: 110 }]);
  });

  it('stacks two camps of one week as 44-point targets', () => {
    const { blocks } = computeLayout([
      ['2026-07-06', '2026-07-10', 30],
      ['2026-07-06', '2026-07-10', 30],
    ]);

    expect(blocks).toMatchObject([
      { top: 0, bottom: 44 },
      { top: 50, bottom: 94 },
    ]);
  });

  it('nests a camp in the middle week of a longer block', () => {
    const { blocks } = computeLayout([
      ['2026-07-06', '2026-07-24', 50],
      ['2026-07-13', '2026-07-17', 50],
    ]);

    expect(blocks).toMatchObject([
      { top: 0, bottom: 168, indent: 0 },
      { top: 58, bottom: 110, indent: 5 },
    ]);
  });

  it('divides the last week of a longer block with another camp', () => {
    const { blocks } = computeLayout([
      ['2026-07-06', '2026-07-17', 50],
      ['2026-07-13', '2026-07-17', 50],
    ]);

    expect(blocks).toMatchObject([
      { top: 0, bottom: 84, indent: 0 },
      { top: 90, bottom: 140, indent: 0 },
    ]);
  });
});

describe('computeGridLayout with random sessions', () => {
  const sessionArbitrary = fc
    .tuple(fc.nat(27), fc.nat(20), fc.integer({ min: 30, max: 300 }))
    .map(([dayOffset, nightCount, contentHeight]) => [
      addCalendarDays('2026-07-06', dayOffset),
      addCalendarDays('2026-07-06', dayOffset + nightCount),
      contentHeight,
    ]);
  const columnsArbitrary = fc.array(fc.array(sessionArbitrary, { maxLength: 6 }), { maxLength: 3 });

  function assertEveryLayout(checkLayout) {
    fc.assert(
      fc.property(columnsArbitrary, columns => checkLayout(computeLayout(...columns))),
      { seed: 1 },
    );
  }

  it('neither clips nor covers the text or the touch target of an item', () => {
    assertEveryLayout(({ columns, contentHeights }) => {
      for (const column of columns) {
        column.forEach(({ item, top, bottom }, index) => {
          const laterTops = column.slice(index + 1).map(laterItem => laterItem.top);
          const visibleHeight = Math.min(bottom, ...laterTops) - top;
          expect(visibleHeight).toBeGreaterThanOrEqual(Math.max(44, contentHeights[item.key] ?? 0));
        });
      }
    });
  });

  it('starts each item in its first row and ends it in its last row', () => {
    assertEveryLayout(({ columns, rowHeights }) => {
      const rowIndexByOffset = rowHeights.flatMap((height, rowIndex) =>
        Array(height + GRID_GAP).fill(rowIndex),
      );
      for (const { item, top, bottom } of columns.flat()) {
        expect(rowIndexByOffset[top]).toBe(item.firstRowIndex);
        expect(rowIndexByOffset[bottom]).toBe(item.lastRowIndex);
      }
    });
  });
});

describe('getColumnWidth in a 336-point viewport', () => {
  it.each([
    ['fits one child', 1, 1, 320],
    ['fits two children', 2, 1, 157],
    ['shows part of a third child', 3, 1, 140],
    ['widens scrolling columns for large text', 3, 1.5, 174],
  ])('%s', (_description, columnCount, fontScale, expectedWidth) => {
    expect(getColumnWidth(336, columnCount, fontScale)).toBe(expectedWidth);
  });
});
