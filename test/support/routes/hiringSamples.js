import { addColleague, createOwner, createWorker, MONDAY, STORE_INPUT } from '../scenario.js';
import { addFormerWorker, ANY_USER, ANY_WORKER, NEXT_MONDAY, PRIVATE_TEXT } from './fixture.js';

const TERMS = { hourlyWage: 11_000, startDate: NEXT_MONDAY, insurance: 'none' };

async function prepareApplicant({ api }) {
  return { client: await createWorker(api), body: { message: 'I can work weekends' } };
}

async function createApplication({ api, store }) {
  const applicant = await createWorker(api);
  const { id } = await applicant.post(`/stores/${store.id}/applications`, {
    message: PRIVATE_TEXT,
  });
  return { applicant, params: { applicationId: id } };
}

async function prepareDecision(fixture) {
  return { params: (await createApplication(fixture)).params };
}

export const hiringSamples = {
  'GET /places': { admits: ANY_USER, query: { q: '마포' } },
  'GET /stores/nearby': {
    caller: 'worker',
    admits: ANY_USER,
    query: { lat: STORE_INPUT.lat, lng: STORE_INPUT.lng, radiusKm: 3 },
  },
  'GET /stores': { admits: ANY_USER },
  'POST /stores': {
    admits: ['otherOwner'],
    body: STORE_INPUT,
    prepare: async ({ api }) => ({ client: await createOwner(api) }),
  },
  'GET /stores/:storeId': { admits: ANY_USER },
  'PATCH /stores/:storeId': { body: { ...STORE_INPUT, effectiveFrom: MONDAY } },

  'GET /applications': { caller: 'worker', admits: ANY_WORKER },
  'GET /stores/:storeId/applications': { query: { status: 'pending' } },
  'POST /stores/:storeId/applications': { admits: ANY_WORKER, prepare: prepareApplicant },
  'POST /applications/:applicationId/accept': { body: TERMS, prepare: prepareDecision },
  'POST /applications/:applicationId/reject': { prepare: prepareDecision },
  'POST /applications/:applicationId/withdraw': {
    async prepare(fixture) {
      const { applicant, params } = await createApplication(fixture);
      return { client: applicant, params };
    },
  },

  'GET /stores/:storeId/invites': {},
  'POST /stores/:storeId/invites': {
    body: { validDays: 7 },
    // A store has a limit of active invites.
    async prepare({ owner, store, ids }) {
      const { items } = await owner.get(`/stores/${store.id}/invites`);
      const addedInvites = items.filter((invite) => invite.code !== ids.code);
      await Promise.all(addedInvites.map((invite) => owner.post(`/invites/${invite.id}/revoke`)));
    },
  },
  'POST /invites/:inviteId/revoke': {
    async prepare({ owner, store }) {
      const invite = await owner.post(`/stores/${store.id}/invites`);
      return { params: { inviteId: invite.id } };
    },
  },
  'GET /invites/:code/store': { caller: 'worker', admits: ANY_WORKER },
  'POST /invites/:code/applications': { admits: ANY_WORKER, prepare: prepareApplicant },

  'GET /stores/:storeId/memberships': { query: { status: 'active' } },
  'GET /memberships/:membershipId': {},
  'PATCH /memberships/:membershipId': {
    body: { hourlyWage: 12_000, insurance: 'withholding3_3', effectiveFrom: NEXT_MONDAY },
  },
  'POST /memberships/:membershipId/end': {
    body: { endDate: MONDAY },
    async prepare(fixture) {
      const { membership } = await addColleague(fixture);
      return { params: { membershipId: membership.id } };
    },
  },
  'DELETE /memberships/:membershipId/end': {
    async prepare({ owner, membership }) {
      await owner.post(`/memberships/${membership.id}/end`, { endDate: '2027-06-30' });
    },
  },
  'POST /memberships/:membershipId/rehire': {
    body: TERMS,
    async prepare(fixture) {
      const { membership } = await addFormerWorker(fixture);
      return { params: { membershipId: membership.id } };
    },
  },
};
