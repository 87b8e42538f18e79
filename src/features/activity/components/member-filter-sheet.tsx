import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import {
  Avatar,
  Button,
  EmptyState,
  IconTile,
  OptionRow,
  Pill,
  QueryFallback,
  SearchField,
  Sheet,
} from '../../../components';
import { formatUnit } from '../../community-switcher/format-membership';
import type { FilterSheetProps } from '../filter-selection';
import { useMemberSearch } from '../hooks/use-member-search';

const SEARCH_DEBOUNCE_MS = 250;

interface MemberOptionsProps extends Pick<
  FilterSheetProps<'member'>,
  'value' | 'onSelect'
> {
  search: string;
}

function MemberOptions({
  search,
  value,
  onSelect,
}: MemberOptionsProps): ReactElement {
  const { t } = useTranslation('activity');
  const query = useMemberSearch(search);

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  // A person who has not joined has no events.
  const members = query.data.filter(({ status }) => status !== 'invited');
  if (search !== '' && members.length === 0 && !query.hasNextPage) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('filters.member.noMatch')}
        message={t('filters.member.noMatchMessage')}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('filters.member.title')}>
      {search === '' && (
        <OptionRow
          label={t('filters.member.all')}
          leading={<IconTile icon="people-outline" />}
          isSelected={value === undefined}
          onPress={() => onSelect(undefined)}
        />
      )}
      {members.map(({ id, name, email, unit, status }) => (
        <OptionRow
          key={id}
          label={name ?? email}
          description={formatUnit(unit)}
          leading={<Avatar name={name ?? email} />}
          trailing={
            status === 'suspended' && (
              <Pill label={t('filters.member.suspended')} tone="danger" />
            )
          }
          isSelected={id === value?.id}
          onPress={() => onSelect({ id, name: name ?? email })}
        />
      ))}
      {query.hasNextPage && (
        <Button
          label={t('filters.member.more')}
          variant="plain"
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

export function MemberFilterSheet({
  isVisible,
  value,
  onSelect,
  onClose,
}: FilterSheetProps<'member'>): ReactElement {
  const { t } = useTranslation('activity');
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);

  function closeSheet(): void {
    setSearchText('');
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      isTall
      title={t('filters.member.title')}
      header={
        <SearchField
          placeholder={t('filters.member.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      onClose={closeSheet}
    >
      <MemberOptions
        search={search}
        value={value}
        onSelect={(member) => {
          onSelect(member);
          closeSheet();
        }}
      />
    </Sheet>
  );
}
