export { AppText } from './content/AppText';
export { Badge, CountBadge } from './content/Badge';
export { Banner } from './content/Banner';
export { Card } from './content/Card';
export { DetailRow } from './content/DetailRow';
export { Icon, type IconName } from './content/Icon';
export { PortMap, toCoordinateRings } from './content/PortMap';
export { PortTimeNote } from './content/PortTimeNote';
export { RemoteImage } from './content/RemoteImage';

export { Button } from './controls/Button';
export { Checkbox } from './controls/Checkbox';
export { ChoiceChips } from './controls/ChoiceChips';
export { IconButton } from './controls/IconButton';
export { MenuRow } from './controls/MenuRow';
export type { Option } from './controls/option';
export { SegmentedControl } from './controls/SegmentedControl';
export { SwitchRow } from './controls/SwitchRow';
export { UnderlineTabs } from './controls/UnderlineTabs';

export { DateField, TimeField } from './fields/DateTimeField';
export { Field } from './fields/Field';
export {
  FormCheckbox,
  FormChoiceChips,
  FormDateField,
  FormMultiChoiceChips,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
  useFormField,
} from './fields/formBindings';
export { SearchBar, SearchField } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { SubmitButton } from './fields/SubmitButton';
export { TextField } from './fields/TextField';

export { ControlRow } from './layout/ControlRow';
export { FormScroll } from './layout/FormScroll';
export { QueryList } from './layout/QueryList';
export { QueryScreen } from './layout/QueryScreen';
export { Screen } from './layout/Screen';
export { ScreenScroll } from './layout/ScreenScroll';
export { Divider, Section, SectionBand } from './layout/Section';

export { Sheet } from './overlays/Sheet';

export { EmptyState, ErrorState } from './states/EmptyState';
export { getVisibleData, QueryState } from './states/QueryState';
export { Skeleton, Spinner } from './states/Skeleton';
export { isStale } from './states/StaleLabel';
export { UpdateTime } from './states/UpdateTime';
