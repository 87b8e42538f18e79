import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { StackScreen, type StackScreenProps } from './screen';
import { ScreenFooter } from './screen-footer';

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
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) =>
            setFooterHeight(event.nativeEvent.layout.height - insets.bottom)
          }
        >
          <ScreenFooter error={error}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screenEdge,
  },
});
