import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { Banner } from './banner';
import { StackScreen, type StackScreenProps } from './screen';

interface FormScreenProps extends StackScreenProps {
  /** The submit button. It stays visible above the keyboard. */
  footer?: ReactNode;
  /** A failure that belongs to no field, shown above the footer. */
  error?: string;
}

/** A `StackScreen` whose children scroll to keep the focused field clear of the keyboard. */
export function FormScreen({
  footer,
  error,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer ?? error);

  return (
    <StackScreen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (hasFooter ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height - insets.bottom)
            }
            style={[
              styles.footer,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {error ? (
              <Banner tone="danger" icon="alert-circle" message={error} />
            ) : null}
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </StackScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screenEdge,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screenEdge,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
