import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The field's short visible label and accessible name. */
  label?: string;
  placeholder?: string;
  autoFocus?: boolean;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label = 'Search', ...fieldProps }: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      label="Clear search"
      icon="close-circle"
      color="textSecondary"
      onPress={() => fieldProps.onChangeText('')}
    />
  );
  return (
    <TextField
      {...fieldProps}
      label={label}
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailingControl={fieldProps.value !== '' && clearButton}
    />
  );
}
