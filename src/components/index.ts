export { Avatar } from './avatar';
export { Banner } from './banner';
export { Button } from './button';
export { Card } from './card';
export { Chip, ChipRow } from './chip';
export { CodeInput } from './code-input';
export { ConfirmSheet } from './confirm-sheet';
export {
  type Destination,
  DestinationProvider,
  useDestination,
} from './destination-provider';
export { EmptyState } from './empty-state';
export { Fab } from './fab';
export { FieldError } from './field-error';
export { createEmailSchema, textSchema } from './field-schemas';
export { FormScreen } from './form-screen';
export { FullScreenCode } from './full-screen-code';
export { Icon, type IconName } from './icon';
export { IconButton } from './icon-button';
export { IconTile } from './icon-tile';
export { ListGroup, ListGroupItem } from './list-group';
export { ListRow } from './list-row';
export { Logo } from './logo';
export { Meter } from './meter';
export { OptionRow, OptionSheet } from './option-sheet';
export { PagedList } from './paged-list';
export { Pill } from './pill';
export { PressableScale } from './pressable-scale';
export { QrCode } from './qr-code';
export { QueryFallback } from './query-fallback';
export { ScreenScrollView, StackScreen, TabScreen } from './screen';
export { ScreenFooter } from './screen-footer';
export { SearchField } from './search-field';
export { Section } from './section';
export { SegmentedControl } from './segmented-control';
export { Sheet } from './sheet';
export { ListSkeleton, Skeleton, SkeletonBlock } from './skeleton';
export { Stepper } from './stepper';
export { SwitchRow } from './switch-row';
export { Text } from './text';
export { TextButton } from './text-button';
export { FormTextField, TextField } from './text-field';
export { showToast, ToastHost } from './toast';
export { UnsavedChangesGuard } from './unsaved-changes-guard';
export { useAnnouncement } from './use-announcement';
export { useConfirmation } from './use-confirmation';
export { useNavigateBack } from './use-navigate-back';
export { useSuccessEffect } from './use-success-effect';
