import type { ReactNode } from 'react';

import { Row } from './row';
import { Text } from './text';

interface DetailRowProps {
  label: string;
  /** An empty value shows "Add". */
  value: string;
  onPress: () => void;
}

/** A form value that opens its editor when pressed. */
export function DetailRow({ label, value, onPress }: DetailRowProps): ReactNode {
  return (
    <Row
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      className="min-h-[50px]"
    >
      <Text color="content-muted">{label}</Text>
      <Text
        variant={value ? 'body' : 'label'}
        color={value ? 'content' : 'success-content'}
        numberOfLines={2}
        className="flex-1 text-right"
      >
        {value || 'Add'}
      </Text>
    </Row>
  );
}
