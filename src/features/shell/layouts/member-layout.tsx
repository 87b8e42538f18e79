import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { useAccess } from '../../../session';
import { EventStreamConnection } from '../../activity/components/event-stream-connection';
import { PushConnection } from '../../notifications/components/push-connection';

export function MemberLayout(): ReactElement | null {
  const { membership } = useAccess();
  if (membership?.status !== 'active') {
    return null;
  }

  return (
    <>
      {/* The key discards every screen's state when the community changes. */}
      <Fragment key={membership.id}>
        <EventStreamConnection />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Protected guard={membership.role === 'manager'}>
            <Stack.Screen name="residents/[membershipId]" />
            <Stack.Screen name="residents/invite" />
            <Stack.Screen name="residents/import" />
            <Stack.Screen name="settings/community" />
            <Stack.Screen name="gates/new" />
            <Stack.Screen name="gates/[gateId]/index" />
            <Stack.Screen name="gates/[gateId]/pair" />
          </Stack.Protected>
        </Stack>
      </Fragment>
      <PushConnection />
    </>
  );
}
