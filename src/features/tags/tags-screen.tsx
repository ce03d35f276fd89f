import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { listUsedTags } from '@/database/tags';
import { useDatabaseQuery } from '@/features/data/use-database-query';

import { TagList } from './tag-list';

export function TagsScreen(): ReactNode {
  const query = useDatabaseQuery(['used-tags'], listUsedTags);
  return (
    <Screen>
      <ScreenHeader title="Tags" />
      <QueryContent query={query} errorTitle="Couldn't load your tags" skeletonHeights={[50, 314]}>
        {(tags) => (tags.length > 0 ? <TagList tags={tags} /> : <NoTagsState />)}
      </QueryContent>
    </Screen>
  );
}

function NoTagsState(): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Hash}
        title="No tags yet"
        message="Tags such as #holiday or #work group entries across categories. Type one on any entry to create it."
      >
        <Button
          icon={Plus}
          label="Add an entry"
          onPress={() => router.navigate('/transaction/new')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
