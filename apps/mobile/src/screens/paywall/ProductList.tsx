import { ActivityIndicator } from 'react-native';
import { Group, Row } from '@/components/common';
import { useAppStore } from '@/hooks';
import type { Product } from '@/services';
import { usePalette } from '@/theme';
import { formatPrice } from './billingMessages';

interface ProductListProps {
  selectedProduct: Product | undefined;
  onSelect(productId: string): void;
}

export function ProductList({ selectedProduct, onSelect }: ProductListProps) {
  const palette = usePalette();
  const { products, productsStatus } = useAppStore('entitlement', (state) => state);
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
