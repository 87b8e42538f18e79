export interface WalletPassContent {
  membershipId: string;
  walletSerial: string;
  communityName: string;
  residentName: string;
  unit: string;
}

export interface AppleWalletSigner {
  /** Returns the bytes of a signed `.pkpass` archive. */
  createPassFile(content: WalletPassContent): Buffer;
}

export interface GoogleWalletSigner {
  /** The returned URL contains `walletSerial` in readable form: never log it. */
  createSaveUrl(
    content: WalletPassContent,
    options: { logoUrl: string; issuedAt: Date },
  ): Promise<string>;
}

/** A platform whose keys are not configured is absent. */
export interface WalletSigners {
  apple?: AppleWalletSigner;
  google?: GoogleWalletSigner;
}

export function formatWalletPayload(walletSerial: string): string {
  return `W.${walletSerial}`;
}
