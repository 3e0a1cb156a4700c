import { useState } from 'react';
import { Group, Row, Sheet, Touchable } from '@/components/common';
import type { MenuProps } from '@/services';

/** The native menu does not open in a browser, so its actions are listed in a sheet. */
export function SheetMenu({ accessibilityLabel, actions, children }: MenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={accessibilityLabel} onClose={() => setIsOpen(false)}>
          <Group>
            {actions.map(({ title, onPress, ...rowProps }) => (
              <Row
                key={title}
                {...rowProps}
                label={title}
                accessory={null}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
