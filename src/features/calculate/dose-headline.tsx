import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { type Fit, FittedText, useCardWidth, useFit } from '@/components/fitted-text';
import { Spoken } from '@/components/spoken';
import { Text } from '@/components/text';
import type { PartLetter } from '@/core/dilution';
import type { Figure } from '@/core/figure';

import { space } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { useStacked } from '@/theme/use-stacked';

import { DASH, useResult } from './use-result';

const MARK_SIZE = 30;

/** The top of the result card: each dose in millilitres, the largest thing on the screen. */
export function DoseHeadline(): ReactElement {
  const { figures, parts } = useResult();
  const isSingle = parts.length === 1;
  const isStacked = useStacked();
  const isSideBySide = !isStacked && !isSingle;
  const hasVerb = !isStacked && isSingle;
  const cardWidth = useCardWidth();

  const longest = (figures?.doses ?? []).reduce(
    (text, { digits }) => (digits.length > text.length ? digits : text),
    DASH,
  );
  const partWidth = (isSideBySide ? (cardWidth - space.sm) / 2 : cardWidth) - MARK_SIZE - space.sm;
  // "ml" and "Add" are half size, so they take about the room of "m" and "mm".
  const fit = useFit(
    hasVerb ? `${longest}mmm` : `${longest}m`,
    isSingle ? cardWidth : partWidth,
    isSingle ? 48 : 40,
    1.6,
  );
  const small = { fontSize: fit.fontSize / 2 };

  return (
    <Card color="resultCard" style={styles.card}>
      <Spoken label={figures ? speak(figures.doses, parts) : 'No dose yet'} style={styles.line}>
        {hasVerb && <FittedText fit={small}>{'Add  '}</FittedText>}
        <View testID="dose" style={[styles.doses, isSideBySide && styles.row]}>
          {parts.map((part, index) => (
            <View
              key={part}
              style={[styles.dose, { height: fit.lineHeight }, isSideBySide && styles.half]}
            >
              {!isSingle && <PartMark part={part} />}
              <Dose dose={figures?.doses[index]} fit={fit} small={small} />
            </View>
          ))}
        </View>
      </Spoken>
    </Card>
  );
}

function speak(doses: Figure[], parts: PartLetter[]): string {
  const each = doses.map(({ spoken }, index) =>
    doses.length > 1 ? `${spoken} of ${parts[index]}` : spoken,
  );
  return `Add ${each.join(' and ')}`;
}

function Dose({ dose, fit, small }: { dose?: Figure; fit: Fit; small: Fit }): ReactElement {
  return (
    <FittedText fit={fit}>
      {dose?.digits ?? DASH}
      {dose && <FittedText fit={small}> ml</FittedText>}
    </FittedText>
  );
}

/** A and B differ by letter as well as by colour. */
function PartMark({ part }: { part: PartLetter }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.mark, { backgroundColor: part === 'A' ? colors.accent : colors.partB }]}>
      <Text variant="tab" color="onAccent" isBold>
        {part}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingBottom: 0 },
  line: { flexDirection: 'row', alignItems: 'baseline' },
  doses: { flex: 1 },
  row: { flexDirection: 'row', gap: space.sm },
  dose: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  half: { flex: 1 },
  mark: {
    alignSelf: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
