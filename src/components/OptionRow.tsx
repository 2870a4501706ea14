import {createStyles, radii, spacing} from '../theme';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface OptionRowProps extends Pick<
  ListRowProps,
  | 'title'
  | 'description'
  | 'icon'
  | 'badge'
  | 'leading'
  | 'trailing'
  | 'disabled'
> {
  selected: boolean;
  /** One of several options that can be selected together. */
  multiple?: boolean;
  onPress(): void;
}

/** A choice in a sheet or form. A check mark replaces `trailing` while it is selected. */
export function OptionRow({
  selected,
  multiple,
  trailing = <Icon name="circle-outline" size={24} color="control" />,
  ...rowProps
}: OptionRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      trailing={selected ? <Icon name="check-circle" size={24} /> : trailing}
      style={[styles.row, selected && styles.selected]}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.card,
  },
  selected: {borderColor: colors.link},
}));
