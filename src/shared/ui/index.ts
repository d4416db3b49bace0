export { expireToastAction, showToast } from "@/shared/toast/toastStore";

export { AppIcon, type IconName } from "./base/AppIcon";
export { AppText } from "./base/AppText";
export { Spinner } from "./base/Spinner";
export { SplitRow } from "./base/SplitRow";
export { Touchable } from "./base/Touchable";
export { useIsCompactLayout } from "./base/useIsCompactLayout";

export { AppButton } from "./buttons/AppButton";
export { ButtonRow } from "./buttons/ButtonRow";
export { DoubleTapGuard } from "./buttons/DoubleTapGuard";
export { FloatingActionButton } from "./buttons/FloatingActionButton";
export { IconButton } from "./buttons/IconButton";
export { TextButton } from "./buttons/TextButton";

export { AmountText } from "./content/AmountText";
export { CardList } from "./content/CardList";
export { CardListItem } from "./content/CardListItem";
export { ContentCard } from "./content/ContentCard";
export { CountBadge } from "./content/CountBadge";
export { HighlightCard } from "./content/HighlightCard";
export { InitialsAvatar } from "./content/InitialsAvatar";
export { ListRow } from "./content/ListRow";
export { Logo } from "./content/Logo";
export { ProgressBar } from "./content/ProgressBar";
export { QuotedText } from "./content/QuotedText";
export { SectionHeader } from "./content/SectionHeader";
export { Tag } from "./content/Tag";
export { TagRow } from "./content/TagRow";
export { TonalIcon } from "./content/TonalIcon";

export { AppSwitch } from "./forms/AppSwitch";
export { AppTextInput } from "./forms/AppTextInput";
export { CalendarSheet } from "./forms/CalendarSheet";
export { CheckableRow } from "./forms/CheckableRow";
export { ChoiceChips } from "./forms/ChoiceChips";
export { DateField } from "./forms/DateField";
export { FieldLayout } from "./forms/FieldLayout";
export { FieldRow } from "./forms/FieldRow";
export { FilterChips } from "./forms/FilterChips";
export { Form } from "./forms/Form";
export { FormikField } from "./forms/FormikField";
export { FormSheet } from "./forms/FormSheet";
export { SearchField } from "./forms/SearchField";
export { SegmentedControl } from "./forms/SegmentedControl";
export { SwitchRow } from "./forms/SwitchRow";
export {
  type SubmitForm,
  type SubmitFormOptions,
  useSheetForm,
  useSubmitForm,
} from "./forms/useSubmitForm";

export { FooterBar } from "./layout/FooterBar";
export { HeaderCard } from "./layout/HeaderCard";
export { PageSection } from "./layout/PageSection";
export { PullToRefresh } from "./layout/PullToRefresh";
export { Screen } from "./layout/Screen";
export { useListContentStyle } from "./layout/useListContentStyle";
export { VirtualList } from "./layout/VirtualList";

export { ActionSheet, type SheetAction } from "./overlays/ActionSheet";
export { BottomSheet } from "./overlays/BottomSheet";
export { ConfirmDialog } from "./overlays/ConfirmDialog";
export { ModalLayer } from "./overlays/ModalLayer";
export { useIsModalOpen } from "./overlays/modalStore";
export { Toast } from "./overlays/Toast";

export { CardSkeleton } from "./states/CardSkeleton";
export { ConnectionHint } from "./states/ConnectionHint";
export { EmptyState } from "./states/EmptyState";
export { ErrorState } from "./states/ErrorState";
export { InlineNotice } from "./states/InlineNotice";
export { ListSkeleton } from "./states/ListSkeleton";
export { NextPageRow } from "./states/NextPageRow";
export { OfflineBanner } from "./states/OfflineBanner";
export { QueryFallback } from "./states/QueryFallback";
export { RetryNotice } from "./states/RetryNotice";
export { Skeleton } from "./states/Skeleton";
export { SkeletonBlock } from "./states/SkeletonBlock";
export { SkeletonRow } from "./states/SkeletonRow";
