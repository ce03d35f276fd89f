import { colord } from 'colord';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { CategoryTile } from '@/components/category-tile';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { COLOR_SCHEMES, findLowContrastScheme, getReadableColor } from '@/theme/readable-color';
import { ThemeProvider } from '@/theme/theme-provider';

import { GradientSlider } from './gradient-slider';

const MAX_HUE = 360;
const MAX_SATURATION = 100;
const HUE_STOP_INTERVAL = 20;
const HUE_TRACK_SATURATION = 65;
const HEX_DIGITS_PATTERN = /^[\da-f]{6}$/i;

/** The sliders set hue and saturation; lightness is whatever keeps the colour readable. */
function createSliderColor(hue: number, saturation: number): string {
  return getReadableColor({ h: hue, s: saturation, l: 50 });
}

function createHueTrackColors(): string[] {
  return Array.from({ length: MAX_HUE / HUE_STOP_INTERVAL + 1 }, (_, index) =>
    createSliderColor(index * HUE_STOP_INTERVAL, HUE_TRACK_SATURATION),
  );
}

interface ColorSelection {
  hue: number;
  saturation: number;
  /** Always readable in both colour schemes. */
  colorHex: string;
  /** The text field's content, without "#". It can be incomplete or an unreadable colour. */
  hexDigits: string;
}

function createSelectionFromHex(hexDigits: string): ColorSelection {
  const { h, s } = colord(`#${hexDigits}`).toHsl();
  return { hue: h, saturation: s, colorHex: getReadableColor(`#${hexDigits}`), hexDigits };
}

function getHexDigits(colorHex: string): string {
  return colorHex.slice(1).toUpperCase();
}

function formatContrastHint({ hexDigits, colorHex }: ColorSelection): string {
  const scheme = HEX_DIGITS_PATTERN.test(hexDigits) && findLowContrastScheme(`#${hexDigits}`);
  if (!scheme) return 'Easy to see in both themes.';
  const adjustment = scheme === 'light' ? 'Darkened' : 'Lightened';
  return `${adjustment} to ${colorHex.toUpperCase()} so it shows in the ${scheme} theme.`;
}

interface CustomColorSheetProps {
  initialColorHex: string;
  icon: string;
  onChange: (colorHex: string) => void;
  onClose: () => void;
}

export function CustomColorSheet(props: CustomColorSheetProps): ReactNode {
  return (
    <Sheet title="Custom colour" onClose={props.onClose}>
      <ColorPicker {...props} />
    </Sheet>
  );
}

function ColorPicker({
  initialColorHex,
  icon,
  onChange,
  onClose,
}: CustomColorSheetProps): ReactNode {
  const [hueTrackColors] = useState(createHueTrackColors);
  const [selection, setSelection] = useState(() =>
    createSelectionFromHex(getHexDigits(initialColorHex)),
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { hue, saturation, colorHex, hexDigits } = selection;
  const isHexValid = HEX_DIGITS_PATTERN.test(hexDigits);

  function handleSliderChange(nextHue: number, nextSaturation: number): void {
    const nextColorHex = createSliderColor(nextHue, nextSaturation);
    setSelection({
      hue: nextHue,
      saturation: nextSaturation,
      colorHex: nextColorHex,
      hexDigits: getHexDigits(nextColorHex),
    });
  }

  function handleChangeText(text: string): void {
    const digits = text.replace(/[#\s]/g, '');
    setSelection(
      HEX_DIGITS_PATTERN.test(digits)
        ? createSelectionFromHex(digits)
        : { ...selection, hexDigits: digits },
    );
  }

  function handleSubmit(): void {
    setWasSubmitted(true);
    if (!isHexValid) return;
    onClose();
    onChange(colorHex);
  }

  return (
    <>
      <SchemePreviews icon={icon} colorHex={colorHex} />
      <GradientSlider
        label="Hue"
        value={hue}
        maxValue={MAX_HUE}
        trackColors={hueTrackColors}
        thumbColor={colorHex}
        onChange={(nextHue) => handleSliderChange(nextHue, saturation)}
      />
      <GradientSlider
        label="Intensity"
        value={saturation}
        maxValue={MAX_SATURATION}
        trackColors={[createSliderColor(hue, 0), createSliderColor(hue, MAX_SATURATION)]}
        thumbColor={colorHex}
        onChange={(nextSaturation) => handleSliderChange(hue, nextSaturation)}
      />
      <TextField
        label="Colour code"
        autoCapitalize="characters"
        autoCorrect={false}
        leading={<Text color="content-muted">#</Text>}
        value={hexDigits}
        onChangeText={handleChangeText}
        errorMessage={
          wasSubmitted && !isHexValid ? 'Enter six characters, using 0–9 and A–F' : undefined
        }
      />
      <Text aria-live="polite" variant="secondary" color="content-muted">
        {formatContrastHint(selection)}
      </Text>
      <Button label="Use this colour" onPress={handleSubmit} />
    </>
  );
}

function SchemePreviews({ icon, colorHex }: { icon: string; colorHex: string }): ReactNode {
  return (
    <View
      aria-hidden
      className="h-[72px] flex-row overflow-hidden rounded-card border border-outline-muted bg-surface"
    >
      {COLOR_SCHEMES.map((scheme) => (
        <ThemeProvider key={scheme} colorScheme={scheme}>
          <View className="flex-1 flex-row items-center justify-center gap-3 bg-surface">
            <CategoryTile icon={icon} colorHex={colorHex} />
            <View className="h-10 w-10 rounded-full" style={{ backgroundColor: colorHex }} />
          </View>
        </ThemeProvider>
      ))}
    </View>
  );
}
