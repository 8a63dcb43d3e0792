import { once } from "node:events";
import { createServer } from "node:http";
import { addCleanup } from "../../../test/support/cleanup";
import { createS3MediaStorage } from "./s3MediaStorage";

const CONFIG = { region: "eu-1", bucket: "media", accessKeyId: "id", secretAccessKey: "secret" };

async function startStorage(respond) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const [status, body] = respond(request);
    response.writeHead(status, { connection: "close" }).end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  addCleanup(() => server.close());
  const endpoint = `http://127.0.0.1:${server.address().port}/`;
  return { requests, storage: createS3MediaStorage({ ...CONFIG, endpoint }) };
}

it("signs an upload's size, type and precondition, for five minutes", async () => {
  const { storage } = await startStorage(() => [200, ""]);

  const { url } = await storage.signUpload("maya/id/full-0", 1234);

  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    "X-Amz-Expires": "300",
    "X-Amz-SignedHeaders": "content-length;content-type;host;if-none-match",
  });
});

it("lists the objects of every page", async () => {
  const { storage } = await startStorage(({ url }) => [
    200,
    url.includes("continuation-token=2")
      ? "<ListBucketResult><Contents><Key>maya/b</Key></Contents></ListBucketResult>"
      : `<ListBucketResult><Contents><Key>maya/a</Key></Contents>
         <NextContinuationToken>2</NextContinuationToken></ListBucketResult>`,
  ]);

  expect(await storage.listObjects("maya/")).toEqual(["maya/a", "maya/b"]);
});

it("deletes an object at its path in the bucket", async () => {
  const { storage, requests } = await startStorage(() => [204, ""]);

  await storage.removeObjects(["maya/id/full-0"]);

  expect(requests).toMatchObject([{ method: "DELETE", url: "/media/maya/id/full-0" }]);
});

it("rejects when the server refuses", async () => {
  const { storage } = await startStorage(() => [403, "AccessDenied"]);

  await expect(storage.removeObjects(["maya/id/full-0"])).rejects.toThrow("403: AccessDenied");
});
