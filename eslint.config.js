const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];

const toolingImports = {
  regex: "(^|/)(dev|test|bench)/",
  message: "Release code must not import from dev/, test/ or bench/.",
};
const featureImports = {
  regex: "(^|/)(features|navigation)/",
  message: "Shared code must not import from features/ or navigation/.",
};
const appImports = {
  regex: "^@/|(^|/)src/",
  message: "domain/ and functions/ must not import from the app's src/.",
};
const firebaseImports = {
  regex: "^firebase/",
  message: "Screens and components reach Firebase through hooks and stores.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const SHARED_DIRECTORIES = "src/{components,services,hooks,styles,locales}";

module.exports = defineConfig([
  globalIgnores(["**/lib/", "**/.expo/", "**/dist/", "build/", "ios/", "android/"]),
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      eqeqeq: "error",
      // The type checker covers these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: { "@typescript-eslint/no-floating-promises": "error" },
  },
  restrictImports(["index.ts", "src/**"], [toolingImports]),
  restrictImports(["src/**/*.tsx"], [toolingImports, firebaseImports]),
  restrictImports([`${SHARED_DIRECTORIES}/**/*.ts`], [toolingImports, featureImports]),
  restrictImports(
    [`${SHARED_DIRECTORIES}/**/*.tsx`],
    [toolingImports, featureImports, firebaseImports],
  ),
  restrictImports(["domain/**", "functions/**"], [toolingImports, appImports]),
]);
