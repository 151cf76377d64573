import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/shared/services';

import { readDocument, writeDocument, type StoredDocument } from './storedDocument';

export function useStoredDocument<Value>(document: StoredDocument<Value>): UseQueryResult<Value> {
  const { userDatabase } = useServices();
  return useQuery({
    queryKey: ['document', document.key],
    queryFn: () => readDocument(userDatabase, document),
  });
}

/** `mutate` takes a function of the stored value. Updates of one document run one at a time. */
export function useUpdateStoredDocument<Value>(
  document: StoredDocument<Value>,
): UseMutationResult<Value, Error, (current: Value) => Value> {
  const { userDatabase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: document.key },
    mutationFn: async (updateValue) => {
      const value = updateValue(await readDocument(userDatabase, document));
      await writeDocument(userDatabase, document, value);
      return value;
    },
    onSuccess: (value) => queryClient.setQueryData(['document', document.key], value),
  });
}
