import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { useConfirmation } from '@/components/confirm-provider';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { ImportRecord } from '@/database/imports';
import { formatRelativeDate } from '@/lib/dates/format-date';
import { formatLocalDate } from '@/lib/dates/local-date';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { useImportUndo } from './use-import-undo';

export function PastImports({ imports }: { imports: readonly ImportRecord[] }): ReactNode {
  if (imports.length === 0) return null;
  return (
    <Section title="Past imports">
      <RowGroup inset="tile">
        {imports.map((record) => (
          <PastImportRow key={record.id} {...record} />
        ))}
      </RowGroup>
    </Section>
  );
}

function PastImportRow({ id, fileName, createdAt, transactionCount }: ImportRecord): ReactNode {
  const region = useRegion();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const undo = useImportUndo();
  const countText = formatCount(transactionCount, 'entry', region);
  const dateText = formatRelativeDate(formatLocalDate(new Date(createdAt)), today, region);

  async function requestUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `This removes the ${countText} from ${fileName}, with any changes you've made to them since. Your other entries stay.`,
      confirmLabel: `Remove ${countText}`,
      isDestructive: true,
    });
    if (isConfirmed) undo.run(id);
  }

  return (
    <ListRow
      aria-label={`Undo import of ${fileName}, ${countText}, ${dateText}`}
      disabled={undo.isPending}
      leading={<IconTile icon={FileSpreadsheet} />}
      title={fileName}
      subtitle={`${countText} · ${dateText}`}
      trailing={
        <Text variant="label" color={undo.isPending ? 'content-muted' : 'success-content'}>
          {undo.isPending ? 'Undoing…' : 'Undo import'}
        </Text>
      }
      onPress={requestUndo}
    />
  );
}
