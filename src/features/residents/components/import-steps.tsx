import { useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type Schemas, useIsOffline } from '../../../api';
import {
  Button,
  ScreenFooter,
  ScreenScrollView,
  StackScreen,
} from '../../../components';
import { useRosterImport } from '../hooks/use-roster-import';
import { ImportProgress } from './import-progress';
import { ImportResult } from './import-result';
import { RosterPreview } from './roster-preview';

interface ImportStepsProps {
  fileName: string;
  preview: Schemas['RosterPreview'];
  onChangeFile: () => void;
}

/** The steps that follow reading a file: preview, progress and result. */
export function ImportSteps(props: ImportStepsProps): ReactElement {
  const { t } = useTranslation(['residents', 'common']);
  const router = useRouter();
  const isOffline = useIsOffline();
  const rosterImport = useRosterImport(props.preview.rows);
  const { status, error, totalCount, createdCount, sendInvites } = rosterImport;
  // Leaving would hide a failure of the remaining batches.
  usePreventRemove(status === 'pending', () => undefined);

  return (
    <StackScreen
      title={t('import.title')}
      offlineDetail={t('import.offlineDetail')}
      hasBackButton={status !== 'pending'}
    >
      {status === 'idle' && (
        <>
          <RosterPreview {...props} />
          <ScreenFooter>
            {totalCount > 0 ? (
              <Button
                label={t('import.submit', { count: totalCount })}
                isDisabled={isOffline}
                onPress={sendInvites}
              />
            ) : (
              <Button
                label={t('import.chooseAnotherFile')}
                variant="secondary"
                isDisabled={isOffline}
                onPress={props.onChangeFile}
              />
            )}
          </ScreenFooter>
        </>
      )}
      {(status === 'pending' || status === 'error') && (
        <ScreenScrollView>
          <ImportProgress rosterImport={rosterImport} />
        </ScreenScrollView>
      )}
      {status === 'error' && (
        <ScreenFooter error={getErrorMessage(error)}>
          <Button
            label={t('common:retry')}
            isDisabled={isOffline}
            onPress={sendInvites}
          />
        </ScreenFooter>
      )}
      {status === 'success' && (
        <>
          <ScreenScrollView>
            <ImportResult
              createdCount={createdCount}
              skippedCount={props.preview.rows.length - createdCount}
            />
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              label={t('import.viewInvites')}
              onPress={() => router.dismissTo('/residents?status=invited')}
            />
          </ScreenFooter>
        </>
      )}
    </StackScreen>
  );
}
