import { runWithoutLocking } from '@/features/app-lock/run-without-locking';
import { type Operation, useOperation } from '@/features/data/use-operation';

import { pickCsvFile, type PickedFile } from './picked-file';

export function useCsvFilePicker(onPicked: (file: PickedFile) => void): Operation<void> {
  return useOperation({
    operation: (context) => runWithoutLocking(() => pickCsvFile(context)),
    errorMessage: "Couldn't open that file. Save it on this phone and try again.",
    onSuccess: (file) => file && onPicked(file),
  });
}
