import { memo, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '../../hooks/useLanguage';
import { LONGEST_QUERY } from '../../types/api/search';
import { IconButton } from './Button';
import { TextField } from './TextField';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  maxLength?: number;
  /** Where one word after another is looked up: typing then replaces the last. */
  selectTextOnFocus?: boolean;
  onSubmit?: () => void;
}

export const SearchField = memo(function SearchField({
  label,
  placeholder,
  value,
  onChange,
  maxLength = LONGEST_QUERY,
  selectTextOnFocus,
  onSubmit,
}: Props): ReactElement {
  const t = useStrings('common');
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };
  return (
    <TextField
      ref={input}
      role="searchbox"
      label={label}
      hideLabel
      icon="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={maxLength}
      selectTextOnFocus={selectTextOnFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint={onSubmit ? 'search' : 'done'}
      onSubmitEditing={onSubmit}
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" color="muted" label={t('clear')} onPress={clear} />
        )
      }
    />
  );
});
