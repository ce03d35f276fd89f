import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Meter } from '@/components/meter';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Text } from '@/components/text';
import { useTheme } from '@/theme/theme-provider';

interface ImportProgressProps {
  title: string;
  message: string;
  progressPct: number;
}

export function ImportProgress({ title, message, progressPct }: ImportProgressProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScreenScrollView>
      <EmptyState icon={FileSpreadsheet} tone="success" title={title} message={message}>
        <View className="gap-2 px-6">
          <Meter label={title} valuePct={progressPct} colorHex={colors.success} />
          <Text aria-hidden variant="label" color="content-muted" isTabular className="text-center">
            {progressPct}%
          </Text>
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}
