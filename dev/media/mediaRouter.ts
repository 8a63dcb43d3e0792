import { Router } from "express";

export function createMediaRouter(storageDirectory: string): Router {
  return Router();
}
