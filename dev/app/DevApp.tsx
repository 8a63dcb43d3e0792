import { Suspense, use } from "react";
import { Platform } from "react-native";
import { App } from "@/App";
import { seedRandom } from "@/services/crypto/seedRandom";
import { preparePreview } from "../preview/preparePreview";
import { createDevServices } from "./devServices";

seedRandom();
const services = createDevServices();
const preparation = Platform.OS === "web" ? preparePreview(services) : Promise.resolve();

function PreparedApp() {
  use(preparation);
  return <App services={services} />;
}

export function DevApp() {
  return (
    <Suspense>
      <PreparedApp />
    </Suspense>
  );
}
