import { AwsClient } from "aws4fetch";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";
import { SECOND_MS } from "@domain/time";
import { UPLOAD_HEADERS, UPLOAD_URL_LIFETIME_SEC, type MediaStorage } from "./MediaStorage";

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

interface S3Config {
  /** The server's address without the bucket. Objects are addressed in path style. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

const xmlParser = new XMLParser({ parseTagValue: false, isArray: (name) => name === "Contents" });

export function createS3MediaStorage({ endpoint, bucket, ...credentials }: S3Config): MediaStorage {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 2 });
  const bucketUrl = `${endpoint.replace(/\/+$/, "")}/${bucket}`;

  async function sendRequest(method: "GET" | "DELETE", url: string): Promise<string> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(url, { method, signal });
    const body = await response.text();
    if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${body}`);
    return body;
  }

  async function listObjects(prefix: string, continuationToken?: string): Promise<string[]> {
    const query = new URLSearchParams({ "list-type": "2", prefix });
    if (continuationToken) query.set("continuation-token", continuationToken);
    const xml = await sendRequest("GET", `${bucketUrl}?${query}`);
    const page = listingSchema.parse(xmlParser.parse(xml)).ListBucketResult;
    const nextToken = page.NextContinuationToken;
    const laterKeys = nextToken ? await listObjects(prefix, nextToken) : [];
    return [...page.Contents.map((object) => object.Key), ...laterKeys];
  }

  return {
    async signUpload(objectKey, byteCount) {
      const request = await client.sign(
        `${bucketUrl}/${objectKey}?X-Amz-Expires=${UPLOAD_URL_LIFETIME_SEC}`,
        {
          method: "PUT",
          // The client's HTTP stack sets the length itself, so another size breaks the signature.
          headers: { ...UPLOAD_HEADERS, "content-length": String(byteCount) },
          aws: { signQuery: true, allHeaders: true },
        },
      );
      return { url: request.url, headers: UPLOAD_HEADERS };
    },
    listObjects: (prefix) => listObjects(prefix),
    async removeObjects(objectKeys) {
      await Promise.all(objectKeys.map((key) => sendRequest("DELETE", `${bucketUrl}/${key}`)));
    },
  };
}
