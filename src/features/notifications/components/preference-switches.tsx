import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '../../../api';
import { ListGroup, Section, showToast, SwitchRow } from '../../../components';
import { useAccount } from '../../../session';
import {
  type Preferences,
  usePreferenceEditor,
} from '../hooks/use-notification-preferences';
import type { PushAvailability } from '../hooks/use-push-availability';

const RESIDENT_PREFERENCES = ['guestEntries', 'ownOpens'] as const;
const MANAGER_PREFERENCES = [...RESIDENT_PREFERENCES, 'allEvents'] as const;

interface PreferenceSwitchesProps {
  savedPreferences: Preferences;
  availability: PushAvailability | undefined;
}

export function PreferenceSwitches({
  savedPreferences,
  availability,
}: PreferenceSwitchesProps): ReactElement {
  const { t } = useTranslation('notifications');
  const isOffline = useIsOffline();
  const { memberships } = useAccount();
  // A toast also reaches a user who has left the screen by then.
  const { preferences, changePreferences } = usePreferenceEditor(
    savedPreferences,
    (error) =>
      showToast({
        tone: 'danger',
        title: t('preferences.saveFailed'),
        message: getErrorMessage(error),
      }),
  );

  // Preferences belong to the user, so any community's manager role counts.
  const isManager = memberships.some(
    ({ role, status }) => role === 'manager' && status === 'active',
  );
  const isBlocked =
    availability === 'denied' || availability === 'not_configured';

  return (
    <Section
      title={t('preferences.title')}
      footer={
        isManager && !isBlocked ? t('preferences.managerFooter') : undefined
      }
    >
      <ListGroup>
        {(isManager ? MANAGER_PREFERENCES : RESIDENT_PREFERENCES).map(
          (name) => (
            <SwitchRow
              key={name}
              title={t(`preferences.${name}.title`)}
              subtitle={
                availability === 'denied'
                  ? t('denied.switchSubtitle')
                  : t(`preferences.${name}.subtitle`)
              }
              value={preferences[name] && !isBlocked}
              isDisabled={isBlocked || isOffline}
              onValueChange={(value) => changePreferences({ [name]: value })}
            />
          ),
        )}
      </ListGroup>
    </Section>
  );
}
