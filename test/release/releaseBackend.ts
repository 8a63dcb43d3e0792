import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { cpSync, writeFileSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import express from "express";
import { getBackendDirectory, writeFirebaseProject } from "../../dev/backend/buildBackend";
import { createBackendEnvironment, getBackendAddress } from "../../dev/backend/environment";
import { createProcessGroup } from "../../dev/backend/processGroup";
import { startEmulators } from "../../dev/backend/startBackend";
import { BASE_PORTS, getPorts, LOOPBACK_HOST, type BackendAddress } from "../../dev/ports";
import { serveModel } from "../support/modelServer";

const BUCKET = "media";
/** Added to the port offset of the backend that the other tests use. */
const EXTRA_PORT_OFFSET = 2;

/** Keeps the objects of requests that carry an S3 signature. It does not verify the signature. */
async function serveBucket() {
  const objects = new Map<string, Buffer>();
  const server = express()
    .put("/*key", express.raw({ limit: "5mb" }), (request, response) => {
      if (!request.query["X-Amz-Signature"]) return response.sendStatus(403);
      objects.set(request.path, request.body);
      response.sendStatus(200);
    })
    .get("/*key", (request, response) => response.send(objects.get(request.path)))
    .listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  const endpoint = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  return { endpoint, close: () => server.close().closeAllConnections() };
}

/**
 * Runs the bundle that `firebase deploy` uploads in a second Functions emulator, configured as an
 * operator would, against the suite's Auth, Firestore and maildev and against loopback servers.
 */
export async function startReleaseBackend(answerChunks: string[]) {
  const { host, ports } = getBackendAddress();
  const suitePortOffset = ports.metro - BASE_PORTS.metro;
  const portOffset = suitePortOffset + EXTRA_PORT_OFFSET;
  const bucket = await serveBucket();
  const model = await serveModel({ answerChunks, transcription: { text: "Trae una chaqueta" } });
  const group = createProcessGroup(console.error);
  group.onStop(bucket.close);
  group.onStop(model.close);

  const directory = join(getBackendDirectory(portOffset), "functions");
  writeFirebaseProject(portOffset, host);
  execFileSync("npm", ["run", "--silent", "build:functions"], { stdio: "ignore" });
  cpSync("functions/lib", join(directory, "lib"), { recursive: true });
  const settings = [
    "MAIL_FROM=hello@quadside.example",
    `S3_ENDPOINT=${bucket.endpoint}`,
    "S3_REGION=local",
    `S3_BUCKET=${BUCKET}`,
    `MODEL_BASE_URL=${model.baseUrl}`,
    "MODEL_CHAT_NAME=chat",
    "MODEL_TRANSCRIPTION_NAME=speech",
  ];
  const secrets = {
    SIGN_IN_SECRET: "s".repeat(32),
    SMTP_URL: `smtp://${host}:${ports.smtp}`,
    S3_ACCESS_KEY_ID: "key",
    S3_SECRET_ACCESS_KEY: "secret",
    MODEL_API_KEY: model.apiKey,
  };
  writeFileSync(join(directory, ".env"), settings.join("\n"));
  writeFileSync(join(directory, ".secret.local"), `QUADSIDE_SECRETS='${JSON.stringify(secrets)}'`);

  const address: BackendAddress = {
    host,
    ports: { ...ports, functions: getPorts(portOffset).functions },
  };
  return {
    address,
    mediaUrl: `${bucket.endpoint}/${BUCKET}`,
    ready: startEmulators(
      group,
      portOffset,
      ["functions"],
      createBackendEnvironment(suitePortOffset),
    ),
    stop: group.stop,
  };
}
