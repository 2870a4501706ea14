import {Icon, ListRow, type ListRowProps} from '../../components';

interface CheckboxRowProps extends Pick<ListRowProps, 'title' | 'description'> {
  checked: boolean;
  onPress(): void;
}

export function CheckboxRow({checked, ...rowProps}: CheckboxRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      trailing={
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
        />
      }
    />
  );
}
