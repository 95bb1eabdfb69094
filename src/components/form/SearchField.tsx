import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '../IconButton';
import { Icon } from '../icons/Icon';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** Also the placeholder, such as "Search client or site". */
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactNode {
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon glyph={Search} size={20} />}
      trailing={
        query !== '' && (
          <IconButton glyph={X} accessibilityLabel="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}
