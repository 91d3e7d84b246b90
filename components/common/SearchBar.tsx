import clsx from 'clsx';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { BaseTextInput } from './BaseTextInput';
import { Icon } from './Icon';
import { RoundIconButton } from './RoundIconButton';

const DEBOUNCE_DELAY_MS = 200;

interface SearchBarProps {
  placeholder: string;
  /** Called once typing pauses. The bar keeps its own text, so typing never renders the list. */
  onSearch: (query: string) => void;
  variant?: 'bordered' | 'raised';
  className?: string;
}

export function SearchBar({
  placeholder,
  onSearch,
  variant = 'bordered',
  className,
}: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  const reportQuery = useEffectEvent(onSearch);
  const isRaised = variant === 'raised';

  useEffect(() => {
    reportQuery(query);
  }, [query]);

  return (
    <View
      style={isRaised ? SHADOWS.raised : undefined}
      className={clsx(
        'min-h-12 flex-row items-center rounded-2xl pl-4 pr-1',
        isRaised ? 'bg-card' : 'border border-border bg-surface',
        className
      )}>
      <Icon name="search-outline" color="muted" />
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ paddingHorizontal: 10 }}
      />
      {text !== '' && (
        <RoundIconButton
          icon="close-circle"
          label={t('search.clear')}
          color="muted"
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}
