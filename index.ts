import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/App";
import { createReleaseServices } from "@/releaseServices";
import { seedRandom } from "@/services/crypto/seedRandom";

seedRandom();
const services = createReleaseServices();

registerRootComponent(() => createElement(App, { services }));
