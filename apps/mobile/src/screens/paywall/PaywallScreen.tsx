import { FREE_MEMOS_PER_MONTH } from '@preread/core/account';
import type { ModelStatus } from '@preread/core/model';
import { useEffect, useState } from 'react';
import { Group, Notice, Row, type RowProps, ScrollScreen } from '@/components/common';
import { IconHeader } from '@/components/IconHeader';
import {
  Gauge,
  InfinitySign,
  MessageCircleQuestionMark,
  Sparkles,
  TriangleAlert,
} from '@/components/icons';
import { ModelGate } from '@/components/ModelGate';
import { useAppStore, useShowToast } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { ProductList } from './ProductList';
import { PurchaseButtons } from './PurchaseButtons';
import { SubscriptionTerms } from './SubscriptionTerms';

const BENEFITS: readonly RowProps[] = [
  {
    icon: InfinitySign,
    label: 'Unlimited memos',
    detail: `The free plan stops at ${FREE_MEMOS_PER_MONTH} a month.`,
  },
  {
    icon: Gauge,
    label: 'Board-readiness review',
    detail: 'A scored critique, with one-tap fixes.',
  },
  {
    icon: MessageCircleQuestionMark,
    label: 'Tough questions',
    detail: 'Rehearse the five hardest, with answers.',
  },
];

/** An old system cannot report whether the phone would be eligible after an update. */
const NO_SALE_REASONS: Partial<Record<ModelStatus | 'checking', string>> = {
  deviceNotEligible: "Every Pro feature needs on-device writing, which this phone can't run.",
  osTooOld: 'Every Pro feature needs on-device writing. Update this phone, then check again.',
};

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const showToast = useShowToast();
  const { isPro, isConnected, products, productsStatus, loadProducts } = useAppStore(
    'entitlement',
    (state) => state,
  );
  const hasFreeMemos = useAppStore('quota', (state) => state.remainingCount > 0);
  const noSaleReason = useAppStore('model', (state) => NO_SALE_REASONS[state.status]);
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const selectedProduct = products.find(({ id }) => id === selectedProductId) ?? products[0];
  const isStoreUnavailable = !isConnected || productsStatus === 'unavailable';
  const canBuy = !noSaleReason && isConnected && productsStatus === 'loaded';
  const nextRoute = route.params?.nextRoute;

  useEffect(() => void loadProducts(), [loadProducts]);
  // Covers a purchase, a restore, and a pending purchase that the store confirms.
  useEffect(() => {
    if (!isPro) return;
    showToast('Preread Pro is active.', 'success');
    if (nextRoute) navigation.replace(nextRoute.name, nextRoute.params);
    else navigation.goBack();
  }, [isPro, nextRoute, navigation, showToast]);

  return (
    <ScrollScreen
      footer={
        <PurchaseButtons
          product={canBuy ? selectedProduct : undefined}
          isStoreUnavailable={isStoreUnavailable}
        />
      }
    >
      {noSaleReason ? (
        <Notice
          isAlert
          hue="orange"
          icon={TriangleAlert}
          message="Pro isn't offered on this phone."
          detail={noSaleReason}
        />
      ) : (
        <ModelGate />
      )}
      <IconHeader
        icon={Sparkles}
        title="Preread Pro"
        subtitle={
          hasFreeMemos
            ? 'Walk into every meeting prepared.'
            : `You've used this month's ${FREE_MEMOS_PER_MONTH} free memos.`
        }
      />
      <Group>
        {BENEFITS.map((benefit) => (
          <Row key={benefit.label} {...benefit} />
        ))}
      </Group>
      {!noSaleReason && !isStoreUnavailable && (
        <ProductList selectedProduct={selectedProduct} onSelect={setSelectedProductId} />
      )}
      {!noSaleReason && <SubscriptionTerms />}
    </ScrollScreen>
  );
}
