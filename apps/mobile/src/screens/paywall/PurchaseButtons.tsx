import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, TextButton } from '@/components/common';
import { CircleAlert, Info } from '@/components/icons';
import { useAppStore } from '@/hooks';
import type { Product } from '@/services';
import { SPACE } from '@/theme';
import { PURCHASE_ERRORS, RESTORE_ERRORS } from './billingMessages';
import { formatPrice } from './ProductList';

/** Buy is disabled while `product` is undefined. */
export function PurchaseButtons({ product }: { product: Product | undefined }) {
  const { activeOperation, isConnected, isPurchasePending, purchaseProduct, restorePurchases } =
    useAppStore('entitlement', (state) => state);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleBuy() {
    setErrorMessage(undefined);
    if (product) setErrorMessage(PURCHASE_ERRORS[await purchaseProduct(product.id)]);
  }

  async function handleRestore() {
    setErrorMessage(undefined);
    setErrorMessage(RESTORE_ERRORS[await restorePurchases()]);
  }

  return (
    <>
      {errorMessage && <Notice isAlert hue="red" icon={CircleAlert} message={errorMessage} />}
      {isPurchasePending && !errorMessage && (
        <Notice
          isAlert
          hue="blue"
          icon={Info}
          message="Your purchase is pending. Pro starts as soon as the store confirms it."
        />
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
