import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipGroup, chipRow } from '@/components/chip-group';
import type { Option } from '@/components/radio-group';
import { readAmount } from '@/core/amount';
import { moreSizes, showBatch, sizeRow } from '@/core/batch-size';
import { settingsDocument } from '@/features/data/documents';
import { setBatch, useDraft } from '@/features/data/draft';
import { useSettings } from '@/features/data/settings';
import { locale } from '@/lib/locale';
import { space } from '@/theme/tokens';

/** The saved sizes as they were when the screen came to the front, so no chip moves under a finger. */
function useSteadySizes(): number[] {
  const saved = useSettings((settings) => settings.savedSizes);
  const isLoaded = settingsDocument.useStore(({ status }) => status !== 'loading');
  const isOnScreen = useIsFocused() && isLoaded;
  const [held, hold] = useState<number[] | null>(null);
  if (isOnScreen !== (held !== null)) hold(isOnScreen ? saved : null);
  return held ?? saved;
}

function optionsOf(sizes: number[]): Option<number>[] {
  return sizes.map((value) => ({ value, title: showBatch(value, locale.mark) }));
}

export function BatchSizes(): ReactElement {
  const row = sizeRow(useSteadySizes(), locale.isInUs);
  const more = moreSizes(row);
  const [isOpen, setOpen] = useState(false);
  const selected = useDraft(({ amountText, unit }) => {
    const reading = readAmount(amountText, unit, locale.mark);
    return [row, ...more].flat().find((size) => reading.status === 'ok' && size === reading.value);
  });
  const choice = {
    selected,
    onSelect(batch: number): void {
      setBatch(batch);
      setOpen(false);
    },
  };

  return (
    <View style={styles.sizes}>
      <ChipGroup fill label="Batch size" testID="batch-sizes" options={optionsOf(row)} {...choice}>
        <Chip
          title={isOpen ? 'Less' : 'More'}
          label={isOpen ? 'Less: hide other sizes' : 'More sizes'}
          aria-expanded={isOpen}
          style={chipRow.filling}
          onPress={() => setOpen(!isOpen)}
        />
      </ChipGroup>
      {isOpen &&
        more.map((sizes) => (
          <ChipGroup
            key={sizes[0]}
            fill
            label="Other batch sizes"
            options={optionsOf(sizes)}
            {...choice}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ sizes: { gap: space.sm } });
