import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Check } from './icons';
import { Sheet, type SheetControl } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ChoiceControl<Value> extends SheetControl {
  selected: Value;
  onSelect: (value: Value) => void;
}

interface ChoiceSheetProps<Value> extends ChoiceControl<Value> {
  title: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
}

export function ChoiceSheet<Value extends string>({
  values,
  selected,
  getLabel,
  onSelect,
  ...sheet
}: ChoiceSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    sheet.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheet}>
      <View role="radiogroup" gap={4}>
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selected}
            backgroundColor={value === selected ? '$accentSoft' : undefined}
            borderRadius="$control"
            minHeight={52}
            paddingHorizontal={14}
            onPress={() => selectValue(value)}
          >
            <Text variant="subtitle" flex={1} color={value === selected ? '$accent' : '$text'}>
              {getLabel(value)}
            </Text>
            {value === selected && <Icon icon={Check} color="accent" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
