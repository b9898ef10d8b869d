import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { FittedText, useCardWidth, useFit } from '@/components/fitted-text';
import { Spoken } from '@/components/spoken';
import { Text } from '@/components/text';
import type { Figure } from '@/core/figure';
import { useAnnouncement } from '@/lib/use-announcement';
import { radius, space } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { useStacked } from '@/theme/use-stacked';

import { DoseHint } from './dose-hint';
import { DASH, useResult } from './use-result';

interface Row {
  name: string;
  testID: string;
  figure: Figure | undefined;
}

function speak({ name, figure }: Row): string {
  return `${name}, ${figure?.spoken ?? 'no result'}`;
}

/** The rest of the result card: how to measure the dose, then each amount in the chosen unit. */
export function ResultDetails(): ReactElement {
  const { draft, outcome, figures, parts } = useResult();
  const isStacked = useStacked();
  const rows: Row[] = [
    ...parts.map((part, index) => ({
      name: `Part ${part}`,
      testID: `result-${part.toLowerCase()}`,
      figure: figures?.parts[index],
    })),
    { name: 'Water', testID: 'result-water', figure: figures?.water },
    { name: 'Total', testID: 'result-total', figure: figures?.total },
  ];

  // Like the headline, the announcement gives doses in millilitres.
  const spoken = rows.map((row, index) =>
    speak({ ...row, figure: figures?.doses[index] ?? row.figure }),
  );
  useAnnouncement(useIsFocused() && figures ? spoken.join('. ') : null);

  // A figure is taken to be at least as wide as the name above it.
  const texts = rows.map(({ figure }) => (figure?.text ?? '').padEnd(5, '0'));
  const width = useCardWidth() - (isStacked ? 0 : space.sm * (rows.length - 1));
  const fit = useFit(isStacked ? (texts[texts.length - 1] ?? '') : texts.join(''), width, 16, 3.2);

  return (
    <Card color="resultCard" style={styles.card}>
      <DoseHint outcome={outcome} capMl={draft.capMl} isTwoPart={parts.length > 1} />
      <View
        style={[styles.rows, !isStacked && styles.sideBySide, { borderColor: useColors().edge }]}
      >
        {rows.map((row) => (
          <Spoken key={row.name} label={speak(row)}>
            <Text variant="small" color="muted">
              {row.name}
            </Text>
            <FittedText testID={row.testID} fit={fit}>
              {row.figure?.text ?? DASH}
            </FittedText>
          </Spoken>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // It tucks under the pinned headline, so that the two read as one card.
  card: { gap: 2, marginTop: -2 * radius.card, paddingTop: 2 * radius.card, paddingBottom: 10 },
  rows: { gap: space.sm, paddingTop: 6, borderTopWidth: 1 },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-between' },
});
