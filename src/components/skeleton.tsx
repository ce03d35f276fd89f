import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

// Most reads finish sooner, and a skeleton shown for one frame is a flash.
const REVEAL_DELAY_MS = 200;

/** Placeholder blocks, one for each height, in the shape of the content that is loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsRevealed(true), REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isRevealed) return null;
  return (
    <View accessible aria-label="Loading" aria-busy className="gap-3">
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-surface-muted" style={{ height }} />
      ))}
    </View>
  );
}
