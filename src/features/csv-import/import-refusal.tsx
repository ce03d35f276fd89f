import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { CsvFileError } from '@/lib/csv/csv-file-error';
import { useRegion } from '@/services/region-provider';

import { getRefusalExplanation } from './import-texts';
import { useCsvFilePicker } from './use-csv-file-picker';

const READ_FAILURE = {
  title: "Couldn't read this file",
  message: 'Nothing was imported. Choose it again, or try another file.',
};

export function ImportRefusal({ error }: { error: Error }): ReactNode {
  const region = useRegion();
  const picker = useCsvFilePicker((file) => router.setParams(file));
  const explanation =
    error instanceof CsvFileError ? getRefusalExplanation(error, region) : READ_FAILURE;
  return (
    <ScreenScrollView>
      <EmptyState icon={FileX} tone="danger" {...explanation}>
        <Button label="Choose another file" isDisabled={picker.isPending} onPress={picker.run} />
      </EmptyState>
    </ScreenScrollView>
  );
}
