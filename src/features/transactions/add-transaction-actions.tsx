import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { FloatingActions } from '@/components/floating-actions';
import type { LocalDate } from '@/lib/dates/local-date';

/** The floating "+" and camera buttons. Quick Add starts on date, or now when it is omitted. */
export function AddTransactionActions({ date }: { date?: LocalDate }): ReactNode {
  return (
    <FloatingActions
      primary={{
        icon: Plus,
        label: 'Add an entry',
        onPress: () => router.navigate({ pathname: '/transaction/new', params: { date } }),
      }}
      secondary={{ icon: Camera, label: 'Scan a receipt', onPress: () => router.navigate('/scan') }}
    />
  );
}
