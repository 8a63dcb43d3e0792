/* global jest */

// Under load the Firestore emulator sometimes corrupts the frames of a Listen stream. gRPC reports
// the garbled length as RESOURCE_EXHAUSTED, on which the SDK backs off for up to 90 s: longer than a
// call rings. Reported as UNAVAILABLE, it is the dropped connection that the SDK resumes at once.
jest.mock("@grpc/grpc-js", () => {
  const grpc = jest.requireActual("@grpc/grpc-js");

  function onReceiveStatus(status, next) {
    const isCorrupt = status.details.startsWith("Received message larger than max");
    next(isCorrupt ? { ...status, code: grpc.status.UNAVAILABLE } : status);
  }

  function interceptCall(options, nextCall) {
    return new grpc.InterceptingCall(nextCall(options), {
      start: (metadata, _listener, next) => next(metadata, { onReceiveStatus }),
    });
  }

  function loadPackageDefinition(definition) {
    const packages = grpc.loadPackageDefinition(definition);
    const { v1 } = packages.google.firestore;
    const { Firestore } = v1;
    v1.Firestore = function createClient(address, credentials, options) {
      return new Firestore(address, credentials, { ...options, interceptors: [interceptCall] });
    };
    return packages;
  }

  return { ...grpc, loadPackageDefinition };
});
