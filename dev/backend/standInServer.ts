import { join } from "node:path";
import cors from "cors";
import express from "express";
import { createMediaRouter } from "../media/mediaRouter";
import { createPushRouter } from "../push/pushRouter";
import { getBackendAddress } from "./environment";

const [host = "", backendDirectory = ""] = process.argv.slice(2);
const { standIns: port } = getBackendAddress().ports;

express()
  .use(cors())
  .use("/media", createMediaRouter(join(backendDirectory, "media")))
  .use("/push", createPushRouter())
  .listen(port, host, () => console.log(`listening on ${host}:${port}`));
