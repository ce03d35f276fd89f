import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { ProgressBar } from '@/features/backup/progress-bar';

import { useHardwareBack } from './use-hardware-back';
import type { RestoreProgress } from './use-restore-flow';

// startPct and widthPct place each phase on the one bar. The rest is the commit, which reports none.
const PHASES = {
  verifying: {
    title: 'Checking the backup',
    message: 'Nothing on this phone changes until all of it has been checked.',
    startPct: 0,
    widthPct: 75,
  },
  cancelling: {
    title: 'Stopping',
    message: 'Nothing on this phone has changed. This can take a moment.',
    startPct: 0,
    widthPct: 75,
  },
  replacing: {
    title: 'Restoring your entries',
    message: 'Almost there. Keep Tallyslip open until this has finished.',
    startPct: 75,
    widthPct: 20,
  },
};

interface RestoreProgressScreenProps {
  progress: RestoreProgress;
  onCancel: () => void;
}

export function RestoreProgressScreen({
  progress: { phase, progressPct },
  onCancel,
}: RestoreProgressScreenProps): ReactNode {
  const { title, message, startPct, widthPct } = PHASES[phase];
  // Back would otherwise navigate the screens underneath.
  useHardwareBack();

  return (
    <View className="absolute inset-0">
      <Screen>
        <ScreenScrollView>
          <EmptyState icon={ArchiveRestore} tone="success" title={title} message={message}>
            <ProgressBar label="Restoring" valuePct={startPct + (widthPct * progressPct) / 100} />
            <Button
              label="Stop"
              variant="text"
              isDisabled={phase !== 'verifying'}
              onPress={onCancel}
            />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </View>
  );
}
