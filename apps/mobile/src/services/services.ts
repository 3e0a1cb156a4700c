import type { LanguageModel } from '@preread/core/model';
import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { DeviceLock } from './deviceLock';
import type { Dictation } from './dictation';
import type { Files } from './files';
import type { KeyValueStore } from './keyValueStore';
import type { MenuProps } from './menu';
import type { Clipboard, MailComposer, ShareSheet } from './sharing';
import type { System } from './system';

/** Everything that the app needs from its host. An entry point passes it to `<App>`. */
export interface Services {
  keyValueStore: KeyValueStore;
  languageModel: LanguageModel;
  dictation: Dictation;
  billing: Billing;
  clipboard: Clipboard;
  mailComposer: MailComposer;
  shareSheet: ShareSheet;
  files: Files;
  deviceLock: DeviceLock;
  system: System;
  Menu: ComponentType<MenuProps>;
}
