// Apart from the rest of the API, since Home needs it before any schema has loaded.
import {queryOptions} from '@tanstack/react-query';
import {api} from '../../../api/client';

export const methodsQuery = queryOptions({
  queryKey: ['cards'],
  queryFn: async () => (await api('GET /v1/payment-methods')).items,
});
