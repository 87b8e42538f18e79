import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api';
import { ScreenScrollView, SegmentedControl } from '../../../components';
import { spacing } from '../../../theme';
import { InviteActions } from './invite-actions';
import {
  ReactivateAction,
  RemoveAction,
  SuspendAction,
} from './member-actions';
import { MemberActivity, MemberPasses } from './member-history';
import { ResidentDetails } from './resident-details';
import { ResidentHeader } from './resident-header';

const SECTIONS = ['details', 'passes', 'activity'] as const;

interface ResidentSectionsProps {
  resident: Schemas['ResidentDetail'];
  onRefresh: () => Promise<unknown>;
}

export function ResidentSections({
  resident,
  onRefresh,
}: ResidentSectionsProps): ReactElement {
  const { t } = useTranslation('residents');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('details');
  const { status } = resident;

  const header = (
    <View style={styles.header}>
      <ResidentHeader resident={resident} />
      {status !== 'invited' && (
        <SegmentedControl
          label={t('detail.sectionLabel')}
          options={SECTIONS.map((value) => ({
            value,
            label: t(`detail.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      )}
    </View>
  );

  if (section === 'passes') {
    return <MemberPasses resident={resident} header={header} />;
  }
  if (section === 'activity') {
    return <MemberActivity resident={resident} header={header} />;
  }
  return (
    <ScreenScrollView onRefresh={onRefresh}>
      {header}
      <ResidentDetails resident={resident} />
      {status === 'invited' && <InviteActions invite={resident} />}
      {status === 'active' && <SuspendAction resident={resident} />}
      {status === 'suspended' && <ReactivateAction resident={resident} />}
      {(status === 'active' || status === 'suspended') && (
        <RemoveAction resident={resident} />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
