import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { Banner } from './banner';

interface ScreenFooterProps {
  /** A failure that belongs to no field, shown above the children. */
  error?: string;
  children: ReactNode;
}

/** The bar below a screen's scrolling content that holds its main button. */
export function ScreenFooter({
  error,
  children,
}: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {error ? (
        <Banner tone="danger" icon="alert-circle" message={error} />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screenEdge,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
