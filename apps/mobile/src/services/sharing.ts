export interface Clipboard {
  /** Resolves to an empty string when the clipboard is empty or access is denied. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface TextMessage {
  subject: string;
  body: string;
}

export interface MailComposer {
  /** Resolves to false when no mail account can compose. Never reports whether mail was sent. */
  composeEmail(message: TextMessage, recipient: string | null): Promise<boolean>;
}

export interface ShareSheet {
  shareText(message: TextMessage): Promise<void>;
}
