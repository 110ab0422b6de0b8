import { createDecipheriv, randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { decryptContent, encryptContent, masterKeysSchema, rewrapDataKey } from '../../src/storage/encryption.js';

const content = Buffer.from('900101-1******');
const oldKeys = new Map([[1, randomBytes(32)]]);
const newKeys = new Map([[2, randomBytes(32)]]);

/** Decrypts a nonce, a tag and a ciphertext without the module under test. */
function decryptAesGcm(key: Buffer, sealed: Buffer) {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12)).setAuthTag(sealed.subarray(12, 28));
  return Buffer.concat([decipher.update(sealed.subarray(28)), decipher.final()]);
}

function readDataKey(envelope: Buffer) {
  return decryptAesGcm(oldKeys.get(1)!, envelope.subarray(4, 64));
}

test('an envelope is AES-256-GCM under a data key that the master key seals', () => {
  const envelope = encryptContent(oldKeys, content);

  expect(decryptAesGcm(readDataKey(envelope), envelope.subarray(64))).toEqual(content);
});

test('each envelope has its own data key', () => {
  expect(readDataKey(encryptContent(oldKeys, content))).not.toEqual(readDataKey(encryptContent(oldKeys, content)));
});

test('an envelope decrypts to its content', () => {
  expect(decryptContent(oldKeys, encryptContent(oldKeys, content))).toEqual(content);
});

test('an envelope does not contain its content', () => {
  expect(encryptContent(oldKeys, content).includes(content)).toBe(false);
});

test('altering any byte of an envelope fails decryption', () => {
  const envelope = encryptContent(oldKeys, content);

  for (const [index, byte] of envelope.entries()) {
    const alteredEnvelope = Buffer.from(envelope);
    alteredEnvelope[index] = byte ^ 1;
    expect(() => decryptContent(oldKeys, alteredEnvelope)).toThrow();
  }
});

test('a rewrapped envelope no longer needs the old master key', () => {
  const envelope = rewrapDataKey(new Map([...oldKeys, ...newKeys]), encryptContent(oldKeys, content));

  expect(decryptContent(newKeys, envelope)).toEqual(content);
});

test('MASTER_KEYS cannot give one version to two keys', () => {
  const text = [randomBytes(32), randomBytes(32)].map((key) => `1:${key.toString('base64')}`).join(',');

  expect(() => masterKeysSchema.parse(text)).toThrow('each version once');
});
