import { setLogLevel } from "firebase/firestore";
import { runCleanups, runFileCleanups } from "../cleanup";

// The SDK logs every denied request and dropped connection, which many tests cause on purpose.
setLogLevel("silent");

afterEach(runCleanups);
afterAll(runFileCleanups);
