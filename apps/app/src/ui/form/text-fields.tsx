import { parseDecimal } from '@all-one/domain/common';
import { convertToDecimal, parseAmount, type Amount } from '@all-one/domain/money';
import { dequal } from 'dequal/lite';
import { createContext, use, useState, type ReactNode } from 'react';
import { IconButton } from '../buttons';
import { useFormatter } from '../formatter-context';
import { TextInput, type TextInputProps } from './text-input';
import { useField, type FieldProps, type UnparsedInput } from './use-validated-form';

/** What the keyboard's return key does in the fields below it. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export type TextFieldProps<Values> = FieldProps<Values> & Omit<TextInputProps, 'value' | 'error'>;

interface Codec<Value> {
  readonly parseText: (text: string) => Value | UnparsedInput | null;
  readonly formatValue: (value: Value) => string;
}

/** A field that keeps the text as typed and gives the form its parsed value. */
export function ParsedField<Values, Value>({
  form,
  name,
  parseText,
  formatValue,
  onChangeText,
  ...props
}: TextFieldProps<Values> & Codec<Value>): ReactNode {
  const { value, error, onChange, inputRef } = useField<Value | UnparsedInput>(form, name);
  const onSubmit = use(SubmitContext);
  const [typed, setTyped] = useState<{ text: string; value: unknown }>({ text: '', value: null });

  function handleChangeText(text: string): void {
    const parsedValue = parseText(text);
    setTyped({ text, value: parsedValue });
    onChange(parsedValue);
    onChangeText?.(text);
  }

  function getText(): string {
    if (dequal(typed.value, value)) return typed.text;
    return value === null ? '' : formatValue(value as Value);
  }

  return (
    <TextInput
      ref={inputRef}
      value={getText()}
      error={error}
      onChangeText={handleChangeText}
      onSubmitEditing={props.multiline ? undefined : onSubmit}
      {...props}
    />
  );
}

/** Its value is trimmed. */
export function TextField<Values>(props: TextFieldProps<Values>): ReactNode {
  return <ParsedField parseText={(text) => text.trim()} formatValue={String} {...props} />;
}

export function PasswordField<Values>(props: TextFieldProps<Values>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide' : 'Show'}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <ParsedField
      parseText={String}
      formatValue={String}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      endControl={toggle}
      {...props}
    />
  );
}

/** Takes "12,50" and "12.50". Its value is null while it is empty. */
export function NumberField<Values>({
  isInteger,
  ...props
}: TextFieldProps<Values> & { isInteger?: boolean }): ReactNode {
  const { separators } = useFormatter();

  function parseText(text: string): number | UnparsedInput | null {
    if (text.trim() === '') return null;
    const decimal = parseDecimal(text, separators);
    return decimal === null ? { parseError: 'Enter a number that is zero or more' } : Number(decimal);
  }

  return (
    <ParsedField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      parseText={parseText}
      formatValue={(value) => String(value).replace('.', separators.decimal)}
      {...props}
    />
  );
}

/** Its value is an `Amount` in `currency`, or null while it is empty. */
export function AmountField<Values>({
  currency,
  ...props
}: TextFieldProps<Values> & { currency: string }): ReactNode {
  const { separators } = useFormatter();

  function parseText(text: string): Amount | UnparsedInput | null {
    if (text.trim() === '') return null;
    const result = parseAmount(text, currency, separators);
    return 'error' in result ? { parseError: result.error } : result.value;
  }

  return (
    <ParsedField<Values, Amount>
      inputMode="decimal"
      suffix={currency}
      parseText={parseText}
      formatValue={(amount) => convertToDecimal(amount).replace('.', separators.decimal)}
      {...props}
    />
  );
}
