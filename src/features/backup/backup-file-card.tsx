import FileArchive from 'lucide-react-native/icons/file-archive';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { runWithoutLocking } from '@/features/app-lock/run-without-locking';
import { useOperation } from '@/features/data/use-operation';
import { runExclusively } from '@/lib/async/run-exclusively';

import { BACKUP_FILE_MIME_TYPE, writeBackupFile } from './backup-file';
import { ProgressBar } from './progress-bar';
import { StatusHeader } from './status-header';

export function BackupFileCard(): ReactNode {
  const [progressPct, setProgressPct] = useState(0);
  const fileExport = useOperation({
    operation: async (context) => {
      setProgressPct(0);
      const path = await runExclusively(context.fileStorage, () =>
        writeBackupFile(context, setProgressPct),
      );
      await runWithoutLocking(() => context.fileSharing.shareFile(path, BACKUP_FILE_MIME_TYPE));
    },
    errorMessage: "Couldn't save the backup file. Free up some storage and try again.",
  });

  return (
    <Card className="gap-3">
      <StatusHeader
        icon={FileArchive}
        tone="success"
        title="Everything in one file"
        subtitle="Entries, budgets and receipts"
      />
      <Text variant="secondary" color="content-muted">
        Keep your own copy, or move between iPhone and Android. The file has no password, so store
        it somewhere private.
      </Text>
      {fileExport.isPending && <ProgressBar label="Preparing the file" valuePct={progressPct} />}
      <Button
        label="Save a backup file"
        isDisabled={fileExport.isPending}
        onPress={fileExport.run}
      />
    </Card>
  );
}
