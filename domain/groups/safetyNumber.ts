import nacl from "tweetnacl";
import { listPublicKeys, type Conversation } from "../chats/conversation";
import { encodeUtf8 } from "../encoding";

const FINGERPRINT_LABEL = "quadside-safety-number-v1";
const BLOCKS_PER_USER = 6;
const BYTES_PER_BLOCK = 5;
const DIGITS_PER_BLOCK = 5;

export interface UserKeys {
  userId: string;
  publicKeys: string[];
}

/** 30 digits, or about 100 bits, of a hash of one user's id and device keys. */
function createFingerprint({ userId, publicKeys }: UserKeys): string[] {
  const digest = nacl.hash(
    encodeUtf8(JSON.stringify([FINGERPRINT_LABEL, userId, [...publicKeys].sort()])),
  );
  return Array.from({ length: BLOCKS_PER_USER }, (_, index) => {
    const bytes = digest.subarray(index * BYTES_PER_BLOCK, (index + 1) * BYTES_PER_BLOCK);
    const value = bytes.reduce((total, byte) => total * 256 + byte, 0);
    return String(value % 10 ** DIGITS_PER_BLOCK).padStart(DIGITS_PER_BLOCK, "0");
  });
}

/** Twelve blocks of five digits, the same for both users when they hold the same keys. */
export function createSafetyNumber(user: UserKeys, otherUser: UserKeys): string[] {
  return (user.userId < otherUser.userId ? [user, otherUser] : [otherUser, user]).flatMap(
    createFingerprint,
  );
}

/**
 * The keys that the safety number of `device`'s user and `partnerId` covers. The server wrote
 * `deviceKeys`, so this device's real key is added, and in a direct conversation every key that is
 * not the user's own counts as the partner's, whichever user it names.
 */
export function listComparedKeys(
  { type, deviceKeys }: Pick<Conversation, "type" | "deviceKeys">,
  device: { userId: string; publicKey: string },
  partnerId: string,
): [own: UserKeys, partner: UserKeys] {
  const ownKeys = new Set([...listPublicKeys(deviceKeys, device.userId), device.publicKey]);
  const partnerKeys = Object.values(deviceKeys)
    .filter(({ userId }) => (type === "direct" ? userId !== device.userId : userId === partnerId))
    .map(({ publicKey }) => publicKey);
  return [
    { userId: device.userId, publicKeys: [...ownKeys] },
    { userId: partnerId, publicKeys: partnerKeys },
  ];
}
