import { type BuiltinFormatKey, getFormatHeadings, getFormatName } from '@preread/core/formats';
import { Button, Group, Row, Sheet } from '@/components/common';
import { Copy } from '@/components/icons';
import { useAppNavigation, useAppStore } from '@/hooks';

interface BuiltinFormatSheetProps {
  formatKey: BuiltinFormatKey;
  onClose(): void;
}

export function BuiltinFormatSheet({ formatKey, onClose }: BuiltinFormatSheetProps) {
  const navigation = useAppNavigation();
  const language = useAppStore('settings', (state) => state.settings.defaultLanguage);

  function duplicateFormat() {
    onClose();
    navigation.navigate('TemplateEditor', { sourceFormatKey: formatKey });
  }

  return (
    <Sheet
      title={getFormatName(formatKey)}
      closeLabel="Done"
      onClose={onClose}
      footer={<Button icon={Copy} label="Duplicate" onPress={duplicateFormat} />}
    >
      <Group footnote="Shown in your default language. A built-in format can't be changed, but its duplicate can.">
        {getFormatHeadings(formatKey, language).map(({ text, hint }) => (
          <Row key={text} label={text} detail={hint} />
        ))}
      </Group>
    </Sheet>
  );
}
