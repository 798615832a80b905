interface TypedArrayConstructor<TypedArray> {
  readonly BYTES_PER_ELEMENT: number;
  new (buffer: SharedArrayBuffer): TypedArray;
}

/**
 * Returns a zeroed array of which only a small part will be used; the operating system commits just those pages.
 * V8 answers every 64 MiB of `ArrayBuffer` with a full garbage collection, but does not count a shared buffer.
 */
export function reserveArray<TypedArray>(ArrayType: TypedArrayConstructor<TypedArray>, length: number): TypedArray {
  return new ArrayType(new SharedArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT));
}
