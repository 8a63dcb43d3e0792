import { clearInterval, setInterval } from "node:timers";
import type * as Grpc from "@grpc/grpc-js";
import {
  applyRequest,
  applyResponse,
  isCurrent,
  isStale,
  type ListenRequest,
  type ListenResponse,
  type ListenState,
} from "./listenState";

// The Firestore emulator does not synchronise a commit with the start of a listener. When the two
// overlap, it can skip the update, send the older version last, or garble the stream's frames. This
// interceptor reports each of these as a dropped connection, on which the SDK listens again at once.
// It leaves a correct stream alone, because a reconnection also has the rules checked again, and
// that would hide a missing re-subscription in the app.

const CHECK_INTERVAL_MS = 2000;

interface FirestoreClient extends Grpc.Client {
  Listen(metadata: Grpc.Metadata): Grpc.ClientDuplexStream<ListenRequest, ListenResponse>;
}

/** `createClient` returns a client for the same address that has no interceptor. */
export function createListenInterceptor(
  grpc: typeof Grpc,
  createClient: () => FirestoreClient,
): Grpc.Interceptor {
  /** Reads the targets of `state` on a new stream, past the rules. Resolves to null on an error. */
  function readExpectedState(
    state: ListenState,
    streamMetadata: Grpc.Metadata,
  ): Promise<ListenState | null> {
    const metadata = streamMetadata.clone();
    metadata.set("authorization", "Bearer owner");
    const client = createClient();
    const stream = client.Listen(metadata);
    const expectedState: ListenState = new Map();
    for (const { request } of state.values()) {
      applyRequest(expectedState, request);
      stream.write(request);
    }
    return new Promise<ListenState | null>((resolve) => {
      stream.on("error", () => resolve(null));
      stream.on("data", (response: ListenResponse) => {
        applyResponse(expectedState, response);
        if (isCurrent(expectedState)) resolve(expectedState);
      });
    }).finally(() => {
      stream.end();
      client.close();
    });
  }

  return (options, nextCall) => {
    const call = nextCall(options);
    if (!options.method_definition.path.endsWith("/Listen")) return new grpc.InterceptingCall(call);

    const state: ListenState = new Map();
    let messageCount = 0;
    let messageCountAtLastCheck = 0;
    let timer: NodeJS.Timeout | undefined;

    async function checkIdleStream(metadata: Grpc.Metadata): Promise<void> {
      const initialCount = messageCount;
      const isIdle = initialCount === messageCountAtLastCheck;
      messageCountAtLastCheck = initialCount;
      if (!isIdle || state.size === 0) return;
      const expectedState = await readExpectedState(state, metadata);
      if (expectedState && messageCount === initialCount && isStale(state, expectedState)) {
        call.cancelWithStatus(grpc.status.UNAVAILABLE, "the Listen stream is stale");
      }
    }

    const listener: Grpc.Listener = {
      onReceiveMessage(response: ListenResponse, next) {
        messageCount += 1;
        applyResponse(state, response);
        next(response);
      },
      onReceiveStatus(status, next) {
        clearInterval(timer);
        // A garbled frame length is RESOURCE_EXHAUSTED, on which the SDK backs off for up to 90 s.
        const isGarbled = status.details.startsWith("Received message larger than max");
        next(isGarbled ? { ...status, code: grpc.status.UNAVAILABLE } : status);
      },
    };
    return new grpc.InterceptingCall(call, {
      start(metadata, _listener, next) {
        timer = setInterval(checkIdleStream, CHECK_INTERVAL_MS, metadata).unref();
        next(metadata, listener);
      },
      sendMessage(request: ListenRequest, next) {
        messageCount += 1;
        applyRequest(state, request);
        next(request);
      },
    });
  };
}
