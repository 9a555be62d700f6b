import { countDaysBetween } from '@all-one/domain/common';
import { ImportError, quoteValue } from '../import-error.ts';
import { countWhere } from '../statistics.ts';
import { DATE_ORDERS, parseDate, type DateOrder, type DateReadings, type ParsedDate } from '../text/dates.ts';
import { forEachInSlices } from '../time-slices.ts';
import type { PlanBuilder } from './plan-builder.ts';

/** Throws an `ImportError` for a cell that is not a date. `time` is HH:MM:SS. */
export type DateReader = (cell: string) => { date: string; time: string | null };

const ORDER_LABELS: Readonly<Record<DateOrder, string>> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

function countDaysSpanned(readings: readonly DateReadings[], order: DateOrder): number {
  const dates = readings.flatMap((reading) => reading[order] ?? []).sort();
  return countDaysBetween(dates[0]!, dates.at(-1)!);
}

/** The orders in which the most dates are valid. */
function listPlausibleOrders(readings: readonly DateReadings[]): DateOrder[] {
  const counts = DATE_ORDERS.map((order) => countWhere(readings, (reading) => reading[order]));
  const orders = DATE_ORDERS.filter((_, index) => counts[index] === Math.max(...counts));
  // Nearly every DD.MM.YY is also a valid YY.MM.DD, but one that scatters the rows over decades.
  return orders.filter(
    (order, index) =>
      order !== 'yearFirst' ||
      index === 0 ||
      countDaysSpanned(readings, order) < countDaysSpanned(readings, orders[0]!),
  );
}

function askForOrder(
  plan: PlanBuilder,
  orders: readonly DateOrder[],
  cell: string,
  readings: DateReadings,
): DateOrder {
  const format = new Intl.DateTimeFormat('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return plan.offerOption({
    name: 'dateOrder',
    label: 'Dates',
    question: `Which date is ${quoteValue(cell)}?`,
    choices: orders.map((order) => {
      const date = readings[order];
      return {
        value: order,
        label: `${ORDER_LABELS[order]}: ${date ? format.format(new Date(date)) : 'not a date'}`,
      };
    }),
    value: null,
  });
}

/** Settles day against month for `cells`, with `otherCells` as further evidence, or else asks. */
export async function createDateReader(
  plan: PlanBuilder,
  cells: readonly string[],
  otherCells: readonly string[] = [],
): Promise<DateReader> {
  const datesByCell = new Map<string, ParsedDate>();
  await forEachInSlices(new Set([...cells, ...otherCells]), (cell) => {
    const parsed = parseDate(cell);
    if (parsed) datesByCell.set(cell, parsed);
  });
  const getReadings = (cell: string): DateReadings => datesByCell.get(cell)?.readings ?? {};

  const distinctCells = [...new Set(cells)];
  const ownOrders = listPlausibleOrders(distinctCells.map(getReadings));
  const fileOrders = listPlausibleOrders([...datesByCell.keys()].map(getReadings));
  const orders = fileOrders.every((order) => ownOrders.includes(order)) ? fileOrders : ownOrders;
  const ambiguousCell = distinctCells.find((cell) =>
    orders.some((order) => getReadings(cell)[order] !== getReadings(cell)[orders[0]!]),
  );
  const order = ambiguousCell
    ? askForOrder(plan, orders, ambiguousCell, getReadings(ambiguousCell))
    : orders[0]!;

  return (cell) => {
    const date = getReadings(cell)[order];
    if (!date) throw new ImportError(cell ? `${quoteValue(cell)} is not a date.` : 'It has no date.');
    return { date, time: datesByCell.get(cell)?.time ?? null };
  };
}
