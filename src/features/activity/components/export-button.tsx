import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../api';
import {
  Banner,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
  Text,
} from '../../../components';
import { useMembership } from '../../../session';
import { formatDateRange } from '../date-filter';
import {
  FILTER_NAMES,
  type FilterSelection,
  getFilterLabels,
} from '../filter-selection';
import type { EventFilters } from '../gate-event';
import { useEventExport } from '../hooks/use-event-export';

interface ExportProps {
  selection: FilterSelection;
  filters: EventFilters;
}

function ExportForm({
  selection,
  filters,
  onClose,
}: ExportProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const { timezone } = useMembership().community;
  const { isExporting, errorMessage, startExport } = useEventExport(
    filters,
    onClose,
  );
  const labels = getFilterLabels(selection);
  if (typeof selection.date === 'object') {
    labels.date = formatDateRange(selection.date, timezone);
  }

  return (
    <>
      <Text color="textSecondary">{t('export.message')}</Text>
      <ListGroup>
        {FILTER_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`filters.${name}.title`)}
            value={labels[name]}
          />
        ))}
      </ListGroup>
      {errorMessage ? (
        <Banner tone="danger" icon="alert-circle" message={errorMessage} />
      ) : null}
      <Button
        label={isExporting ? t('export.busy') : t('export.confirm')}
        icon="download-outline"
        isBusy={isExporting}
        onPress={startExport}
      />
      <Button
        label={t('common:cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
}

export function ExportButton({
  hasEvents,
  ...exportProps
}: ExportProps & { hasEvents: boolean }): ReactElement {
  const { t } = useTranslation('activity');
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('export.title')}
        isDisabled={isOffline || !hasEvents}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('export.title')}
        onClose={closeSheet}
      >
        <ExportForm {...exportProps} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
