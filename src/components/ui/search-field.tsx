import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { inputStyle } from './text-field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.meta}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className={inputStyle({ hasTrailing: value !== '', class: 'pl-11' })}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon as={Search} />
      </View>
      {value ? (
        <IconButton
          icon={X}
          color="meta"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          className="absolute right-0"
        />
      ) : null}
    </View>
  );
}
