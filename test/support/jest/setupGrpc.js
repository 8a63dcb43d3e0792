/* global jest */

// The Firestore SDK takes no gRPC options, so its client gets the interceptor through this mock.
jest.mock("@grpc/grpc-js", () => {
  const grpc = jest.requireActual("@grpc/grpc-js");
  const { createListenInterceptor } = require("../listenStream/listenInterceptor");

  function loadPackageDefinition(definition) {
    const packages = grpc.loadPackageDefinition(definition);
    const { v1 } = packages.google.firestore;
    const { Firestore } = v1;
    v1.Firestore = function createInterceptedClient(address, credentials, options) {
      const createClient = () => new Firestore(address, credentials, options);
      const interceptors = [createListenInterceptor(grpc, createClient)];
      return new Firestore(address, credentials, { ...options, interceptors });
    };
    return packages;
  }

  return { ...grpc, loadPackageDefinition };
});
