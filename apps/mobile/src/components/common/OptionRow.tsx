import { useState } from 'react';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { Row, type RowProps } from './Row';

type OptionRowProps<Key> = Pick<RowProps, 'icon' | 'label' | 'value'> &
  Omit<OptionSheetProps<Key>, 'title' | 'onClose'>;

/** Opens its options in a sheet. `value` shows when no option has `selectedKey`. */
export function OptionRow<Key extends string>({
  icon,
  label,
  value,
  ...sheetProps
}: OptionRowProps<Key>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ key }) => key === sheetProps.selectedKey);
  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={selectedOption?.label ?? value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
