import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';

/** The POST is idempotent: each user has one inquiry. */
export function useOwnInquiry() {
  return useApiQuery('/inquiries', { queryFn: () => http.post('/inquiries') });
}

/** For support staff only. */
export function useInquiries(status) {
  return usePagedApiQuery('/inquiries', {
    params: { status },
    refreshOn: ['message.new', 'message.read', 'inquiry.changed'],
  });
}

export function useCloseInquiry(inquiryId) {
  return useApiMutation(() => http.post(`/inquiries/${inquiryId}/close`), ['inquiry.changed']);
}
