import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAG_USER_PRESENT = 0x01;
const FLAG_USER_VERIFIED = 0x04;
const FLAG_CREDENTIAL_INCLUDED = 0x40;
const CREDENTIAL_ID_LENGTH = 16;

function hashSha256(data) {
  return createHash('sha256').update(data).digest();
}

/** An ES256 key in COSE form: key type, algorithm, curve, x and y. */
function encodePublicKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/**
 * A software authenticator with one credential. Like a synced passkey, its sign count stays 0.
 * Each method takes the server's options and returns the request body that answers them.
 */
export function createAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(CREDENTIAL_ID_LENGTH);

  function buildAuthenticatorData(rpId, flags) {
    return Buffer.concat([hashSha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  }

  function buildRequestBody(challenge, responseBytes) {
    const id = credentialId.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(responseBytes).map(([name, bytes]) => [
        name,
        Buffer.from(bytes).toString('base64url'),
      ]),
    );
    return { challenge, credential: { id, rawId: id, type: 'public-key', response } };
  }

  function createAttestation({ challenge, rp }) {
    const flags = FLAG_USER_PRESENT | FLAG_USER_VERIFIED | FLAG_CREDENTIAL_INCLUDED;
    const aaguid = Buffer.alloc(16);
    const authData = Buffer.concat([
      buildAuthenticatorData(rp.id, flags),
      aaguid,
      Buffer.from([0, CREDENTIAL_ID_LENGTH]),
      credentialId,
      encodePublicKey(publicKey),
    ]);
    return buildRequestBody(challenge, {
      clientDataJSON: JSON.stringify({ type: 'webauthn.create', challenge, origin: defaultOrigin }),
      attestationObject: isoCBOR.encode(
        new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData })),
      ),
    });
  }

  function createAssertion(
    { challenge, rpId },
    { origin = defaultOrigin, isVerified = true } = {},
  ) {
    const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin });
    const flags = FLAG_USER_PRESENT | (isVerified ? FLAG_USER_VERIFIED : 0);
    const authenticatorData = buildAuthenticatorData(rpId, flags);
    const signedBytes = Buffer.concat([authenticatorData, hashSha256(clientDataJSON)]);
    const signature = sign('sha256', signedBytes, privateKey);
    return buildRequestBody(challenge, { clientDataJSON, authenticatorData, signature });
  }

  return { createAttestation, createAssertion };
}

/** Adds a passkey to the account of `user`. Returns the passkey and its authenticator. */
export async function registerPasskey(api, user) {
  const authenticator = createAuthenticator(api.context.settings.publicUrl);
  const options = await user.post('/me/passkeys/options');
  const passkey = await user.post('/me/passkeys', authenticator.createAttestation(options));
  return { authenticator, passkey };
}
