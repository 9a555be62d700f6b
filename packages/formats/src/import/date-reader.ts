import { countDaysBetween } from '@all-one/domain/common';
import { getOrInsert } from '@all-one/sync';
import { ImportError, quoteValue } from '../import-error.ts';
import { countWhere } from '../statistics.ts';
import { DATE_ORDERS, parseDate, type DateOrder, type DateReadings, type ParsedDate } from '../text/dates.ts';
import { forEachInSlices } from '../time-slices.ts';
import type { PlanBuilder } from './plan-builder.ts';

/** Throws an `ImportError` for a cell that is not a date. `time` is HH:MM:SS. */
export type DateReader = (cell: string) => { date: string; time: string | null };

interface DateSample {
  readonly cell: string;
  readonly readings: DateReadings;
}

const ORDER_LABELS: Readonly<Record<DateOrder, string>> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

function countDaysSpanned(samples: readonly DateSample[], order: DateOrder): number {
  const dates = samples.flatMap(({ readings }) => readings[order] ?? []).sort();
  return countDaysBetween(dates[0]!, dates.at(-1)!);
}

/** The orders in which the most dates are valid. */
function listPlausibleOrders(samples: readonly DateSample[]): DateOrder[] {
  const counts = DATE_ORDERS.map((order) => countWhere(samples, ({ readings }) => readings[order]));
  const orders = DATE_ORDERS.filter((_, index) => counts[index] === Math.max(...counts));
  // Nearly every DD.MM.YY is also a valid YY.MM.DD, but one that scatters the rows over decades.
  return orders.filter(
    (order, index) =>
      order !== 'yearFirst' ||
      index === 0 ||
      countDaysSpanned(samples, order) < countDaysSpanned(samples, orders[0]!),
  );
}

function askForOrder(
  plan: PlanBuilder,
  orders: readonly DateOrder[],
  { cell, readings }: DateSample,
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

function chooseOrder(
  plan: PlanBuilder,
  ownSamples: readonly DateSample[],
  fileSamples: readonly DateSample[],
): DateOrder {
  const ownOrders = listPlausibleOrders(ownSamples);
  const fileOrders = listPlausibleOrders(fileSamples);
  const orders = fileOrders.every((order) => ownOrders.includes(order)) ? fileOrders : ownOrders;
  const ambiguousSample = ownSamples.find(({ readings }) =>
    orders.some((order) => readings[order] !== readings[orders[0]!]),
  );
  return ambiguousSample ? askForOrder(plan, orders, ambiguousSample) : orders[0]!;
}

/** Settles day against month for `cells`, with `otherCells` as further evidence, or else asks. */
export async function createDateReader(
  plan: PlanBuilder,
  cells: Iterable<string>,
  otherCells: Iterable<string> = [],
): Promise<DateReader> {
  const datesByCell = new Map<string, ParsedDate | null>();
  // One cell for each day, so that the evidence does not grow with the number of rows.
  const samplesByDay = new Map<string, DateSample>();
  function addCell(cell: string): void {
    if (datesByCell.has(cell)) return;
    const parsed = parseDate(cell);
    datesByCell.set(cell, parsed);
    if (!parsed) return;
    const { readings } = parsed;
    getOrInsert(samplesByDay, DATE_ORDERS.map((order) => readings[order]).join(), () => ({ cell, readings }));
  }
  await forEachInSlices(cells, addCell);
  const ownSamples = [...samplesByDay.values()];
  await forEachInSlices(otherCells, addCell);
  const order = chooseOrder(plan, ownSamples, [...samplesByDay.values()]);

  return (cell) => {
    const parsed = datesByCell.get(cell);
    const date = parsed?.readings[order];
    if (!date) throw new ImportError(cell ? `${quoteValue(cell)} is not a date.` : 'It has no date.');
    return { date, time: parsed.time };
  };
}
