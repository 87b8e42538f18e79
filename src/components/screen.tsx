import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  maxFontScales,
  minHeights,
  spacing,
} from '../theme';
import { FAB_CLEARANCE } from './fab';
import { IconButton } from './icon-button';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';
import { useNavigateBack } from './use-navigate-back';
import { useRefreshControl } from './use-refresh-control';

interface TabScreenProps {
  /** The large title. Omit it when the content has its own heading. */
  title?: string;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  /** Stays below the title while the content scrolls: search, segments, chips. */
  controls?: ReactNode;
  /** The text after "Offline" in the banner. */
  offlineDetail?: string;
  /** A `ScreenScrollView` or `PagedList`, and optionally a `Fab`. */
  children: ReactNode;
}

export function TabScreen({
  title,
  actions,
  controls,
  offlineDetail,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.xs }]}>
      <OfflineBanner detail={offlineDetail} />
      {title ? (
        <View style={styles.largeHeader}>
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={maxFontScales.screenTitle}
            style={styles.largeTitle}
          >
            {title}
          </Text>
          {actions}
        </View>
      ) : null}
      {controls ? <View style={styles.controls}>{controls}</View> : null}
      {children}
    </View>
  );
}

export interface StackScreenProps {
  title?: string;
  /** A `TextButton` or `IconButton` at the end of the header. */
  action?: ReactNode;
  hasBackButton?: boolean;
  /** The text after "Offline" in the banner. */
  offlineDetail?: string;
  /** A `ScreenScrollView` or `PagedList`. */
  children: ReactNode;
}

export function StackScreen({
  title,
  action,
  hasBackButton = true,
  offlineDetail,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigateBack = useNavigateBack();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.headerStart}>
          {hasBackButton && (
            <IconButton
              icon="chevron-back"
              label={t('back')}
              variant="plain"
              onPress={navigateBack}
            />
          )}
        </View>
        {title ? (
          <Text
            role="heading"
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.screenTitle}
            style={styles.headerTitle}
          >
            {title}
          </Text>
        ) : null}
        <View style={styles.headerEnd}>{action}</View>
      </View>
      <OfflineBanner detail={offlineDetail} />
      {children}
    </View>
  );
}

interface ScreenScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  hasFab?: boolean;
  children: ReactNode;
}

/** Scrolling content with the screen padding and the standard gap between children. */
export function ScreenScrollView({
  onRefresh,
  hasFab = false,
  children,
}: ScreenScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: hasFab ? FAB_CLEARANCE : insets.bottom + spacing.xl },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  largeHeader: {
    minHeight: minHeights.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screenEdge,
  },
  largeTitle: { flex: 1 },
  controls: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screenEdge,
  },
  header: {
    minHeight: minHeights.button,
    flexDirection: 'row',
    alignItems: 'center',
  },
  headerStart: {
    flex: 1,
    minWidth: 72,
    flexDirection: 'row',
    // Both ends have the same total padding, which centers the title.
    paddingHorizontal: spacing.sm,
  },
  headerTitle: { flexShrink: 1, fontSize: 17 },
  headerEnd: {
    flex: 1,
    minWidth: 72,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: spacing.lg,
  },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screenEdge,
  },
}));
