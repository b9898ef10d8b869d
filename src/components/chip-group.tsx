import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { space } from '@/theme/tokens';

import { Chip } from './chip';
import { type ChoiceProps, RadioGroup, radioProps } from './radio-group';

interface Props<Value> extends ChoiceProps<Value> {
  /** Shares the row's width out among the chips. */
  fill?: boolean;
  /** Follows the last chip, in the same row. */
  children?: ReactNode;
  chipStyle?: StyleProp<ViewStyle>;
}

/** One choice among several, or none. The chips wrap when they must. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  testID,
  fill = false,
  children,
  chipStyle,
  ...choice
}: Props<Value>): ReactElement {
  return (
    <RadioGroup label={label} testID={testID} style={[chipRow.row, fill && chipRow.tight]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          {...radioProps(option, choice)}
          title={option.title}
          isSelected={option.value === choice.selected}
          style={[fill && chipRow.filling, chipStyle]}
        />
      ))}
      {children}
    </RadioGroup>
  );
}

export const chipRow = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tight: { columnGap: 6 },
  filling: { flexGrow: 1, paddingHorizontal: space.xs },
});
