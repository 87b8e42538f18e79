import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Schemas, useIsOffline } from '../../../api';
import {
  Banner,
  EmptyState,
  IconTile,
  ListGroup,
  ListGroupItem,
  ListRow,
  SegmentedControl,
  TextButton,
} from '../../../components';
import { spacing } from '../../../theme';
import { RosterRow } from './roster-row';

/** Rows that the manager can fix come before those that need no action. */
function getSkippedRows(rows: Schemas['RosterRow'][]): Schemas['RosterRow'][] {
  return [
    ...rows.filter(({ status }) => status !== 'new' && status !== 'existing'),
    ...rows.filter(({ status }) => status === 'existing'),
  ];
}

interface RosterPreviewProps {
  fileName: string;
  preview: Schemas['RosterPreview'];
  onChangeFile: () => void;
}

export function RosterPreview({
  fileName,
  preview: { rows, sheetName },
  onChangeFile,
}: RosterPreviewProps): ReactElement {
  const { t } = useTranslation('residents');
  const isOffline = useIsOffline();
  const [group, setGroup] = useState<'new' | 'skipped'>('new');
  const newRows = rows.filter(({ status }) => status === 'new');
  const skippedRows = getSkippedRows(rows);
  const visibleRows = group === 'new' ? newRows : skippedRows;
  const withoutUnitCount = newRows.filter(({ unit }) => unit === '').length;
  const emptyStateKey = group === 'new' ? 'nobodyNew' : 'nothingSkipped';
  const fileSummary = [
    t('import.peopleFound', { count: rows.length }),
    sheetName && t('import.sheet', { sheetName }),
  ];

  return (
    <FlashList
      data={visibleRows}
      renderItem={({ item, index }) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === visibleRows.length - 1}
        >
          <RosterRow row={item} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ListGroup>
            <ListRow
              title={fileName}
              subtitle={fileSummary.filter(Boolean).join(' · ')}
              leading={<IconTile icon="document-text-outline" tone="accent" />}
              trailing={
                <TextButton
                  label={t('import.change')}
                  size="compact"
                  isDisabled={isOffline}
                  onPress={onChangeFile}
                />
              }
            />
          </ListGroup>
          <SegmentedControl
            label={t('import.rowsLabel')}
            options={[
              {
                value: 'new',
                label: t('import.toInvite', { count: newRows.length }),
              },
              {
                value: 'skipped',
                label: t('import.skipped', { count: skippedRows.length }),
              },
            ]}
            value={group}
            onChange={setGroup}
          />
          {group === 'new' && withoutUnitCount > 0 && (
            <Banner
              icon="home-outline"
              message={t('import.withoutUnit', { count: withoutUnitCount })}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done-outline"
          tone="neutral"
          title={t(`import.${emptyStateKey}Title`)}
          message={t(`import.${emptyStateKey}Message`)}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.screenEdge,
  },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
