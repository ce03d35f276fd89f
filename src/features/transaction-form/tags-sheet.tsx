import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { listTags } from '@/database/tags';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { normalizeTagName, tagNameSchema } from '@/lib/tags/tag-name';
import { normalizeSearchText } from '@/lib/text/normalize-text';

import type { FormSheetProps } from './use-transaction-form';

const SUGGESTION_COUNT = 12;

export function TagsSheet({ form, onClose }: FormSheetProps): ReactNode {
  return (
    <Sheet title="Tags" onClose={onClose}>
      <TagsEditor
        initialNames={form.values.tagNames}
        onChange={(tagNames) => form.setValues({ tagNames })}
        onDone={onClose}
      />
    </Sheet>
  );
}

interface TagsEditorProps {
  initialNames: string[];
  /** Includes a valid name that is still being typed, so closing the sheet never loses it. */
  onChange: (tagNames: string[]) => void;
  onDone: () => void;
}

function appendTagName(tagNames: string[], text: string): string[] {
  const { success, output: name } = v.safeParse(tagNameSchema, text);
  return success && !tagNames.includes(name) ? [...tagNames, name] : tagNames;
}

function TagsEditor({ initialNames, onChange, onDone }: TagsEditorProps): ReactNode {
  const { data: tags = [] } = useDatabaseQuery(['tags'], listTags);
  const [selectedNames, setSelectedNames] = useState(initialNames);
  const [text, setText] = useState('');
  const typedName = normalizeTagName(text);
  const errorMessage = typedName ? v.safeParse(tagNameSchema, text).issues?.[0].message : undefined;
  const term = normalizeSearchText(typedName);
  const matchingNames = tags
    .map(({ name }) => name)
    .filter((name) => normalizeSearchText(name).includes(term));
  const suggestions = appendTagName(matchingNames, text).filter(
    (name) => !selectedNames.includes(name),
  );

  function updateTags(nextNames: string[], nextText: string): void {
    setSelectedNames(nextNames);
    setText(nextText);
    onChange(appendTagName(nextNames, nextText));
  }

  /** A comma completes a tag. A name that is too long stays in the field with its error. */
  function handleChangeText(nextText: string): void {
    const parts = nextText.split(',');
    const completedParts = parts.slice(0, -1).filter(normalizeTagName);
    if (completedParts.every((part) => v.is(tagNameSchema, part)))
      updateTags(completedParts.reduce(appendTagName, selectedNames), parts.at(-1) ?? '');
    else updateTags(selectedNames, nextText);
  }

  return (
    <>
      <TextField
        label="Add a tag"
        isLabelHidden
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        placeholder="holiday, work, gift"
        leading={<Text color="content-muted">#</Text>}
        value={text}
        onChangeText={handleChangeText}
        submitBehavior="submit"
        onSubmitEditing={() => {
          if (!errorMessage) updateTags(appendTagName(selectedNames, text), '');
        }}
        errorMessage={errorMessage}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.slice(0, SUGGESTION_COUNT).map((name) => (
            <Chip
              key={name}
              icon={Plus}
              label={name}
              accessibilityLabel={`Add tag ${name}`}
              onPress={() => updateTags([...selectedNames, name], '')}
            />
          ))}
        </ChipRow>
      )}
      {selectedNames.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {selectedNames.map((name) => (
            <Chip
              key={name}
              label={`#${name}`}
              accessibilityLabel={`Remove tag ${name}`}
              isSelected
              trailingIcon={X}
              onPress={() =>
                updateTags(
                  selectedNames.filter((otherName) => otherName !== name),
                  text,
                )
              }
            />
          ))}
        </View>
      )}
      <Button label="Done" isDisabled={errorMessage !== undefined} onPress={onDone} />
    </>
  );
}
