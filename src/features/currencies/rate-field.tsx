import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { findInverseQuote, invertRate } from '@/lib/money/conversion';
import { formatDecimalInput, parseDecimalInput } from '@/lib/money/parse-decimal-input';
import { useRegion } from '@/services/region-provider';

const MAX_RATE_LENGTH = 32;
// Larger text would leave no room for the digits between the two currency codes.
const MAX_FONT_SCALE = 1.3;

interface RateFieldProps {
  sourceCurrency: string;
  targetCurrency: string;
  /** Units of targetCurrency for one unit of sourceCurrency, or null. Read on mount only. */
  initialRate: string | null;
  /** Receives the rate in that same direction, or null while the text is not a positive number. */
  onChange: (rate: string | null) => void;
  errorMessage?: string;
}

/** Reads "1 USD = … EUR", and can be flipped to "1 EUR = … USD". */
export function RateField({
  sourceCurrency,
  targetCurrency,
  initialRate,
  onChange,
  errorMessage,
}: RateFieldProps): ReactNode {
  const region = useRegion();
  // Kept beside text, so that flipping the field never rounds the rate.
  const [rate, setRate] = useState(initialRate);
  const inverseQuote = initialRate && findInverseQuote(initialRate);
  const [text, setText] = useState(formatDecimalInput(inverseQuote ?? initialRate ?? '', region));
  const [isInverted, setIsInverted] = useState(inverseQuote !== null);
  const input = parseDecimalInput(text, region);
  const unitCurrency = isInverted ? targetCurrency : sourceCurrency;
  const quoteCurrency = isInverted ? sourceCurrency : targetCurrency;

  function handleChangeText(nextText: string): void {
    const nextInput = parseDecimalInput(nextText, region);
    const quote = nextInput.status === 'valid' && nextInput.value !== '0' ? nextInput.value : null;
    const nextRate = quote && isInverted ? invertRate(quote) : quote;
    setText(nextText);
    setRate(nextRate);
    onChange(nextRate);
  }

  function flipDirection(): void {
    const quote = rate && !isInverted ? invertRate(rate) : rate;
    setText(formatDecimalInput(quote ?? '', region));
    setIsInverted(!isInverted);
  }

  return (
    <View className="gap-2">
      <TextField
        label="Exchange rate"
        isLabelHidden
        accessibilityHint={`${quoteCurrency} for 1 ${unitCurrency}`}
        autoFocus
        inputMode="decimal"
        maxLength={MAX_RATE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={handleChangeText}
        errorMessage={input.status === 'ambiguous' ? undefined : errorMessage}
        leading={
          <Text variant="emphasis" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            1 {unitCurrency} =
          </Text>
        }
        trailing={
          <View className="-mr-4 flex-row items-center">
            <Text variant="emphasis" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {quoteCurrency}
            </Text>
            <IconButton
              icon={ArrowUpDown}
              label="Flip the rate"
              color="success-content"
              onPress={flipDirection}
            />
          </View>
        }
      />
      {input.status === 'ambiguous' && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text role="alert" variant="label" color="warning-content">
            Which do you mean?
          </Text>
          {[input.groupedValue, formatDecimalInput(input.fractionalValue, region)].map(
            (reading) => (
              <Chip
                key={reading}
                label={reading}
                tone="warning"
                onPress={() => handleChangeText(reading)}
              />
            ),
          )}
        </View>
      )}
    </View>
  );
}
