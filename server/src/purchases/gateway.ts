import type { Purchase } from '@waste/core/api/imports';

/** Moves the money for a purchase. A call may be repeated with the same purchase, and must then count once. */
export interface PurchaseGateway {
  /** The fee prompt says so where this is false. */
  movesMoney: boolean;
  charge: (purchase: Purchase) => Promise<'paid' | 'declined'>;
  refund: (purchase: Purchase) => Promise<void>;
}

/** Agrees to everything, so that purchases exist only as the server's own records. */
export const localGateway: PurchaseGateway = {
  movesMoney: false,
  charge: async () => 'paid',
  refund: async () => {},
};
