import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  autoCapitalize?: 'none' | 'words';
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocusChange,
  autoCapitalize = 'none',
}: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      className={`flex-row items-center rounded-field border bg-surface pl-3.5 ${isFocused ? 'border-primary' : 'border-border'}`}
    >
      <Icon name="search-outline" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        autoCapitalize={autoCapitalize}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 flex-1 px-2 py-2"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="subtle"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
