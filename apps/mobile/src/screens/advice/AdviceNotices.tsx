import { Notice } from '@/components/common';
import { Lock } from '@/components/icons';
import { ModelGate } from '@/components/ModelGate';
import { StorageNotice } from '@/components/StorageNotice';
import { useAppNavigation } from '@/hooks';
import type { AdviceStatus } from './useAdviceTask';

/** Says, above a stored result, why its actions are unavailable. */
export function AdviceNotices({ memoId, status }: { memoId: string; status: AdviceStatus }) {
  const navigation = useAppNavigation();
  return (
    <>
      <StorageNotice />
      <ModelGate memoId={memoId} />
      {status === 'needsPro' && (
        <Notice
          isAlert
          hue="blue"
          icon={Lock}
          message="Your Pro subscription has ended."
          detail="You can still read what is here."
          actions={[{ label: 'Renew Pro', onPress: () => navigation.navigate('Paywall') }]}
        />
      )}
    </>
  );
}
