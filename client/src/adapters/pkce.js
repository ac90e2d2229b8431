import * as Crypto from 'expo-crypto';

const VERIFIER_BYTE_COUNT = 32;

const convertToBase64Url = (base64) => base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');

/** Returns a random PKCE verifier and its S256 challenge (RFC 7636). */
export async function createPkcePair() {
  const randomBytes = await Crypto.getRandomBytesAsync(VERIFIER_BYTE_COUNT);
  const codeVerifier = convertToBase64Url(btoa(String.fromCharCode(...randomBytes)));
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return { codeVerifier, codeChallenge: convertToBase64Url(digest) };
}
