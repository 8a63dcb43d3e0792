import { expoCipher } from "./expoCipher";

const PLAINTEXT = [1, 2, 0];
const mockOutput = Uint8Array.of(...PLAINTEXT, ...new Uint8Array(16));

jest.mock("expo-crypto", () => ({
  AESEncryptionKey: { import: async (key) => key },
  AESSealedData: { fromCombined: () => ({ ivSize: 12, tagSize: 16 }) },
  aesDecryptAsync: async () => mockOutput,
}));

it("drops the zero bytes that older Android versions append to the plaintext", async () => {
  const sealed = new Uint8Array(12 + PLAINTEXT.length + 16);

  const plaintext = await expoCipher.decrypt(new Uint8Array(32), sealed, new Uint8Array());

  expect([...plaintext]).toEqual(PLAINTEXT);
});
