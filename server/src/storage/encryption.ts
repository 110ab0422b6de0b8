import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { z } from 'zod';

// Envelope layout: master key version (uint32) | sealed data key | sealed content.
// A sealed value is: nonce | authentication tag | AES-256-GCM ciphertext.

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const VERSION_LENGTH = 4;
const HEADER_LENGTH = VERSION_LENGTH + NONCE_LENGTH + TAG_LENGTH + KEY_LENGTH;

/** Master keys by version. The highest version encrypts; every version decrypts. */
export type MasterKeys = Map<number, Buffer>;

function parseMasterKeys(text: string): MasterKeys {
  const pairs = text.split(',').map((pair) => pair.split(':'));
  return new Map(pairs.map(([version, key = '']) => [Number(version), Buffer.from(key, 'base64')]));
}

export const masterKeysSchema = z
  .string()
  .regex(
    /^\d{1,9}:[\w+/]{43}=(,\d{1,9}:[\w+/]{43}=)*$/,
    'Expected comma-separated version:key pairs of 32 base64 bytes',
  )
  .refine((text) => parseMasterKeys(text).size === text.split(',').length, 'Expected each version once')
  .transform(parseMasterKeys);

function sealBytes(key: Buffer, plaintext: Uint8Array): Buffer {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  const ciphertextChunks = [cipher.update(plaintext), cipher.final()];
  return Buffer.concat([nonce, cipher.getAuthTag(), ...ciphertextChunks]);
}

function unsealBytes(key: Buffer, sealed: Buffer): Buffer {
  const decipher = createDecipheriv(ALGORITHM, key, sealed.subarray(0, NONCE_LENGTH), { authTagLength: TAG_LENGTH });
  decipher.setAuthTag(sealed.subarray(NONCE_LENGTH, NONCE_LENGTH + TAG_LENGTH));
  return Buffer.concat([decipher.update(sealed.subarray(NONCE_LENGTH + TAG_LENGTH)), decipher.final()]);
}

function getMasterKey(masterKeys: MasterKeys, version: number): Buffer {
  const key = masterKeys.get(version);
  if (!key) throw new Error(`MASTER_KEYS has no key with version ${version}`);
  return key;
}

function createHeader(masterKeys: MasterKeys, dataKey: Buffer): Buffer {
  const version = Math.max(...masterKeys.keys());
  const versionBytes = Buffer.alloc(VERSION_LENGTH);
  versionBytes.writeUInt32BE(version);
  return Buffer.concat([versionBytes, sealBytes(getMasterKey(masterKeys, version), dataKey)]);
}

function readDataKey(masterKeys: MasterKeys, envelope: Buffer): Buffer {
  const masterKey = getMasterKey(masterKeys, envelope.readUInt32BE());
  return unsealBytes(masterKey, envelope.subarray(VERSION_LENGTH, HEADER_LENGTH));
}

export function encryptContent(masterKeys: MasterKeys, content: Uint8Array): Buffer {
  const dataKey = randomBytes(KEY_LENGTH);
  return Buffer.concat([createHeader(masterKeys, dataKey), sealBytes(dataKey, content)]);
}

/** Throws if any byte of `envelope` was altered. */
export function decryptContent(masterKeys: MasterKeys, envelope: Buffer): Buffer {
  return unsealBytes(readDataKey(masterKeys, envelope), envelope.subarray(HEADER_LENGTH));
}

/** Seals the data key under the highest master key, without decrypting the content. */
export function rewrapDataKey(masterKeys: MasterKeys, envelope: Buffer): Buffer {
  const header = createHeader(masterKeys, readDataKey(masterKeys, envelope));
  return Buffer.concat([header, envelope.subarray(HEADER_LENGTH)]);
}
