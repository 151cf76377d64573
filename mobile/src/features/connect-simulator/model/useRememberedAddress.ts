import { formatAddress, type NetworkAddress } from '@thirty-west/core/simulator';
import { z } from 'zod';

import { useStoredDocument, useUpdateStoredDocument, type StoredDocument } from '@/shared/storage';

const addressDocument: StoredDocument<string> = {
  key: 'bridgeAddress',
  schema: z.string(),
  defaultValue: '',
};

interface RememberedAddress {
  /** The address that was last connected to, or empty. */
  addressText: string;
  rememberAddress: (address: NetworkAddress) => void;
  hasSaveFailed: boolean;
}

export function useRememberedAddress(): RememberedAddress {
  const { data: addressText = '' } = useStoredDocument(addressDocument);
  const { mutate, isError } = useUpdateStoredDocument(addressDocument);
  return {
    addressText,
    rememberAddress: (address) => mutate(() => formatAddress(address)),
    hasSaveFailed: isError,
  };
}
