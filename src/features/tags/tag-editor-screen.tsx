import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/not-found-state';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { listUsedTags } from '@/database/tags';
import { useDatabaseQuery } from '@/features/data/use-database-query';

import { TagForm } from './tag-form';

export function TagEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const query = useDatabaseQuery(['tag-form', id], listUsedTags, { staleTime: 'static' });

  return (
    <Screen>
      <QueryContent
        query={query}
        errorTitle="Couldn't open this tag"
        skeletonHeights={[76]}
        fallbackHeader={<ScreenHeader isModal title="Edit tag" />}
      >
        {(tags) => {
          const tag = tags.find((candidate) => candidate.id === id);
          if (!tag) return <NotFoundState title="Couldn't find that tag" />;
          return <TagForm key={tag.id} tag={tag} allTags={tags} />;
        }}
      </QueryContent>
    </Screen>
  );
}
