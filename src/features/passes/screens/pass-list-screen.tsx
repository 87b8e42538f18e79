import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useIsOffline } from '../../../api';
import {
  EmptyState,
  Fab,
  ScreenScrollView,
  SearchField,
  SegmentedControl,
  TabScreen,
} from '../../../components';
import { useMembership } from '../../../session';
import { useIsLargeText, useIsNarrowWindow } from '../../../theme';
import {
  PASS_SEGMENTS,
  PassList,
  type PassSegment,
} from '../components/pass-list';
import { ScopePicker } from '../components/scope-picker';
import {
  type PassScope,
  usePassList,
  useRefetchPassListsOnFocus,
} from '../hooks/use-pass-list';

const SEARCH_DEBOUNCE_MS = 250;

export function PassListScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const router = useRouter();
  const isOffline = useIsOffline();
  const isManager = useMembership().role === 'manager';
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const [segment, setSegment] = useState<PassSegment>('active');
  const [selectedScope, setSelectedScope] = useState<PassScope>('own');
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);

  const scope = isManager ? selectedScope : 'own';
  // The full title would wrap beside a manager's scope picker.
  const hasShortTitle = isManager && (isLargeText || isNarrowWindow);
  const allPassesQuery = usePassList({ scope });
  const hasNoPasses = allPassesQuery.data?.length === 0;
  useRefetchPassListsOnFocus();

  return (
    <TabScreen
      title={t(hasShortTitle ? 'list.shortTitle' : 'list.title')}
      actions={
        isManager && <ScopePicker scope={scope} onChange={setSelectedScope} />
      }
      controls={
        !hasNoPasses && (
          <>
            <SearchField
              placeholder={t('list.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <SegmentedControl
              label={t('list.segmentsLabel')}
              options={PASS_SEGMENTS.map((value) => ({
                value,
                label: t(`states.${value}`),
              }))}
              value={segment}
              onChange={setSegment}
            />
          </>
        )
      }
    >
      {hasNoPasses ? (
        <ScreenScrollView onRefresh={allPassesQuery.refetch}>
          <EmptyState
            icon="ticket-outline"
            title={t('list.empty.all.title')}
            message={t('list.empty.all.message')}
          />
        </ScreenScrollView>
      ) : (
        <PassList
          key={`${scope} ${segment}`}
          segment={segment}
          scope={scope}
          search={search}
          onClearSearch={() => setSearchText('')}
        />
      )}
      <Fab
        icon="add"
        label={t('list.newPass')}
        isDisabled={isOffline}
        onPress={() => router.push('/passes/new')}
      />
    </TabScreen>
  );
}
