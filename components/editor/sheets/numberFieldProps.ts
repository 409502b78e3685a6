import type { TextInputProps } from '@/components/ui/TextInput';

/** For a number that is the only text field of its sheet. */
export const NUMBER_FIELD_PROPS = {
  placeholder: '0',
  keyboardType: 'decimal-pad',
  autoFocus: true,
} satisfies TextInputProps;
