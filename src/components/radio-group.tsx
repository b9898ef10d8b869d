import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

export interface Option<Value> {
  value: Value;
  title: string;
  /** Replaces the title for a screen reader. */
  label?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  selected: Value | undefined;
  onSelect: (value: Value) => void;
  testID?: string;
}

const STEPS: Record<string, number> = {
  ' ': 0,
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** React Native for Web presses a radio only on Enter. People expect Space and the arrows. */
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const radios = Array.from(event.currentTarget.querySelectorAll<HTMLElement>('[role=radio]'));
  const focused = radios.findIndex((radio) => radio === event.target);
  const step = STEPS[event.key];
  if (step === undefined || focused === -1) return;

  event.preventDefault();
  const next = radios[(focused + step + radios.length) % radios.length];
  next?.focus();
  next?.click();
}

const keyboardProps: object = Platform.OS === 'web' ? { onKeyDown } : {};

export function RadioGroup({ label, ...props }: ViewProps & { label: string }): ReactElement {
  return <View role="radiogroup" aria-label={label} {...keyboardProps} {...props} />;
}

/** What makes a `Touchable` one of a group's choices. */
export function radioProps<Value>(
  { value, title, label = title }: Option<Value>,
  { selected, onSelect }: Pick<ChoiceProps<Value>, 'selected' | 'onSelect'>,
): { role: 'radio'; label: string; 'aria-checked': boolean; onPress: () => void } {
  return {
    role: 'radio',
    label,
    'aria-checked': value === selected,
    onPress: () => onSelect(value),
  };
}
