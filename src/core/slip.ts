import { readAmount, typedUnit, type Unit } from './amount';
import type { DecimalMark } from './number-text';
import { readRatio } from './ratio';

/** Nobody mixes less than 50 ml, but cans and tanks of under 50 L are common. */
const FEW_ML_BELOW = 5000;
/** Feeds are rarely stronger than 1:50, but doses of up to 50 are on most labels. */
const STRONG_UP_TO_TENTHS = 500;

/** The batch that was probably meant, where litres seem to have been typed as millilitres. */
export function litresMeant(amountText: string, unit: Unit, mark: DecimalMark): number | null {
  if (unit !== 'ml' || typedUnit(amountText)) return null;
  const reading = readAmount(amountText, unit, mark);
  const isFewMl = 'value' in reading && reading.value > 0 && reading.value < FEW_ML_BELOW;
  return isFewMl ? reading.value * 1000 : null;
}

/** The number, in tenths, where a label's dose seems to have been typed as the ratio. */
export function doseTypedAsRatio(ratioText: string, mark: DecimalMark): number | null {
  const reading = readRatio(ratioText, mark);
  const isStrong = 'value' in reading && reading.value > 0 && reading.value <= STRONG_UP_TO_TENTHS;
  return isStrong ? reading.value : null;
}
