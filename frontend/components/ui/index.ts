export { ActionSheet, type SheetAction } from './ActionSheet';
export { Avatar } from './Avatar';
export { Badge, RiskBadge } from './Badge';
export { BaseTextInput } from './BaseTextInput';
export { Button, IconButton } from './Button';
export { Card } from './Card';
export { Chip, ChipRow, ChipTabs, SuggestionChips } from './Chip';
export { CodeBoxes, CodeField } from './CodeField';
export { DateTimeField, DateTimePicker } from './DateTimeField';
export { CompletedState, EmptyState, ForbiddenState, NoSearchResults } from './EmptyState';
export { FieldError, FieldFrame } from './FieldFrame';
export { FilterChip } from './FilterChip';
export { FormScreen, FormSheet } from './FormLayouts';
export { Icon, IconCircle, type IconName } from './Icon';
export { Legend } from './Legend';
export { Divider, ListRow, RowGroup } from './ListRow';
export { Logo } from './Logo';
export { Metric, MetricRow } from './Metric';
export { Notice } from './Notice';
export { PickerField } from './PickerField';
export { OfflineBadge, QueryBoundary } from './QueryBoundary';
export { PagedList, QueryList } from './QueryList';
export { RateRing } from './RateRing';
export { ScreenFooter, type ScreenLayoutProps, StackScreen, TabScreen } from './Screen';
export { ScreenList, ScreenScrollView } from './ScreenContent';
export { SearchField } from './SearchField';
export { SectionHeader } from './SectionHeader';
export { SegmentedField, SegmentedTabs } from './SegmentedTabs';
export { type Option, OptionSheet, SelectField } from './SelectField';
export { CheckRow, SwitchRow } from './SelectionRows';
export { Sheet } from './Sheet';
export { MenuButton, SheetButton } from './SheetButton';
export {
  SkeletonBlock,
  SkeletonCards,
  SkeletonFields,
  SkeletonMetrics,
  SkeletonRows,
} from './Skeleton';
export { Stepper } from './Stepper';
export { Text } from './Text';
export { PhoneField, TextField } from './TextField';
export { TextLink } from './TextLink';
export { TimelineItem } from './TimelineItem';
export { TINT_CLASSES, type Tone } from './tones';
export { Touchable } from './Touchable';
export { VersionNotice } from './VersionNotice';
