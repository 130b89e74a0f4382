/** The `message` of a failure is shown to the rider. A cancellation shows nothing. */
export class PurchaseError extends Error {
  override readonly name = 'PurchaseError';
  readonly code: 'cancelled' | 'failed';

  constructor(code: PurchaseError['code'], message: string) {
    super(message);
    this.code = code;
  }
}
