import { MAX_HEADING_COUNT } from '@preread/core/templates';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Button, Section } from '@/components/common';
import { Plus } from '@/components/icons';
import { MIN_TOUCH_SIZE } from '@/theme';
import { HeadingCard } from './HeadingCard';
import type { TemplateForm } from './useTemplateForm';

/** Limits the drag gesture to the handles, so that a touch elsewhere scrolls the screen. */
const HANDLE_COLUMN = { left: 0, width: MIN_TOUCH_SIZE };
/** `ScrollScreen` scrolls and avoids the keyboard, so the list's own scroll gesture is disabled. */
const NON_SCROLLING_PROPS = { scrollEnabled: false, enabled: false };

export function HeadingList({ form }: { form: TemplateForm }) {
  const headingCount = form.headings.length;
  const isFull = headingCount >= MAX_HEADING_COUNT;
  const footnote = isFull
    ? `A template holds at most ${MAX_HEADING_COUNT} headings.`
    : 'The memo follows this order. A hint says what belongs under its heading.';
  return (
    <Section title={`Headings (${headingCount} of ${MAX_HEADING_COUNT})`} footnote={footnote}>
      <View>
        <DraggableFlatList
          {...NON_SCROLLING_PROPS}
          data={form.headings}
          keyExtractor={({ id }) => id}
          initialNumToRender={headingCount}
          keyboardShouldPersistTaps="handled"
          dragHitSlop={HANDLE_COLUMN}
          activationDistance={1}
          onDragEnd={({ from, to }) => form.moveHeading(from, to)}
          renderItem={({ item, drag, isActive }) => (
            <HeadingCard form={form} heading={item} isDragging={isActive} onDragStart={drag} />
          )}
        />
        <Button
          variant="secondary"
          icon={Plus}
          label="Add heading"
          isDisabled={isFull}
          onPress={form.addHeading}
        />
      </View>
    </Section>
  );
}
