import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { choiceKeys } from './choice-keys';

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

export function RadioGroup({ label, ...props }: ViewProps & { label: string }): ReactElement {
  return <View role="radiogroup" aria-label={label} {...choiceKeys} {...props} />;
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
