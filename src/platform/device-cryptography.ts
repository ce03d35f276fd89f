import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Cryptography } from '@/services/cryptography';

export const deviceCryptography: Cryptography = {
  createUuid: randomUUID,

  async computeSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
    return toHex(new Uint8Array(hash));
  },
};
