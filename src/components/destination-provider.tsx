import { usePathname, useRouter, useSegments } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useAccess, useSelectCommunity } from '../session';
import { showToast } from './toast';

/** A screen of the member layout, in any of the user's communities. */
export interface Destination {
  communityId: string;
  path: string;
}

interface DestinationActions {
  openDestination: (destination: Destination) => void;
  /** Abandons a navigation that a form with unsaved changes has blocked. */
  cancelDestination: () => void;
}

const DestinationContext = createContext<DestinationActions | null>(null);

export function useDestination(): DestinationActions {
  const actions = use(DestinationContext);
  if (!actions) {
    throw new Error('useDestination must be called inside DestinationProvider');
  }
  return actions;
}

/**
 * Opens the destination of a link or a notification. A community switch
 * unmounts every screen, so open screens are dismissed first, which lets an
 * `UnsavedChangesGuard` block the switch.
 */
export function DestinationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const pathname = usePathname();
  const isInMemberLayout = useSegments()[0] === '(member)';
  const { account, membership } = useAccess();
  const selectCommunity = useSelectCommunity();
  const [destination, setDestination] = useState<Destination>();
  const isPending = useRef(false);

  // Each step but the last changes the route or the community, which runs the next step.
  const runNextStep = useEffectEvent(({ communityId, path }: Destination) => {
    const isCommunitySelected = membership?.communityId === communityId;
    const isActiveMember = account?.memberships.some(
      (candidate) =>
        candidate.communityId === communityId && candidate.status === 'active',
    );

    if (!isActiveMember) {
      isPending.current = false;
      showToast({ tone: 'info', title: t('noCommunityAccess') });
    } else if (isCommunitySelected && isInMemberLayout) {
      isPending.current = false;
      if (path !== pathname) {
        router.push(path);
      }
    } else if (router.canDismiss()) {
      router.dismissAll();
    } else if (!isCommunitySelected) {
      selectCommunity(communityId);
    } else {
      // A link launched the app, so the member layout is not mounted yet.
      isPending.current = false;
      router.replace(path, { withAnchor: true });
    }
  });

  useEffect(() => {
    if (destination && isPending.current) {
      runNextStep(destination);
    }
  }, [destination, pathname, membership?.communityId]);

  const actions = useMemo<DestinationActions>(
    () => ({
      openDestination: (nextDestination) => {
        isPending.current = true;
        setDestination(nextDestination);
      },
      cancelDestination: () => {
        isPending.current = false;
      },
    }),
    [],
  );

  return <DestinationContext value={actions}>{children}</DestinationContext>;
}
