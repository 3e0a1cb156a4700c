import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, TextButton } from '@/components/common';
import { CircleAlert, Info, WifiOff } from '@/components/icons';
import { useAppStore } from '@/hooks';
import type { Product } from '@/services';
import { SPACE } from '@/theme';
import {
  formatPrice,
  PURCHASE_ERRORS,
  PURCHASE_PENDING,
  RESTORE_ERRORS,
  STORE_UNAVAILABLE,
} from './billingMessages';

interface PurchaseButtonsProps {
  /** Undefined disables Buy. */
  product: Product | undefined;
  isStoreUnavailable: boolean;
}

export function PurchaseButtons({ product, isStoreUnavailable }: PurchaseButtonsProps) {
  const entitlement = useAppStore('entitlement', (state) => state);
  const { activeOperation, isConnected, isPurchasePending } = entitlement;
  const [errorMessage, setErrorMessage] = useState<string>();
  const isErrorAlreadyShown = isStoreUnavailable && errorMessage === STORE_UNAVAILABLE;

  function handleRetry() {
    setErrorMessage(undefined);
    void entitlement.loadProducts();
  }

  async function handleBuy() {
    setErrorMessage(undefined);
    if (product) setErrorMessage(PURCHASE_ERRORS[await entitlement.purchaseProduct(product.id)]);
  }

  async function handleRestore() {
    setErrorMessage(undefined);
    setErrorMessage(RESTORE_ERRORS[await entitlement.restorePurchases()]);
  }

  return (
    <>
      {isStoreUnavailable && (
        <Notice
          isAlert
          hue="orange"
          icon={WifiOff}
          message={STORE_UNAVAILABLE}
          // Offline, the products reload by themselves when the connection returns.
          actions={isConnected ? [{ label: 'Try again', onPress: handleRetry }] : []}
        />
      )}
      {errorMessage && !isErrorAlreadyShown && (
        <Notice isAlert hue="red" icon={CircleAlert} message={errorMessage} />
      )}
      {isPurchasePending && !errorMessage && !isStoreUnavailable && (
        <Notice isAlert hue="blue" icon={Info} message={PURCHASE_PENDING} />
      )}
      <Button
        label={product ? `Buy for ${formatPrice(product)}` : 'Buy'}
        isBusy={activeOperation === 'purchase'}
        isDisabled={!product || activeOperation !== null}
        onPress={handleBuy}
      />
      <TextButton
        label={activeOperation === 'restore' ? 'Restoring…' : 'Restore purchases'}
        isDisabled={!isConnected || activeOperation !== null}
        onPress={handleRestore}
        style={styles.restoreButton}
      />
    </>
  );
}

const styles = StyleSheet.create({ restoreButton: { marginVertical: -SPACE.xs } });
