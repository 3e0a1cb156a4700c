import { MIN_HEADING_COUNT } from '@preread/core/templates';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ConfirmationDialog, IconButton } from '@/components/common';
import { ArrowDown, ArrowUp, Trash } from '@/components/icons';
import { ICON_SIZE } from '@/theme';
import type { DraftHeading, TemplateForm } from './useTemplateForm';

interface HeadingActionsProps {
  form: TemplateForm;
  heading: DraftHeading;
  index: number;
}

export function HeadingActions({ form, heading, index }: HeadingActionsProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const headingNumber = index + 1;
  const headingCount = form.headings.length;
  const typedText = heading.text.trim() || heading.hint?.trim();
  const removeHeading = () => form.removeHeading(heading.id);

  function moveHeading(toIndex: number) {
    form.moveHeading(index, toIndex);
    AccessibilityInfo.announceForAccessibility(`Now heading ${toIndex + 1} of ${headingCount}`);
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon={ArrowUp}
        size={ICON_SIZE.row}
        accessibilityLabel={`Move heading ${headingNumber} up`}
        isDisabled={index === 0}
        onPress={() => moveHeading(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        size={ICON_SIZE.row}
        accessibilityLabel={`Move heading ${headingNumber} down`}
        isDisabled={headingNumber === headingCount}
        onPress={() => moveHeading(index + 1)}
      />
      <IconButton
        icon={Trash}
        hue="grey"
        size={ICON_SIZE.row}
        accessibilityLabel={`Remove heading ${headingNumber}`}
        isDisabled={headingCount <= MIN_HEADING_COUNT}
        onPress={typedText ? () => setIsConfirming(true) : removeHeading}
      />
      {isConfirming && (
        <ConfirmationDialog
          title="Remove this heading?"
          message={`“${typedText}” will be removed from the template.`}
          confirmLabel="Remove heading"
          onConfirm={removeHeading}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
