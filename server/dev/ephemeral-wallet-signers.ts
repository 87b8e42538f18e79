import { createAppleWalletSigner } from '../src/features/wallet/apple-wallet-signer.js';
import { createGoogleWalletSigner } from '../src/features/wallet/google-wallet-signer.js';
import type { WalletSigners } from '../src/features/wallet/wallet-signers.js';
import {
  createEphemeralAppleCredentials,
  createEphemeralGoogleCredentials,
} from './ephemeral-wallet-credentials.js';

/**
 * The production signers with keys generated in memory. Their passes are well
 * formed, but Apple and Google do not trust the keys and refuse to add them.
 */
export function createEphemeralWalletSigners(): Required<WalletSigners> {
  return {
    apple: createAppleWalletSigner(createEphemeralAppleCredentials()),
    google: createGoogleWalletSigner(createEphemeralGoogleCredentials()),
  };
}
