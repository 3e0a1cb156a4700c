import type { NativeStackScreenProps } from '@react-navigation/native-stack';

interface MemoParams {
  memoId: string;
}

export type Routes = {
  Home: undefined;
  Notes: MemoParams;
  Coach: MemoParams;
  Memo: MemoParams;
  Compare: MemoParams;
  Pdf: MemoParams;
  Review: MemoParams;
  ToughQuestions: MemoParams;
  Templates: undefined;
  /** `templateId` edits a custom template; `sourceFormatKey` starts a copy of any format. */
  TemplateEditor: { templateId?: string; sourceFormatKey?: string };
  /** `nextRoute` replaces the paywall once the author has Pro. Without it, the paywall closes. */
  Paywall: { nextRoute?: { name: 'Review' | 'ToughQuestions'; params: MemoParams } } | undefined;
  Settings: undefined;
  Data: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
