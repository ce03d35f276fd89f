import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import type { Category } from '@/database/categories';
import type { Tag } from '@/database/tags';
import { CategoryChip } from '@/features/categories/category-chip';
import { normalizeSearchText } from '@/lib/text/normalize-text';

const MAX_LISTED_TAG_COUNT = 20;

interface ChoicesProps<Option> {
  options: readonly Option[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** Also drops the ids of deleted options, which have no chip to deselect them. */
function toggleOption(
  { options, selectedIds, onChange }: ChoicesProps<{ id: string }>,
  toggledId: string,
): void {
  const nextIds = selectedIds.includes(toggledId)
    ? selectedIds.filter((id) => id !== toggledId)
    : [...selectedIds, toggledId];
  onChange(nextIds.filter((id) => options.some((option) => option.id === id)));
}

export function CategoryChoices(props: ChoicesProps<Category>): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {props.options.map((category) => (
        <CategoryChip
          key={category.id}
          category={category}
          isSelected={props.selectedIds.includes(category.id)}
          onPress={() => toggleOption(props, category.id)}
        />
      ))}
    </View>
  );
}

/** Lists the most used and the selected tags. A search field reaches the others. */
export function TagChoices(props: ChoicesProps<Tag>): ReactNode {
  const { options, selectedIds } = props;
  const [searchText, setSearchText] = useState('');
  const term = normalizeSearchText(searchText);
  const matchingTags = options.filter(({ name }) => normalizeSearchText(`#${name}`).includes(term));
  const selectedTags = options.filter(({ id }) => selectedIds.includes(id));
  const listedTags = new Set([...matchingTags.slice(0, MAX_LISTED_TAG_COUNT), ...selectedTags]);

  return (
    <View className="gap-3">
      {options.length > MAX_LISTED_TAG_COUNT && (
        <SearchField
          label="Search tags"
          placeholder="Find a tag"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matchingTags.length === 0 && (
        <Text color="content-muted">
          {term ? 'No tag matches.' : 'No tags yet. Add one to an entry and it shows up here.'}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {[...listedTags].map(({ id, name }) => (
          <Chip
            key={id}
            label={`#${name}`}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleOption(props, id)}
          />
        ))}
      </View>
    </View>
  );
}
