export { AppBarAction } from './AppBar/AppBarAction';
export { StoreSwitcher } from './AppBar/StoreSwitcher';
export { TabAppBar } from './AppBar/TabAppBar';
export { Garment } from './Artwork/Garment';
export { Logo } from './Artwork/Logo';
export { Avatar } from './Avatar/Avatar';
export { StatusBadge } from './Badge/StatusBadge';
export { Banner } from './Banner/Banner';
export { Button } from './Button/Button';
export { Fab } from './Button/Fab';
export { IconButton } from './Button/IconButton';
export { Card, ListCard } from './Card/Card';
export { CardList } from './CardList/CardList';
export { CartLine, isLongAmount, LineProblem } from './CartLine/CartLine';
export { Chip, ChipRow } from './Chip/Chip';
export { FilterChip } from './Chip/FilterChip';
export { ColorSwatch } from './ColorSwatch/ColorSwatch';
export { DateRangeChip } from './Date/DateRangeChip';
export { DateRangeSheet } from './Date/DateRangeSheet';
export { DateStepper } from './Date/DateStepper';
export { AmountField } from './Field/AmountField';
export { FieldFrame } from './Field/FieldFrame';
export { Fieldset } from './Field/Fieldset';
export {
  FormAmountField,
  FormDateField,
  FormNoteField,
  FormPaymentMethodPicker,
  FormQuantityField,
  FormSegmentedControl,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from './Field/FormFields';
export { PickerField } from './Field/PickerField';
export { QuantityField } from './Field/QuantityField';
export { SelectField } from './Field/SelectField';
export { TextField } from './Field/TextField';
export { FormSheet } from './Form/FormSheet';
export { SubmitFooter } from './Form/SubmitFooter';
export { FormScrollView, renderFormScrollView } from './FormScrollView/FormScrollView';
export { Icon } from './Icon/Icon';
export { IconContainer } from './Icon/IconContainer';
export { Column, Divider, Inset, Row } from './Layout/Layout';
export { ListDetail } from './ListDetail/ListDetail';
export { CheckRow } from './ListItem/CheckRow';
export { ListItem } from './ListItem/ListItem';
export { SwitchRow } from './ListItem/SwitchRow';
export { MenuGrid, MenuTile } from './MenuTile/MenuTile';
export { ConfirmDialog } from './Modal/ConfirmDialog';
export { Modal } from './Modal/Modal';
export { OptionSheet } from './Modal/OptionSheet';
export { Sheet } from './Modal/Sheet';
export { PaymentMethodPicker } from './PaymentMethodPicker/PaymentMethodPicker';
export { ProductPhoto } from './ProductPhoto/ProductPhoto';
export { ProductTile } from './ProductTile/ProductTile';
export { ProgressBar } from './ProgressBar/ProgressBar';
export { QuantityGrid } from './QuantityGrid/QuantityGrid';
export { QuantitySheet } from './QuantityGrid/QuantitySheet';
export { countUnits, getActiveVariants } from './QuantityGrid/gridSections';
export { LoadedScreen } from './Screen/LoadedScreen';
export { Screen } from './Screen/Screen';
export { useScreenInsets } from './Screen/useScreenInsets';
export { SearchBar } from './SearchBar/SearchBar';
export { SectionHeader } from './SectionHeader/SectionHeader';
export { SegmentedControl } from './SegmentedControl/SegmentedControl';
export { DetailSkeleton, ListSkeleton, Skeleton, SkeletonGroup } from './Skeleton/Skeleton';
export { StackedBar } from './StackedBar/StackedBar';
export { EmptyState, ErrorState, OfflineState } from './States/EmptyState';
export { QueryState } from './States/QueryState';
export { Stepper } from './Stepper/Stepper';
export { Figure } from './SummaryRow/Figure';
export { MetricRow } from './SummaryRow/MetricRow';
export { SummaryRow } from './SummaryRow/SummaryRow';
export { BottomTabBar } from './TabBar/BottomTabBar';
export { NavigationRail } from './TabBar/NavigationRail';
export { Text } from './Text/Text';
export { ToastHost, showErrorToast, showToast } from './Toast/Toast';
export { TopTabs } from './TopTabs/TopTabs';
export { Touchable } from './Touchable/Touchable';
