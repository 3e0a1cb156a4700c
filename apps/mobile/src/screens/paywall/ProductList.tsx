import { ActivityIndicator } from 'react-native';
import { Group, Notice, Row } from '@/components/common';
import { WifiOff } from '@/components/icons';
import { useAppStore } from '@/hooks';
import type { Product } from '@/services';
import { usePalette } from '@/theme';
import { STORE_UNAVAILABLE } from './billingMessages';

export function formatPrice({ price, period }: Product): string {
  return `${price} a ${period}`;
}

interface ProductListProps {
  selectedProduct: Product | undefined;
  onSelect(productId: string): void;
}

export function ProductList({ selectedProduct, onSelect }: ProductListProps) {
  const palette = usePalette();
  const { products, productsStatus, isConnected, loadProducts } = useAppStore(
    'entitlement',
    (state) => state,
  );
  if (!isConnected || productsStatus === 'unavailable') {
    // Offline, the products load by themselves when the connection returns.
    const actions = isConnected ? [{ label: 'Try again', onPress: loadProducts }] : [];
    return (
      <Notice isAlert hue="orange" icon={WifiOff} message={STORE_UNAVAILABLE} actions={actions} />
    );
  }
  return (
    <Group title="Choose a plan">
      {productsStatus === 'loading' ? (
        <Row
          label="Loading plans…"
          accessory={<ActivityIndicator aria-hidden color={palette.outline} />}
        />
      ) : (
        products.map((product) => (
          <Row
            key={product.id}
            label={product.title}
            value={formatPrice(product)}
            isSelected={product === selectedProduct}
            onPress={() => onSelect(product.id)}
          />
        ))
      )}
    </Group>
  );
}
