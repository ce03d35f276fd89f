import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SearchField } from '@/components/search-field';
import { normalizeSearchText } from '@/lib/text/normalize-text';
import { MAX_NOTE_LENGTH } from '@/lib/transactions/transaction-limits';

import { RecentNotes } from './recent-notes';
import { SearchResults } from './search-results';

export function SearchScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');

  function searchForNote(note: string): void {
    Keyboard.dismiss();
    setSearchText(note);
  }

  return (
    <Screen>
      <ScreenHeader>
        <View className="flex-1 py-1.5 pr-3">
          <SearchField
            label="Search entries"
            placeholder="Search entries"
            autoFocus
            maxLength={MAX_NOTE_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      </ScreenHeader>
      {normalizeSearchText(searchText) === '' ? (
        <RecentNotes onSelect={searchForNote} />
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </Screen>
  );
}
