import { FREE_MEMOS_PER_MONTH } from '@preread/core/account';
import { Group, Row } from '@/components/common';
import { formatDay, formatTime, isSameLocalDay } from '@/components/dateLabels';
import { BadgeCheck, CreditCard, Sparkles } from '@/components/icons';
import { useAppNavigation, useAppStore, useServices, useShowToast } from '@/hooks';
import { STORE_UNAVAILABLE } from '../paywall/billingMessages';

function usePlanDetail(): string {
  const { platform } = useServices().system;
  const { isPro, entitlement, isPurchasePending } = useAppStore('entitlement', (state) => state);
  const remainingCount = useAppStore('quota', (state) => state.remainingCount);
  if (isPurchasePending) return 'Your purchase of Pro is pending';
  if (!isPro) return `${remainingCount} of ${FREE_MEMOS_PER_MONTH} memos left this month`;
  // Play reports no expiry: on Android `expiresAt` is only the end of the offline cache.
  if (platform === 'android' || !entitlement?.expiresAt) return 'Active';
  const formatExpiry = isSameLocalDay(entitlement.expiresAt, new Date()) ? formatTime : formatDay;
  return `Active until ${formatExpiry(entitlement.expiresAt)}`;
}

export function SubscriptionGroup() {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { billing } = useServices();
  const isPro = useAppStore('entitlement', (state) => state.isPro);
  const planDetail = usePlanDetail();

  function openManagement() {
    billing.openSubscriptionManagement().catch(() => showToast(STORE_UNAVAILABLE, 'error'));
  }

  return (
    <Group title="Subscription">
      <Row
        icon={BadgeCheck}
        iconHue={isPro ? 'green' : 'grey'}
        label={isPro ? 'Preread Pro' : 'Free plan'}
        detail={planDetail}
      />
      {!isPro && (
        <Row icon={Sparkles} label="Get Pro" onPress={() => navigation.navigate('Paywall')} />
      )}
      <Row icon={CreditCard} label="Manage subscription" onPress={openManagement} />
    </Group>
  );
}
