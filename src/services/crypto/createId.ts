import nacl from "tweetnacl";
import { encodeBase64 } from "@domain/encoding";

/** A random document id with about 118 bits of entropy, made of letters, digits and hyphens. */
export function createId(): string {
  return encodeBase64(nacl.randomBytes(15)).replace(/[+/]/g, "-");
}
