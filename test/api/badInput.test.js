import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { startMemoryApi } from '../../dev/memoryApi.js';
import {
  generateUnusualValue,
  listFields,
  listInvalidBodyValues,
  listInvalidQueryValues,
  replaceField,
} from '../support/routes/badInputs.js';
import { countChangedRows } from '../support/routes/fixture.js';
import {
  createRouteFixture,
  prepareRequest,
  ROUTE_SAMPLES,
  sendRequest,
} from '../support/routes/index.js';
import { ROUTE_VARIANTS } from '../support/routes/variants.js';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 20270308),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 10),
  endOnFailure: true,
};

const INVALID_PATH_SEGMENTS = ['unknown', '2027-02-30', '-1', '9'.repeat(400), '%00', '%E0%A4%A'];
const OVERSIZED_TEXT = 'x'.repeat(101 * 1024);
const TRANSLATION_KEY_OR_GAP = /^\w+(\.\w+)+$|\{\{|undefined|NaN/;

/** A wrong credential uses up its challenge or one attempt, which is a write of one row. */
const FAILED_ATTEMPT_CODES = ['auth.passkeyRejected', 'auth.wrongCode'];

/** Any list may read these, although its sample has none of them. */
const PAGING_FIELDS = [
  { keys: ['query', 'cursor'], value: 0 },
  { keys: ['query', 'after'], value: 0 },
];

let fixture;

before(async () => {
  fixture = await createRouteFixture(await startMemoryApi());
});

after(() => fixture.api.close());

/** Sends `request`. If it fails, that must be a 4xx with a readable message and no write. */
async function sendAndAssertHandled(request) {
  const rowCountBefore = await countChangedRows(fixture);
  const response = await sendRequest(request);
  const text = await response.text();
  const input = JSON.stringify([request.path, request.query, request.body]).slice(0, 1000);
  const summary = `${input} gave ${response.status} ${text.slice(0, 300)}`;
  if (response.ok) return { status: response.status, summary };

  const { error } = JSON.parse(text);
  assert.ok(response.status < 500, summary);
  assert.ok(error.code && error.message, summary);
  assert.doesNotMatch(error.message, TRANSLATION_KEY_OR_GAP, summary);
  const maxRowCount = rowCountBefore + (FAILED_ATTEMPT_CODES.includes(error.code) ? 1 : 0);
  assert.ok((await countChangedRows(fixture)) <= maxRowCount, `Rows changed: ${summary}`);
  return { status: response.status, error, summary };
}

function listInputFields({ query = {}, body = {} }) {
  return [...listFields(query, ['query']), ...listFields(body, ['body'])];
}

function replaceInputField({ query = {}, body, ...request }, keys, value) {
  return { ...request, ...replaceField({ query, body }, keys, value) };
}

async function assertInvalidFieldsNamed(request) {
  for (const { keys, value: validValue } of listInputFields(request)) {
    const listInvalidValues = keys[0] === 'body' ? listInvalidBodyValues : listInvalidQueryValues;
    for (const value of listInvalidValues(validValue)) {
      const result = await sendAndAssertHandled(replaceInputField(request, keys, value));
      assert.equal(result.status, 422, result.summary);
      assert.ok(result.error.fields?.[keys.slice(1).join('.')], result.summary);
    }
  }
}

async function assertInvalidPathsRefused(route, request) {
  const patternSegments = route.split(' ')[1].split('/');
  const indexes = [...patternSegments.keys()].filter((index) => patternSegments[index][0] === ':');
  for (const index of indexes) {
    for (const segment of INVALID_PATH_SEGMENTS) {
      const path = request.path.split('/').with(index, segment).join('/');
      const { status, summary } = await sendAndAssertHandled({ ...request, path });
      assert.ok([404, 422].includes(status), summary);
    }
  }
}

async function assertUnreadableBodiesRefused({ photo, ...request }) {
  const oversizedBody = { ...request.body, padding: OVERSIZED_TEXT };
  const oversized = await sendAndAssertHandled({ ...request, body: oversizedBody });
  assert.equal(oversized.status, 413, oversized.summary);
  const truncated = await sendAndAssertHandled({ ...request, bodyText: '{"name":' });
  assert.equal(truncated.status, 422, truncated.summary);
}

async function isListRequest(request) {
  if (request.method !== 'GET') return false;
  const response = await sendRequest(request);
  return (await response.text()).includes('"items":');
}

/** An accepted request can consume what it refers to, so `prepare` then builds another. */
async function assertUnusualValuesHandled(firstRequest, prepare) {
  const pagingFields = (await isListRequest(firstRequest)) ? PAGING_FIELDS : [];
  const generators = [...listInputFields(firstRequest), ...pagingFields].map(({ keys, value }) =>
    fc.record({ keys: fc.constant(keys), value: generateUnusualValue(value) }),
  );
  if (generators.length === 0) return;

  let request = firstRequest;
  const changeLists = fc.uniqueArray(fc.oneof(...generators), {
    minLength: 1,
    maxLength: 2,
    selector: ({ keys }) => keys[1],
  });
  const property = fc.asyncProperty(changeLists, async (changes) => {
    const { error } = await sendAndAssertHandled(
      changes.reduce((result, { keys, value }) => replaceInputField(result, keys, value), request),
    );
    if (!error && request.method !== 'GET') request = await prepare();
  });
  const omissions = listInputFields(firstRequest).map(({ keys }) => [[{ keys, value: undefined }]]);
  await fc.assert(property, {
    ...PROPERTY_OPTIONS,
    examples: omissions,
    numRuns: omissions.length + PROPERTY_OPTIONS.numRuns,
  });
}

async function assertBadInputHandled(route, prepare) {
  const request = await prepare();
  await assertInvalidFieldsNamed(request);
  await assertInvalidPathsRefused(route, request);
  if (request.method !== 'GET') await assertUnreadableBodiesRefused(request);
  await assertUnusualValuesHandled(request, prepare);
  // Its success shows that the refusals were about the input. It also restores the sample's values.
  const { error, summary } = await sendAndAssertHandled(await prepare());
  assert.equal(error, undefined, summary);
}

async function prepareVariant({ route, prepare }) {
  const request = await prepareRequest(fixture, route);
  const variant = await prepare(fixture);
  return { ...request, ...variant, body: { ...request.body, ...variant.body } };
}

for (const variant of ROUTE_VARIANTS) {
  test(`${variant.route} (${variant.name}) refuses bad input and changes nothing`, () =>
    assertBadInputHandled(variant.route, () => prepareVariant(variant)));
}

for (const route of Object.keys(ROUTE_SAMPLES)) {
  test(`${route} refuses bad input and changes nothing`, () =>
    assertBadInputHandled(route, () => prepareRequest(fixture, route)));
}
