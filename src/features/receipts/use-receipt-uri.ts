import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/services/services-context';

import { findReceiptUri } from './receipt-files';

interface ReceiptUriState {
  /** undefined while the file is being located; null when it is missing or cannot be decoded. */
  uri: string | null | undefined;
  handleDecodeError: () => void;
}

export function useReceiptUri(fileName: string): ReceiptUriState {
  const { fileStorage } = useServices();
  const [corruptFileName, setCorruptFileName] = useState<string | null>(null);
  const { data, isError } = useQuery({
    queryKey: ['receipt-uri', fileName],
    queryFn: () => findReceiptUri(fileStorage, fileName),
  });

  return {
    uri: isError || fileName === corruptFileName ? null : data,
    handleDecodeError: () => setCorruptFileName(fileName),
  };
}
