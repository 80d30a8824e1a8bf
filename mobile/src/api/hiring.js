import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';

const APPLICATION_EVENTS = ['application.changed'];
const HIRE_EVENTS = [...APPLICATION_EVENTS, 'membership.changed'];
const INVITE_EVENTS = ['invite.changed'];

/** The owner's list. `data.pendingCount` counts the pending applications of every page. */
export function useStoreApplications(storeId, status = 'pending') {
  return usePagedApiQuery(`/stores/${storeId}/applications`, {
    params: { status },
    refreshOn: APPLICATION_EVENTS,
    scope: { storeId },
  });
}

/** The worker's applications, newest first; only those to one store if `storeId` is given. */
export function useOwnApplications(storeId) {
  return usePagedApiQuery('/applications', {
    params: { storeId },
    refreshOn: APPLICATION_EVENTS,
    scope: { storeId },
  });
}

export function useSubmitApplication(storeId) {
  const sendRequest = (input) => http.post(`/stores/${storeId}/applications`, input);
  return useApiMutation(sendRequest, APPLICATION_EVENTS, { storeId });
}

export function useAcceptApplication({ id, storeId }) {
  const sendRequest = (terms) => http.post(`/applications/${id}/accept`, terms);
  return useApiMutation(sendRequest, HIRE_EVENTS, { storeId });
}

export function useRejectApplication({ id, storeId }) {
  const sendRequest = () => http.post(`/applications/${id}/reject`);
  return useApiMutation(sendRequest, APPLICATION_EVENTS, { storeId });
}

export function useWithdrawApplication({ id, storeId }) {
  const sendRequest = () => http.post(`/applications/${id}/withdraw`);
  return useApiMutation(sendRequest, APPLICATION_EVENTS, { storeId });
}

export function useRehireWorker({ id, storeId }) {
  const sendRequest = (terms) => http.post(`/memberships/${id}/rehire`, terms);
  return useApiMutation(sendRequest, HIRE_EVENTS, { storeId });
}

export function useInvites(storeId) {
  return useApiQuery(`/stores/${storeId}/invites`, {
    refreshOn: INVITE_EVENTS,
    scope: { storeId },
  });
}

export function useCreateInvite(storeId) {
  const sendRequest = (input) => http.post(`/stores/${storeId}/invites`, input);
  return useApiMutation(sendRequest, INVITE_EVENTS, { storeId });
}

export function useRevokeInvite({ id, storeId }) {
  return useApiMutation(() => http.post(`/invites/${id}/revoke`), INVITE_EVENTS, { storeId });
}

export function useInvitingStore(code) {
  return useApiQuery(`/invites/${code}/store`, { persist: false, staleTime: 0 });
}

export function useSubmitInvitedApplication(code) {
  return useApiMutation(() => http.post(`/invites/${code}/applications`), APPLICATION_EVENTS);
}
