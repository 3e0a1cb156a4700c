import type { ReviewCheck } from '@preread/core/records';

export const CATEGORIES: readonly { category: ReviewCheck['category']; label: string }[] = [
  { category: 'ask', label: 'Ask clarity' },
  { category: 'evidence', label: 'Evidence' },
  { category: 'risks', label: 'Risk ownership' },
];
