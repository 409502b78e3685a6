import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

import { Button } from './Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

// TalkBack skips a view whose opacity is exactly 0.
const OVERLAY_PICKER_STYLE = [StyleSheet.absoluteFill, { opacity: 0.01 }];

interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * The iOS picker is an inline wheel, so the field opens it in a sheet. The Android picker opens
 * its own dialog, so it lies transparent over the field and receives the press.
 */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const colors = useThemeColors();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);
  const selectedLabel = selectedOption?.label ?? value;

  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      style={isWheel ? undefined : OVERLAY_PICKER_STYLE}
      itemStyle={{ color: colors.text }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  const selection = (
    <View aria-hidden className="min-h-11 flex-1 flex-row items-center gap-2 px-3 py-2">
      {selectedOption?.icon && <Icon name={selectedOption.icon} />}
      <Text variant="field" numberOfLines={1} className="flex-1">
        {selectedLabel}
      </Text>
      <Icon name="chevron-down" size={16} />
    </View>
  );

  if (!isWheel) {
    return (
      <FieldFrame {...fieldProps}>
        {selection}
        {picker}
      </FieldFrame>
    );
  }

  return (
    <FieldFrame {...fieldProps} isFocused={isWheelVisible}>
      <Pressable
        role="button"
        aria-label={fieldProps.label}
        aria-valuetext={selectedLabel}
        onPress={() => setIsWheelVisible(true)}
        className="flex-1 flex-row active:opacity-60"
      >
        {selection}
      </Pressable>
      <Sheet
        visible={isWheelVisible}
        title={fieldProps.label}
        onClose={() => setIsWheelVisible(false)}
        footer={<Button label="Done" onPress={() => setIsWheelVisible(false)} />}
      >
        {picker}
      </Sheet>
    </FieldFrame>
  );
}
