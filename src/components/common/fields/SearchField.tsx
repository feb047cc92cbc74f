import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { BareInput } from './BareInput';

const MAX_SEARCH_LENGTH = 80;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoCapitalize' | 'autoFocus' | 'maxLength' | 'onSubmitEditing' | 'placeholder'
> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-control border bg-muted pl-3 ${isFocused ? 'border-primary' : 'border-muted'}`}
    >
      <Icon name="search-outline" color="secondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        {...inputProps}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="secondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** A `SearchField` with the margins that it has above a list. */
export function SearchBar(props: SearchFieldProps) {
  return (
    <View className="px-4 pb-1 pt-3">
      <SearchField {...props} />
    </View>
  );
}
