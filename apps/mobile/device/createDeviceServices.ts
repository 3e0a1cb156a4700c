import { createWriter } from '@preread/core/writer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import type { Services } from '@/services';
import { onDeviceModel } from '../modules/on-device-model';
import { storeBilling } from '../modules/store-billing';
import { createBilling } from './billing/createBilling';
import { deviceLock } from './deviceLock';
import { createDictation } from './dictation/createDictation';
import { nativeDictationHost } from './dictation/nativeHost';
import { files } from './files';
import { createEngine } from './model/createEngine';
import { NativeMenu } from './NativeMenu';
import { clipboard, mailComposer, shareSheet } from './sharing';
import { system } from './system';

export function createDeviceServices(): Services {
  const { platform } = system;
  return {
    keyValueStore: AsyncStorage,
    languageModel: createWriter(createEngine(onDeviceModel, platform)),
    dictation: createDictation(nativeDictationHost),
    billing: createBilling({
      store: storeBilling,
      platform,
      openUrl: (url) => Linking.openURL(url),
    }),
    clipboard,
    mailComposer,
    shareSheet,
    files,
    deviceLock,
    system,
    Menu: NativeMenu,
  };
}
