import { Group } from './Group';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

interface Option<Key> extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'iconHue'> {
  key: Key;
}

export interface OptionSheetProps<Key> {
  title: string;
  options: readonly Option<Key>[];
  selectedKey: Key;
  onSelect(key: NoInfer<Key>): void;
  /** Also called after a selection. */
  onClose(): void;
}

export function OptionSheet<Key extends string>({
  title,
  options,
  selectedKey,
  onSelect,
  onClose,
}: OptionSheetProps<Key>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Group>
        {options.map(({ key, ...rowProps }) => (
          <Row
            key={key}
            {...rowProps}
            isSelected={key === selectedKey}
            onPress={() => {
              onClose();
              onSelect(key);
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
