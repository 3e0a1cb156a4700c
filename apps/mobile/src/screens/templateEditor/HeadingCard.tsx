import { View } from 'react-native';
import { TextButton, TextField, Touchable } from '@/components/common';
import { GripVertical } from '@/components/icons';
import { createThemedStyles, ICON_SIZE, RADIUS, SPACE, usePalette } from '@/theme';
import { HeadingActions } from './HeadingActions';
import type { DraftHeading, TemplateForm } from './useTemplateForm';

interface HeadingCardProps {
  form: TemplateForm;
  heading: DraftHeading;
  isDragging: boolean;
  onDragStart(): void;
}

export function HeadingCard({ form, heading, isDragging, onDragStart }: HeadingCardProps) {
  const styles = useStyles();
  const palette = usePalette();
  const index = form.headings.indexOf(heading);
  const headingNumber = index + 1;
  const hasHint = heading.hint !== undefined;
  return (
    <View style={[styles.card, isDragging && styles.draggedCard]}>
      {/* Screen readers and keyboards use the move buttons instead. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <GripVertical color={palette.outline} size={ICON_SIZE.row} />
      </Touchable>
      <View style={styles.content}>
        <View style={styles.fields}>
          <TextField
            {...form.getFieldProps(`headings.${index}.text`)}
            label={`Heading ${headingNumber}`}
            autoFocus={heading.shouldAutoFocus}
            returnKeyType="done"
            value={heading.text}
            onChangeText={(text) => form.updateHeading(heading.id, { text })}
          />
          {hasHint && (
            <TextField
              {...form.getFieldProps(`headings.${index}.hint`)}
              multiline
              label="Hint"
              accessibilityLabel={`Hint for heading ${headingNumber}`}
              placeholder="What belongs here? Optional."
              autoFocus={heading.hint === ''}
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              value={heading.hint}
              onChangeText={(hint) => form.updateHeading(heading.id, { hint })}
            />
          )}
        </View>
        <View style={styles.toolbar}>
          {!hasHint && (
            <TextButton
              label="Add hint"
              accessibilityLabel={`Add hint to heading ${headingNumber}`}
              onPress={() => form.updateHeading(heading.id, { hint: '' })}
              style={styles.hintButton}
            />
          )}
          <HeadingActions form={form} heading={heading} index={index} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  draggedCard: { backgroundColor: palette.hues.blue.tint },
  handle: { alignItems: 'center' },
  content: { flex: 1 },
  fields: { gap: SPACE.sm, paddingTop: SPACE.row, paddingRight: SPACE.md },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingRight: SPACE.xs,
  },
  hintButton: { marginRight: 'auto' },
}));
