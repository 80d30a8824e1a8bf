import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startMemoryApi } from '../../dev/memoryApi.js';
import {
  ANYONE,
  countChangedRows,
  createOutsiderClient,
  PRIVATE_TEXT,
} from '../support/routes/fixture.js';
import {
  createRouteFixture,
  listRoutes,
  prepareRequest,
  ROUTE_SAMPLES,
  sendRequest,
} from '../support/routes/index.js';

let fixture;

before(async () => {
  fixture = await createRouteFixture(await startMemoryApi());
});

after(() => fixture.api.close());

/** Values that no outsider may receive, not even from a route that admits them. */
function listPrivateValues() {
  const { api, owner, worker, store, ids } = fixture;
  const { qrSecret } = api.context.db.get('SELECT qrSecret FROM stores WHERE id = ?', store.id);
  const { attendanceId, payslipId, requestId, calculationId, channelId, inquiryId } = ids;
  const privateIds = [attendanceId, payslipId, requestId, calculationId, channelId, inquiryId];
  return [PRIVATE_TEXT, qrSecret, owner.email, worker.email, ids.membershipId, ...privateIds];
}

async function assertRefused(request, name) {
  const client = await createOutsiderClient(fixture, name);
  const rowCountBefore = await countChangedRows(fixture);
  const response = await sendRequest({ ...request, client });
  assert.equal(
    response.status,
    name === 'anonymous' ? 401 : 403,
    `${name}: ${response.status} ${await response.text()}`,
  );
  assert.equal(
    await countChangedRows(fixture),
    rowCountBefore,
    `${name} was refused after a write`,
  );
}

async function assertAdmittedWithoutLeak(request, name) {
  const response = await sendRequest({
    ...request,
    client: await createOutsiderClient(fixture, name),
  });
  const text = await response.text();
  // The sample was built for another caller, so a rule may still refuse it.
  assert.ok(
    response.ok || [409, 422].includes(response.status),
    `${name}: ${response.status} ${text}`,
  );
  const leakedValues = listPrivateValues().filter((value) => text.includes(value));
  assert.deepEqual(leakedValues, [], `${name} received private values in ${text}`);
}

test('every route has a sample in test/support/routes', () => {
  const routes = listRoutes(fixture.api.app);
  assert.deepEqual(
    routes.filter((route) => !(route in ROUTE_SAMPLES)),
    [],
  );
  assert.equal(routes.length, Object.keys(ROUTE_SAMPLES).length);
});

for (const [route, { admits = [] }] of Object.entries(ROUTE_SAMPLES)) {
  test(`${route} admits its caller and ${admits.join(', ') || 'no outsider'}`, async () => {
    const request = await prepareRequest(fixture, route);
    for (const name of ANYONE.filter((outsider) => !admits.includes(outsider))) {
      await assertRefused(request, name);
    }
    // Its success shows that the refusals were about the sender, not about the request.
    const response = await sendRequest(request);
    assert.ok(response.ok, `caller: ${response.status} ${await response.text()}`);
    for (const name of admits) {
      await assertAdmittedWithoutLeak(await prepareRequest(fixture, route), name);
    }
  });
}
