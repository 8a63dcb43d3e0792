import { createTurnIceServerProvider } from "./turnIceServerProvider";

it("issues a username that expires in six hours, with its HMAC-SHA1 as the credential", () => {
  const urls = ["turns:turn.northfield.example:5349"];
  const provider = createTurnIceServerProvider({ urls, sharedSecret: "north" });

  // printf 1800021600:maya | openssl dgst -sha1 -hmac north -binary | base64
  const expectedCredential = "W6yb9g3IvtrcHs2aYpfmjoX3ULA=";
  expect(provider.createIceServers("maya", 1_800_000_000_000)).toEqual([
    { urls, username: "1800021600:maya", credential: expectedCredential },
  ]);
});
