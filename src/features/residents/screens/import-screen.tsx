import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../api';
import {
  Button,
  EmptyState,
  ListSkeleton,
  ScreenFooter,
  ScreenScrollView,
  showToast,
  StackScreen,
  useAnnouncement,
} from '../../../components';
import { useServices } from '../../../services';
import { ImportIntro } from '../components/import-intro';
import { ImportSteps } from '../components/import-steps';
import { useRosterPreview } from '../hooks/use-roster-preview';
import {
  getPreviewErrorMessage,
  isUploadError,
  ROSTER_MIME_TYPES,
} from '../roster-file';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation(['residents', 'common']);
  const { filePicker } = useServices();
  const isOffline = useIsOffline();
  const preview = useRosterPreview();
  const errorMessage = preview.isError
    ? getPreviewErrorMessage(preview.error)
    : undefined;
  useAnnouncement(errorMessage);

  function chooseFile(): void {
    filePicker.pickFile(ROSTER_MIME_TYPES).then(
      (file) => file && preview.mutate(file),
      () => showToast({ tone: 'danger', title: t('import.pickFailed') }),
    );
  }

  if (preview.isSuccess) {
    return (
      <ImportSteps
        key={preview.submittedAt}
        fileName={preview.variables.name}
        preview={preview.data}
        onChangeFile={chooseFile}
      />
    );
  }

  const isRetryable = preview.isError && isUploadError(preview.error);
  const buttonLabels = {
    idle: t('import.chooseFile'),
    pending: t('import.reading'),
    error: t('import.chooseAnotherFile'),
  };

  return (
    <StackScreen
      title={t('import.title')}
      offlineDetail={t('import.offlineDetail')}
    >
      <ScreenScrollView>
        {preview.isIdle && <ImportIntro />}
        {preview.isPending && <ListSkeleton rowCount={7} />}
        {preview.isError && (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t(
              isRetryable ? 'import.uploadFailedTitle' : 'import.failedTitle',
            )}
            message={errorMessage}
            action={
              isRetryable
                ? { label: t('import.chooseAnotherFile'), onPress: chooseFile }
                : undefined
            }
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {isRetryable ? (
          <Button
            label={t('common:retry')}
            isDisabled={isOffline}
            onPress={() => preview.mutate(preview.variables)}
          />
        ) : (
          <Button
            label={buttonLabels[preview.status]}
            icon="folder-open-outline"
            isBusy={preview.isPending}
            isDisabled={isOffline}
            onPress={chooseFile}
          />
        )}
      </ScreenFooter>
    </StackScreen>
  );
}
