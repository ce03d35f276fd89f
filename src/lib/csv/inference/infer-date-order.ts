import { forEachInChunks } from '@/lib/async/process-in-chunks';
import type { Region } from '@/lib/region/region';

import type { DateReadings } from '../cells/date-cell';
import type { DateOrder, DateOrderAmbiguity } from '../csv-types';
import type { ParsedRecord } from '../parse-row';

/** Chooses the order that is valid for the most dates. The region's order wins a tie. */
export async function inferDateOrder(
  records: readonly ParsedRecord[],
  region: Region,
  override?: DateOrder,
): Promise<{ dateOrder: DateOrder; ambiguities: DateOrderAmbiguity[] }> {
  // Cells of the same day share one DateReadings object.
  const firstRecords = new Map<DateReadings, ParsedRecord>();
  await forEachInChunks(records, (record) => {
    const { readings } = record.date;
    const dependsOnOrder =
      readings.dayFirst !== readings.monthFirst || readings.dayFirst !== readings.yearFirst;
    if (dependsOnOrder && !firstRecords.has(readings)) firstRecords.set(readings, record);
  });

  const plausibleOrders = listPlausibleOrders([...firstRecords.keys()], region);
  const dateOrder = override ?? plausibleOrders[0];
  const example = [...firstRecords.values()].find(({ date: { readings } }) =>
    plausibleOrders.some((order) => readings[order] !== readings[dateOrder]),
  );
  if (!example) return { dateOrder, ambiguities: [] };

  const ambiguity: DateOrderAmbiguity = {
    kind: 'dateOrder',
    value: dateOrder,
    rowNumber: example.row.rowNumber,
    cellText: example.date.text,
    readings: [...new Set([...plausibleOrders, dateOrder])].map((order) => ({
      order,
      date: example.date.readings[order],
    })),
  };
  return { dateOrder, ambiguities: [ambiguity] };
}

/** Returns the best order, then those that are as good or that read a date which it cannot. */
function listPlausibleOrders(
  days: readonly DateReadings[],
  region: Region,
): [DateOrder, ...DateOrder[]] {
  const countValidDays = (order: DateOrder): number => days.filter((day) => day[order]).length;
  const countYears = (order: DateOrder): number =>
    new Set(days.flatMap((day) => day[order]?.slice(0, 4) ?? [])).size;

  const yearLastOrders: [DateOrder, DateOrder] = region.isDayFirst
    ? ['dayFirst', 'monthFirst']
    : ['monthFirst', 'dayFirst'];
  const [bestOrder, otherOrder] = yearLastOrders.sort(
    (left, right) => countValidDays(right) - countValidDays(left),
  );
  const isOtherPlausible =
    countValidDays(otherOrder) === countValidDays(bestOrder) ||
    days.some((day) => !day[bestOrder] && day[otherOrder]);
  const orders: [DateOrder, ...DateOrder[]] = isOtherPlausible ? yearLastOrders : [bestOrder];

  // Most dates with a two-digit year are also valid year first, but then span many more years.
  const yearFirstAdvantage =
    countValidDays('yearFirst') - countValidDays(bestOrder) ||
    countYears(bestOrder) - countYears('yearFirst');
  if (yearFirstAdvantage > 0) return ['yearFirst', ...orders.filter(countValidDays)];
  return yearFirstAdvantage === 0 ? [...orders, 'yearFirst'] : orders;
}
