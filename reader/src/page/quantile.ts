/** The value that this share of the values lies below. Without values it is 0. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  Float32Array.from(values).sort()[Math.min(values.length - 1, Math.floor(share * values.length))] ?? 0;
