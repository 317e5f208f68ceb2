/** MurmurHash3's finalizer: a bijection on 32-bit integers with uniform output bits. */
function mixBits(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
}

/** Returns a generator of version 4 UUIDs whose sequence depends only on `seed`. */
export function createFakeIdGenerator(seed = 1): () => string {
  let counter = mixBits(seed);

  function createHexWord(): string {
    counter += 1;
    return mixBits(counter).toString(16).padStart(8, '0');
  }

  return () => {
    const hex = createHexWord() + createHexWord() + createHexWord() + createHexWord();
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
  };
}
