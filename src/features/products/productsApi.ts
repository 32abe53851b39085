import { api, type PageProductReportSummary, type ProductReport } from '@/api/generated/api';
import { OFFSET_PAGINATION } from '@/api/pagination';

export const productsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProductPages: build.infiniteQuery<PageProductReportSummary, string, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ queryArg: search, pageParam: offset }) => ({
        url: '/product-reports',
        params: { search, offset },
      }),
      providesTags: ['productReports'],
    }),
    submitProductForm: build.mutation<ProductReport, { form: FormData; idempotencyKey: string }>({
      query: ({ form, idempotencyKey }) => ({
        url: '/product-reports',
        method: 'POST',
        headers: { 'Idempotency-Key': idempotencyKey },
        body: form,
      }),
      invalidatesTags: ['productReports', 'entitlement'],
    }),
  }),
});
