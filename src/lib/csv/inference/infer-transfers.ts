import { forEachInChunks } from '@/lib/async/process-in-chunks';

import type { ColumnMapping } from '../csv-types';
import { getCell, type ParsedRecord } from '../parse-row';

/** Sets isTransfer on each uncategorized record whose payee is another account of the file. */
export async function markAccountTransfers(
  records: readonly ParsedRecord[],
  mapping: ColumnMapping,
): Promise<void> {
  if (mapping.account === undefined || mapping.payee === undefined) return;
  const accountNames = new Set<string>();
  await forEachInChunks(records, ({ row }) => accountNames.add(getCell(row, mapping.account)));
  accountNames.delete('');

  await forEachInChunks(records, (record) => {
    const payee = getCell(record.row, mapping.payee);
    record.isTransfer ||=
      accountNames.has(payee) &&
      payee !== getCell(record.row, mapping.account) &&
      getCell(record.row, mapping.category) === '';
  });
}
