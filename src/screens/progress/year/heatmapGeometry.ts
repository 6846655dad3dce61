import { DAYS_PER_WEEK } from '../../../domain/calendar';
import type { Kind } from '../../../domain/enums';
import type { KindByDate } from '../../../domain/progress/acts';
import type { CalendarMonth } from '../../../domain/progress/calendarMonths';
import type { Direction } from '../../../i18n/locales';

export const MONTH_PADDING = 8;
const MONTH_LABEL_HEIGHT = 31;
const MONTHS_PER_ROW = 3;
const MAX_WEEKS_PER_MONTH = 6;
const CELL_GAP_RATIO = 0.16;
const CELL_RADIUS_RATIO = 0.24;

export interface HeatmapLayout {
  width: number;
  height: number;
  monthWidth: number;
  monthHeight: number;
  /** The distance between the origins of adjacent cells. */
  cellPitch: number;
  /** A round-joined stroke of this width gives each square its corner radius. */
  strokeWidth: number;
}

/** Lays out `monthCount` months in rows, at most `maxWidth` wide. */
export function getHeatmapLayout(maxWidth: number, monthCount: number): HeatmapLayout {
  const monthWidth = Math.floor(maxWidth / MONTHS_PER_ROW);
  const cellPitch = (monthWidth - 2 * MONTH_PADDING) / DAYS_PER_WEEK;
  const monthHeight = Math.ceil(MONTH_LABEL_HEIGHT + MAX_WEEKS_PER_MONTH * cellPitch);
  return {
    width: monthWidth * MONTHS_PER_ROW,
    height: monthHeight * Math.ceil(monthCount / MONTHS_PER_ROW),
    monthWidth,
    monthHeight,
    cellPitch,
    strokeWidth: 2 * CELL_RADIUS_RATIO * cellPitch,
  };
}

/** Returns one SVG path per kind, and one under `empty`, that together hold a square for each day. */
export function buildHeatmapPaths(
  months: readonly CalendarMonth[],
  kindByDate: KindByDate,
  { width, monthWidth, monthHeight, cellPitch, strokeWidth }: HeatmapLayout,
  direction: Direction,
): Map<Kind | 'empty', string> {
  const side = cellPitch * (1 - CELL_GAP_RATIO) - strokeWidth;
  const inset = (cellPitch - side) / 2;
  const square = `h${side.toFixed(2)}v${side.toFixed(2)}h-${side.toFixed(2)}z`;
  const paths = new Map<Kind | 'empty', string>();

  months.forEach(({ cells }, monthIndex) => {
    const monthX = (monthIndex % MONTHS_PER_ROW) * monthWidth + MONTH_PADDING;
    const monthY = Math.floor(monthIndex / MONTHS_PER_ROW) * monthHeight + MONTH_LABEL_HEIGHT;
    for (const { date, rowIndex, columnIndex } of cells) {
      const startOffset = monthX + columnIndex * cellPitch + inset;
      const x = direction === 'rtl' ? width - startOffset - side : startOffset;
      const y = monthY + rowIndex * cellPitch + inset;
      const key = kindByDate.get(date) ?? 'empty';
      paths.set(key, `${paths.get(key) ?? ''}M${x.toFixed(2)} ${y.toFixed(2)}${square}`);
    }
  });
  return paths;
}
