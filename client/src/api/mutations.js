import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

/**
 * A mutation that resolves to the response body of `sendRequest(api, variables)`. It stays pending until the
 * visible lists named in `invalidates` have been refetched, so a screen never shows the state before the save.
 *
 * @param {(api: import('axios').AxiosInstance, variables: any) => Promise<{data: any}>} sendRequest
 * @param {object} [options]
 * @param {string[]} [options.invalidates] The first elements of the query keys that the request changes.
 * @param {{queryKey: unknown[], idField?: string}} [options.addsTo] A cached list that gains the response.
 */
export function useApiMutation(sendRequest, { invalidates = [], addsTo } = {}) {
  const { api } = useRuntime();
  const queryClient = useQueryClient();

  // The next screen reads the new item from a list that may not be visible, and so is not refetched yet.
  function addToList(item, { queryKey, idField = 'id' }) {
    queryClient.setQueryData(queryKey, (items) =>
      !items || items.some((other) => other[idField] === item[idField]) ? items : [...items, item],
    );
  }

  return useMutation({
    mutationFn: async (variables) => (await sendRequest(api, variables)).data,
    onSuccess: (data) => {
      if (addsTo) addToList(data, addsTo);
      return Promise.all(
        invalidates.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })),
      );
    },
  });
}
