import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { QueryContent } from '@/components/query-content';
import { ScreenScrollView } from '@/components/screen-scroll-view';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Database } from '@/database/database';
import { listNoteSuggestions } from '@/database/note-history';
import { useDatabaseQuery } from '@/features/data/use-database-query';

const SEARCH_HINT = 'Find any entry by its note, category, #tag or amount, archived ones too.';

async function listRecentNotes(database: Database): Promise<string[]> {
  const expenseNotes = await listNoteSuggestions(database, '', 'expense');
  const incomeNotes = await listNoteSuggestions(database, '', 'income');
  // The search field has one line.
  const notes = [...expenseNotes, ...incomeNotes].map((note) => note.replace(/\s+/g, ' '));
  return [...new Set(notes)];
}

/** The search screen's body while its field is blank. */
export function RecentNotes({ onSelect }: { onSelect: (note: string) => void }): ReactNode {
  const query = useDatabaseQuery(['recent-notes'], listRecentNotes);
  return (
    <QueryContent query={query} errorTitle="Couldn't load recent notes" skeletonHeights={[144]}>
      {(notes) => (
        <ScreenScrollView>
          {notes.length === 0 ? (
            <View className="pt-4">
              <EmptyState icon={Search} title="Search your entries" message={SEARCH_HINT} />
            </View>
          ) : (
            <Section title="Recent notes">
              <View className="flex-row flex-wrap gap-2">
                {notes.map((note) => (
                  <Chip key={note} label={note} onPress={() => onSelect(note)} />
                ))}
              </View>
              <Text variant="secondary" color="content-muted" className="mt-4">
                {SEARCH_HINT}
              </Text>
            </Section>
          )}
        </ScreenScrollView>
      )}
    </QueryContent>
  );
}
