import { useAppStore } from '@/hooks';
import { Notice } from './common';
import { CircleAlert } from './icons';

export function StorageNotice() {
  const { message, retryStorage } = useAppStore('storageHealth', (state) => state);
  if (!message) return null;
  const actions = [{ label: 'Try again', onPress: () => void retryStorage() }];
  return <Notice isAlert hue="red" icon={CircleAlert} message={message} actions={actions} />;
}
