import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListGroup } from '../../utils/groupedList';
import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';
import { EmptyStateView } from '../common/EmptyStateView';
import { GroupedList } from '../common/GroupedList';
import { OptionRow } from '../common/OptionRow';
import { SearchBar } from '../common/SearchBar';
import { usePropertyPickerSource } from '../properties/usePropertyPickerSource';

interface ShortlistPropertyListProps {
  matchingProperties: Property[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** The active properties as checkboxes, with `matchingProperties` first. */
export function ShortlistPropertyList({
  matchingProperties,
  selectedIds,
  onChange,
}: ShortlistPropertyListProps): ReactElement {
  const { t } = useTranslation(['shortlists', 'common']);
  const { items: properties, getOption, searchItems } = usePropertyPickerSource();
  const [query, setQuery] = useState('');

  const activeProperties = properties.filter((property) => property.status === 'active');
  const groups: ListGroup<'matches' | 'others', Property>[] = [
    { name: 'matches', items: searchItems(matchingProperties, query) },
    { name: 'others', items: searchItems(difference(activeProperties, matchingProperties), query) },
  ];

  function renderProperty(property: Property): ReactElement {
    const { key, ...option } = getOption(property);
    return (
      <View className="px-6 pb-2">
        <OptionRow
          {...option}
          role="checkbox"
          isSelected={selectedIds.includes(key)}
          onPress={() => onChange(xor(selectedIds, [key]))}
        />
      </View>
    );
  }

  if (activeProperties.length === 0) {
    return (
      <EmptyStateView
        icon="home-outline"
        title={t('form.emptyTitle')}
        message={t('form.emptyMessage')}
        className="flex-1"
      />
    );
  }

  return (
    <View className="flex-1 gap-2 pt-4">
      <SearchBar placeholder={t('form.searchPlaceholder')} onSearch={setQuery} className="mx-6" />
      <GroupedList
        key={query}
        groups={groups}
        getGroupTitle={(name) => t(`form.groups.${name}`)}
        renderRecord={renderProperty}
        ListEmptyComponent={
          <AppText color="muted" className="p-6 text-center">
            {t('common:search.noResults')}
          </AppText>
        }
      />
    </View>
  );
}
