import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import type { Database } from '@/database/database';
import { findUsualCategoryId, listNoteSuggestions } from '@/database/note-history';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import { getNoteError } from './transaction-form-schema';
import type { FormSheetProps } from './use-transaction-form';

interface NoteSuggestion {
  note: string;
  categoryId: string | null;
}

async function loadSuggestions(
  database: Database,
  text: string,
  type: TransactionType,
): Promise<NoteSuggestion[]> {
  const notes = await listNoteSuggestions(database, text, type);
  return Promise.all(
    notes.map(async (note) => ({
      note,
      categoryId: await findUsualCategoryId(database, note, type),
    })),
  );
}

export function NoteSheet({ form, onClose }: FormSheetProps): ReactNode {
  const { note, type, categoryId, isCategorySuggested } = form.values;
  const [initialNote] = useState(note);
  const { data: suggestions = [] } = useDatabaseQuery(
    ['note-suggestions', note, type],
    (database) => loadSuggestions(database, note, type),
  );

  function applySuggestion(suggestion: NoteSuggestion): void {
    const hasOwnerPickedCategory = categoryId !== null && !isCategorySuggested;
    form.setValues(
      hasOwnerPickedCategory
        ? { note: suggestion.note }
        : { ...suggestion, isCategorySuggested: true },
    );
    onClose();
  }

  return (
    <Sheet title="Note" onClose={onClose}>
      <TextField
        label="Note"
        isLabelHidden
        autoFocus
        multiline
        placeholder={type === 'expense' ? 'Where, or what for?' : 'Who from, or what for?'}
        defaultValue={initialNote}
        onChangeText={(text) => form.setValues({ note: text })}
        errorMessage={getNoteError(note)}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.note}
              label={suggestion.note}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
