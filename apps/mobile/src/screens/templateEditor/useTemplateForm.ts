import type { Heading } from '@preread/core/records';
import {
  normalizeTemplate,
  type TemplateContent,
  type TemplateFieldPath,
  validateTemplate,
} from '@preread/core/templates';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useServices } from '@/hooks';

export interface DraftHeading extends Heading {
  /** Stays the same when the heading moves. */
  id: string;
  shouldAutoFocus?: boolean;
}

export type TemplateForm = ReturnType<typeof useTemplateForm>;

export function useTemplateForm(initialContent: TemplateContent, otherNames: readonly string[]) {
  const { system } = useServices();
  const [name, setName] = useState(initialContent.name);
  const [headings, setHeadings] = useState<DraftHeading[]>(() =>
    initialContent.headings.map((heading) => ({ ...heading, id: system.generateUuid() })),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputsByPath = useRef(new Map<TemplateFieldPath, TextInput | null>());
  const content = normalizeTemplate({ name, headings });
  const issues = validateTemplate(content, otherNames);
  // An empty field is not an error until the author tries to save.
  const visibleIssues = issues.filter(({ code }) => isSubmitted || code !== 'required');

  function getFieldProps(path: TemplateFieldPath) {
    return {
      error: visibleIssues.find((issue) => issue.path === path)?.message,
      ref: (input: TextInput | null) => void inputsByPath.current.set(path, input),
    };
  }

  function addHeading() {
    setIsSubmitted(false);
    setHeadings([...headings, { id: system.generateUuid(), text: '', shouldAutoFocus: true }]);
  }

  function updateHeading(id: string, changes: Partial<Heading>) {
    setHeadings((currentHeadings) =>
      currentHeadings.map((heading) => (heading.id === id ? { ...heading, ...changes } : heading)),
    );
  }

  function removeHeading(id: string) {
    setHeadings(headings.filter((heading) => heading.id !== id));
  }

  function moveHeading(fromIndex: number, toIndex: number) {
    const reorderedHeadings = [...headings];
    reorderedHeadings.splice(toIndex, 0, ...reorderedHeadings.splice(fromIndex, 1));
    setHeadings(reorderedHeadings);
  }

  /** Returns the content to save, or else focuses the first invalid field and returns null. */
  function submitForm(): TemplateContent | null {
    const [firstIssue] = issues;
    if (!firstIssue) return content;
    setIsSubmitted(true);
    inputsByPath.current.get(firstIssue.path)?.focus();
    return null;
  }

  return {
    name,
    headings,
    hasChanges: JSON.stringify(content) !== JSON.stringify(normalizeTemplate(initialContent)),
    setName,
    getFieldProps,
    addHeading,
    updateHeading,
    removeHeading,
    moveHeading,
    submitForm,
  };
}
