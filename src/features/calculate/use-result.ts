import { PART_LETTERS, type PartLetter } from '@/core/dilution';
import { type Draft, evaluate, type Outcome } from '@/core/draft';
import { type MixFigures, mixFigures } from '@/core/figure';
import { useDraft } from '@/features/data/draft';
import { locale } from '@/lib/locale';

export const DASH = '—';

interface Result {
  draft: Draft;
  outcome: Outcome;
  figures: MixFigures | null;
  parts: PartLetter[];
}

/** Derived from the draft on every render, so it can never be an earlier result. */
export function useResult(): Result {
  const draft = useDraft();
  const outcome = evaluate(draft, locale.mark);
  return {
    draft,
    outcome,
    figures: outcome.mix && mixFigures(outcome.mix, draft.unit, locale.mark),
    parts: PART_LETTERS.slice(0, draft.type === 'single' ? 1 : 2),
  };
}
