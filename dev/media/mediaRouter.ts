import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { raw, Router, type Request, type RequestHandler } from "express";
import { createUploadSignature, STORAGE_SECRET } from "./diskMediaStorage";

const requireSecret: RequestHandler = (request, response, next) => {
  if (request.get("authorization") === STORAGE_SECRET) next();
  else response.sendStatus(403);
};

function getObjectKey(request: Request): string {
  return request.path.slice(1);
}

function hasValidSignature(request: Request, byteCount: number): boolean {
  const expiresAt = Number(request.query.expiresAt);
  const signature = createUploadSignature(getObjectKey(request), byteCount, expiresAt);
  return expiresAt > Date.now() && request.query.signature === signature;
}

/** A bucket on disk: anyone reads an object by its key, and only a signed URL creates one. */
export function createMediaRouter(storageDirectory: string): Router {
  mkdirSync(storageDirectory, { recursive: true });
  // Encoding the slashes keeps every object directly inside `storageDirectory`.
  const getFileName = (request: Request) => encodeURIComponent(getObjectKey(request));
  const getFilePath = (request: Request) => join(storageDirectory, getFileName(request));
  const objectRoute = "/:ownerId/:mediaId/:partName";

  return Router()
    .get("/", requireSecret, (request, response) => {
      const objectKeys = readdirSync(storageDirectory).map(decodeURIComponent);
      response.json(objectKeys.filter((key) => key.startsWith(String(request.query.prefix))));
    })
    .get(objectRoute, (request, response) => {
      if (!existsSync(getFilePath(request))) response.sendStatus(404);
      else response.sendFile(getFileName(request), { root: storageDirectory });
    })
    .put(objectRoute, raw({ limit: "4mb" }), (request, response) => {
      const body: unknown = request.body;
      if (!Buffer.isBuffer(body) || !hasValidSignature(request, body.length)) {
        response.sendStatus(403);
      } else if (existsSync(getFilePath(request))) {
        response.sendStatus(412);
      } else {
        writeFileSync(getFilePath(request), body);
        response.sendStatus(200);
      }
    })
    .delete(objectRoute, requireSecret, (request, response) => {
      rmSync(getFilePath(request), { force: true });
      response.sendStatus(204);
    });
}
