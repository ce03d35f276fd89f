import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupedRow } from '@/components/grouped-row';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import type { UsedTag } from '@/database/tags';
import { normalizeTagName } from '@/lib/tags/tag-name';
import { normalizeSearchText } from '@/lib/text/normalize-text';
import { formatUsageCounts } from '@/lib/transactions/format-usage-counts';
import { useRegion } from '@/services/region-provider';

export function TagList({ tags }: { tags: readonly UsedTag[] }): ReactNode {
  const region = useRegion();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const term = normalizeSearchText(normalizeTagName(searchText));
  const matchingTags = tags.filter(({ name }) => normalizeSearchText(name).includes(term));

  return (
    <View className="flex-1 gap-3 px-gutter">
      <SearchField
        label="Search tags"
        placeholder="Search tags"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        // A new key resets the scroll offset for each search term.
        key={term}
        data={matchingTags}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
        renderItem={({ item: tag, index }) => {
          const usageText = formatUsageCounts(tag, region);
          return (
            <GroupedRow
              isFirst={index === 0}
              isLast={index === matchingTags.length - 1}
              inset="tile"
            >
              <ListRow
                aria-label={`${tag.name}, ${usageText}`}
                accessibilityHint="Renames or deletes this tag"
                title={tag.name}
                subtitle={usageText}
                leading={<IconTile icon={Hash} />}
                trailing={<Icon icon={ChevronRight} color="content-muted" size={18} />}
                onPress={() => router.navigate(`/tag/${tag.id}`)}
              />
            </GroupedRow>
          );
        }}
        ListEmptyComponent={
          <Text color="content-muted" className="py-8 text-center">
            No tag matches. Try fewer letters.
          </Text>
        }
      />
    </View>
  );
}
