import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { RatioFields } from '@/components/ratio-fields';
import { setCap, setRatioText, setType, useDraft } from '@/features/data/draft';
import { rememberLabelUnits, useLabelUnits } from '@/features/data/settings';

export function DraftRatios(): ReactElement {
  const { capMl, ...inputs } = useDraft(
    useShallow(({ type, ratioAText, ratioBText, capMl }) => ({
      type,
      ratioAText,
      ratioBText,
      capMl,
    })),
  );
  return (
    <RatioFields
      inputs={inputs}
      capMl={capMl}
      labelUnits={useLabelUnits()}
      onChangeType={setType}
      onChangeText={setRatioText}
      onLabelDose={(_part, dose, units) => {
        if (dose.capMl !== null) setCap(dose.capMl);
        rememberLabelUnits(units);
      }}
    />
  );
}
