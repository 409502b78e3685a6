import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { Product } from '@/domain/product';
import { useProducts } from '@/hooks/billing/useProducts';
import type { Purchase } from '@/hooks/billing/usePurchase';

import { CATALOG_NOTICES, PAYMENT_PENDING_NOTICE, PURCHASE_NOTICES } from './storeNotices';

const PERIOD_LABELS: Record<Product['period'], string> = { month: 'Monthly', year: 'Yearly' };

function getPurchaseLabel(product: Product | undefined, isPurchasing: boolean): string {
  if (!product) return 'Getting the price…';
  if (isPurchasing) return 'Waiting for the store…';
  return `Get Pro for ${product.displayPrice} a ${product.period}`;
}

function getRenewalTerms(product: Product | undefined): string {
  if (!product) return 'Renews until you cancel in the store.';
  return `Renews ${PERIOD_LABELS[product.period].toLowerCase()} until you cancel in the store.`;
}

interface ProductOfferProps {
  purchase: Purchase;
  disabled: boolean;
}

export function ProductOffer({ purchase, disabled }: ProductOfferProps): ReactElement {
  const { products, failure, reloadProducts } = useProducts();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const product = products.find(({ id }) => id === selectedProductId) ?? products[0];

  if (failure) {
    return (
      <>
        <Banner {...CATALOG_NOTICES[failure]} />
        <Button label="Try again" icon="refresh" disabled={disabled} onPress={reloadProducts} />
      </>
    );
  }

  return (
    <>
      {purchase.failure && <Banner {...PURCHASE_NOTICES[purchase.failure]} />}
      {purchase.isAwaitingPayment && <Banner {...PAYMENT_PENDING_NOTICE} />}
      {product && products.length > 1 && (
        <SegmentedControl
          label="Plan"
          options={products.map(({ id, period }) => ({ value: id, label: PERIOD_LABELS[period] }))}
          value={product.id}
          onChange={setSelectedProductId}
        />
      )}
      <Button
        label={getPurchaseLabel(product, purchase.isPurchasing)}
        loading={!product || purchase.isPurchasing}
        disabled={disabled}
        onPress={() => product && purchase.purchaseProduct(product.id)}
      />
      <Text variant="caption" tone="muted" className="max-w-[296px] self-center text-center">
        {getRenewalTerms(product)}
        {'\n'}Sync doesn’t bring documents back after a reinstall or on a new phone.
      </Text>
    </>
  );
}
