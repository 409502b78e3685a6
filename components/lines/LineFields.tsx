import union from 'lodash/union';
import { memo, type ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { Surface } from '@/components/ui/Surface';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRegion } from '@/context/RuntimeContext';
import type { LineFormValues } from '@/domain/lineForm';
import { LINE_KIND_LABELS, LINE_KINDS, LINE_UNITS, type LineContent } from '@/domain/lineItem';
import { getCurrencySymbol } from '@/domain/money';
import { formatMoneyInput } from '@/domain/numberInput';

import { LINE_KIND_ICONS } from './lineKindIcons';

const KIND_OPTIONS = LINE_KINDS.map((kind) => ({
  value: kind,
  label: LINE_KIND_LABELS[kind],
  icon: LINE_KIND_ICONS[kind],
}));

/** The description starts as tall as a single-line field and grows with its text. */
const DESCRIPTION_STYLE = { minHeight: 44 };

/** Above this font scale, Rate needs a row of its own. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

interface LineFieldsProps {
  form: UseFormReturn<LineFormValues, unknown, LineContent>;
  currency: string;
  isNew: boolean;
  isPriceMissing: boolean;
}

/** Memoized, so that a keystroke renders only its own field. */
export const LineFields = memo(function LineFields({
  form: { control, getValues, setValue },
  currency,
  isNew,
  isPriceMissing,
}: LineFieldsProps): ReactElement {
  const { locale } = useRegion();
  const { fontScale } = useWindowDimensions();

  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What you did or supplied"
        multiline
        autoFocus={isNew}
        autoCapitalize="sentences"
        style={DESCRIPTION_STYLE}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SelectField
            label="Kind"
            options={KIND_OPTIONS}
            value={field.value}
            onChange={(kind) => {
              field.onChange(kind);
              if (isNew && kind === 'labor' && getValues('unit') === 'ea') setValue('unit', 'hr');
            }}
          />
        )}
      />
      <View className="flex-row flex-wrap items-start gap-3">
        <FormTextField
          control={control}
          name="quantity"
          label="Qty"
          keyboardType="decimal-pad"
          selectTextOnFocus
          className="grow basis-[88px]"
        />
        <Controller
          control={control}
          name="unit"
          render={({ field }) => (
            <SelectField
              label="Unit"
              // An imported line can have a unit that is not in the list.
              options={union(LINE_UNITS, [field.value]).map((unit) => ({
                value: unit,
                label: unit,
              }))}
              value={field.value}
              onChange={field.onChange}
              className="grow basis-24"
            />
          )}
        />
        <FormTextField
          control={control}
          name="rate"
          label="Rate"
          prefix={getCurrencySymbol(currency, locale)}
          placeholder={formatMoneyInput(0, currency, locale)}
          keyboardType="decimal-pad"
          // The selection is asynchronous, so in an empty field it could catch the first digits.
          selectTextOnFocus={!isNew && !isPriceMissing}
          autoFocus={isPriceMissing}
          className={fontScale > MAX_SINGLE_ROW_FONT_SCALE ? 'w-full' : 'grow basis-[120px]'}
        />
      </View>
      <Controller
        control={control}
        name="taxable"
        render={({ field }) => (
          <Surface>
            <SwitchRow title="Taxable" value={field.value} onValueChange={field.onChange} />
          </Surface>
        )}
      />
    </>
  );
});
