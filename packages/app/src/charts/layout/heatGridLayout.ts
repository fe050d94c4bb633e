import type { Rectangle } from './barChartLayout';

import { countDaysInMonth } from '@niyam/core/time/calendar';
import { convertDateToDayNumber, getWeekdayIndex } from '@niyam/core/time/ist';

export const DAYS_PER_WEEK = 7;
export const HEAT_ROW_HEIGHT = 60;
const CELL_GAP = 4;
const MIN_ALPHA = 0.14;
const MAX_ALPHA = 0.42;

export interface HeatGridCell {
  dayNumber: number;
  dayOfMonth: number;
  row: number;
  column: number;
  rectangle: Rectangle;
}

/** Weeks start on Monday. */
export function calculateHeatGridLayout(month: string, width: number): { cells: HeatGridCell[]; height: number } {
  const firstDayNumber = convertDateToDayNumber(`${month}-01`);
  const leadingCellCount = getWeekdayIndex(firstDayNumber);
  const dayCount = countDaysInMonth(month);
  const columnWidth = width / DAYS_PER_WEEK;

  const cells = Array.from({ length: dayCount }, (_, index) => {
    const row = Math.floor((leadingCellCount + index) / DAYS_PER_WEEK);
    const column = (leadingCellCount + index) % DAYS_PER_WEEK;
    const rectangle = {
      x: column * columnWidth + CELL_GAP / 2,
      y: row * HEAT_ROW_HEIGHT + CELL_GAP / 2,
      width: columnWidth - CELL_GAP,
      height: HEAT_ROW_HEIGHT - CELL_GAP,
    };
    return { dayNumber: firstDayNumber + index, dayOfMonth: index + 1, row, column, rectangle };
  });
  return { cells, height: Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK) * HEAT_ROW_HEIGHT };
}

export function calculateHeatAlpha(value: number, maxMagnitude: number): number {
  return maxMagnitude === 0 ? MIN_ALPHA : MIN_ALPHA + ((MAX_ALPHA - MIN_ALPHA) * Math.abs(value)) / maxMagnitude;
}
