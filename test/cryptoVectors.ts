// Computed with node:crypto. Stored journals depend on these values, so they must never change.
export const CRYPTO_VECTORS = {
  userId: '00000000-0000-4000-8000-000000000001',
  contentKey: Uint8Array.from({ length: 32 }, (_, index) => index),
  encryptionKey: '7714f11fd4a9512ab065a0cdd28dafef02017b71c8ec01fbc4f88cbbe468ab6f',
  hmacKey: '140a9fdc367178b742a9c7022c3cd32216f304b60e0afc665c6052a46d8476ea',
  keyedHash: {
    parts: ['page', 1],
    hash: '80b677b3c73cc8a00978ec5e4bd9db35467fff5ae6fc9e41adb9af757b56d175',
  },
  keyCheck: 'AQcHBwcHBwcHBwcHB5MtIPhGWUe+J4sUowyEbcNF71cSbeELNFBC',
  record: {
    name: { kind: 'dailyMirror', id: '2027-01-06' },
    value: { text: 'müde 🌙' },
    envelope: 'AQcHBwcHBwcHBwcHB8pjO/NZRQTqYcQwj9kd11LWEoO5nsO38jkcKZQ9G2FWlU6FUC4=',
  },
  file: {
    name: { kind: 'image', id: 'page-1' },
    content: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
    envelope: 'AQcHBwcHBwcHBwcHB06ZsE8RSTW9SrjRxvtqGWdD8bYz',
  },
} as const;
