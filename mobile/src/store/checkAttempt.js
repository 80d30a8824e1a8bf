import { i18n } from '@dangbeon/locales';
import { judgeProof } from '@dangbeon/rules/checkProof.js';
import { describeError } from '../api/errors';

/** The phone's clock may be wrong, so the server has the last word on these while it is reachable. */
const CLOCK_DEPENDENT_REFUSALS = ['qrExpired', 'qrNotYetValid'];

/** Server refusals that concern only one method's proof, so the next method can still succeed. */
const PROOF_REFUSAL_PATTERN = /^attendance\.(tooFar|poorAccuracy|methodDisabled|wifi|qr)/;

/** Returns, per method, a function that resolves with `{ proof }` or with a failure's `{ message }`. */
export function createProofCollectors({ location, wifi, scanQrCode }) {
  return {
    async gps() {
      const { position, failure } = await location.getPosition();
      return failure
        ? { message: i18n.t(`common.location.${failure}`) }
        : { proof: { method: 'gps', ...position } };
    },
    wifi: async () => ({ proof: { method: 'wifi', bssid: await wifi.getBssid() } }),
    async qr() {
      const { code, failure } = await scanQrCode();
      return failure
        ? { message: i18n.t(`checks.scanner.${failure}`) }
        : { proof: { method: 'qr', code } };
    },
  };
}

async function attemptMethod(collectProof, { store, check, queue }) {
  const { proof, message } = await collectProof();
  if (!proof) return { status: 'failed', message };

  const provenCheck = { ...check, proof, capturedAt: Date.now() };
  const verdict = judgeProof(store, proof, provenCheck.capturedAt);
  if (verdict.refusal === null) return queue.submitCheck(provenCheck);

  const serverOutcome = CLOCK_DEPENDENT_REFUSALS.includes(verdict.refusal)
    ? await queue.sendWithoutQueuing(provenCheck)
    : null;
  return (
    serverOutcome ?? {
      status: 'failed',
      message: i18n.t(`attendance.errors.${verdict.refusal}`, verdict),
    }
  );
}

/**
 * Tries the store's methods in order until one proves the check.
 * @param {object} attempt
 * @param {(method: string, step: { status: string, message?: string }) => void} attempt.onStep
 * @returns {Promise<import('./checkQueue').CheckOutcome | { status: 'failed' }>}
 */
export async function runCheckAttempt({ collectors, onStep, ...attempt }) {
  for (const method of attempt.store.methods) {
    onStep(method, { status: 'running' });
    const outcome = await attemptMethod(collectors[method], attempt).catch((error) => ({
      status: 'failed',
      message: describeError(error),
    }));
    if (outcome.status !== 'failed' && !PROOF_REFUSAL_PATTERN.test(outcome.code)) {
      onStep(method, { status: 'passed' });
      return outcome;
    }
    onStep(method, { status: 'failed', message: outcome.message });
  }
  return { status: 'failed' };
}
