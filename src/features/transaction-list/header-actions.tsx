import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';

interface HeaderActionsProps {
  isFiltered: boolean;
  onOpenFilters: () => void;
}

export function HeaderActions({ isFiltered, onOpenFilters }: HeaderActionsProps): ReactNode {
  return (
    <>
      <IconButton icon={Search} label="Search" onPress={() => router.navigate('/search')} />
      <View>
        <IconButton
          icon={SlidersHorizontal}
          label={isFiltered ? 'Filters, on' : 'Filters'}
          onPress={onOpenFilters}
        />
        {isFiltered && (
          <View className="pointer-events-none absolute right-1.5 top-2 h-3 w-3 rounded-full border-2 border-background bg-success" />
        )}
      </View>
    </>
  );
}
