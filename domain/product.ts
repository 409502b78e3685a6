/** A Pro subscription as the store offers it. */
export interface Product {
  id: string;
  /** Formatted by the store in the buyer's currency, such as `$9.99`. */
  displayPrice: string;
  period: 'month' | 'year';
}
