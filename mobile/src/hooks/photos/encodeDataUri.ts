/** Well below the number of arguments that a call accepts. */
const CHUNK_BYTE_COUNT = 8192;

export function encodeDataUri(jpeg: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < jpeg.length; offset += CHUNK_BYTE_COUNT) {
    const bytes = jpeg.subarray(offset, offset + CHUNK_BYTE_COUNT);
    // A spread would run the iterator protocol for each of up to a million bytes.
    chunks.push(Reflect.apply(String.fromCharCode, null, bytes));
  }
  return `data:image/jpeg;base64,${btoa(chunks.join(""))}`;
}
