import { FREE_MEMOS_PER_MONTH } from '@preread/core/account';
import type { System } from '@/services';

type Platform = System['platform'];

export interface LegalDocument {
  title: string;
  sections: readonly { heading: string; body: string }[];
}

const STORE_NAMES: Record<Platform, string> = { ios: 'App Store', android: 'Google Play' };

export function getRenewalTerms(platform: Platform): string {
  const cancellationDeadline = platform === 'ios' ? 'at least 24 hours before' : 'before';
  return `Payment is charged to your ${STORE_NAMES[platform]} account when you confirm. The subscription renews automatically, for the same period, unless you cancel ${cancellationDeadline} the period ends. To cancel, open Settings in Preread and tap Manage subscription.`;
}

export function getPrivacyPolicy(platform: Platform): LegalDocument {
  return {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'Preread collects nothing',
        body: 'There is no account, server, advertising, analytics or crash reporting. The makers of Preread receive none of your notes, memos or settings.',
      },
      {
        heading: 'What stays on this phone',
        body: "Your notes, memos, templates, name and email address are stored only on this phone, and are left out of its cloud backup. Memos are written by the phone's own language model. Dictation is turned into text on the phone, and the audio is never saved.",
      },
      {
        heading: 'When something leaves this phone',
        body: 'Only when you email, copy, share or back it up. You choose where it goes, and that service handles it under its own terms. A backup file is not encrypted.',
      },
      {
        heading: 'Purchases',
        body: `Pro is billed through your ${STORE_NAMES[platform]} account. Preread learns only the status of your subscription, never your payment details, and the store never sees what you write.`,
      },
      {
        heading: 'Deleting your data',
        body: "Your data is kept until you delete it or remove the app. Delete all data, in Settings, erases everything except your subscription status and, on the free plan, this month's count of memos.",
      },
    ],
  };
}

export function getTermsOfUse(platform: Platform): LegalDocument {
  return {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Your content is yours',
        body: 'Preread claims no rights to your notes or to the memos written from them.',
      },
      {
        heading: 'Check before you send',
        body: 'A language model writes each memo and can make mistakes. Preread checks figures against your notes and flags what it cannot match, but you are responsible for what you send. A memo is not legal or financial advice.',
      },
      {
        heading: 'What your phone needs',
        body: "Writing and dictation use features of the phone's operating system, under its maker's terms. They are not available on every phone or in every language.",
      },
      {
        heading: 'Free and Pro',
        body: `The free plan includes ${FREE_MEMOS_PER_MONTH} new memos each calendar month. Pro adds unlimited memos, the board-readiness review and tough questions. Your memos remain available when Pro ends.`,
      },
      {
        heading: 'Payment and cancellation',
        body: `${getRenewalTerms(platform)} The store handles refunds under its own terms.`,
      },
      {
        heading: 'Keep a backup',
        body: 'Nobody else holds a copy of your library. If this phone is lost or the app is removed, only a backup file that you made can bring it back.',
      },
      {
        heading: 'No warranty',
        body: 'Preread is provided as is, as far as the law allows. These terms do not limit your rights under consumer law.',
      },
    ],
  };
}
