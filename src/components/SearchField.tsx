import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement, ReactNode} from 'react';

import {useLayoutSize} from '@/hooks/useLayoutSize';

import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  query: string;
  onQueryChange(query: string): void;
  /** Shown while query is empty; a clear button replaces it. */
  action?: ReactNode;
}

export function SearchField({
  label,
  query,
  onQueryChange,
  action,
}: SearchFieldProps): ReactElement {
  const {isNarrow, hasLargeText} = useLayoutSize();
  const clearButton = (
    <IconButton
      icon={CircleX}
      color="foregroundSecondary"
      accessibilityLabel="Clear search"
      onPress={() => onQueryChange('')}
    />
  );

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={hasLargeText ? 'Search' : label}
      value={query}
      onChangeText={onQueryChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="foregroundSecondary" />}
      trailing={query === '' ? action : clearButton}
      className={isNarrow ? 'text-[15px]' : undefined}
    />
  );
}
