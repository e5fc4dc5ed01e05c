import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const NO_DEV_IMPORT = {
  regex: "(^|/)(dev|test)/",
  message: "Production source must not import from dev/ or test/.",
};

/** Forbids run-time imports that match one of `regexes` in `files`; type imports stay allowed. */
function restrictImports(files, message, regexes) {
  const patterns = regexes.map((regex) => ({ regex, message, allowTypeImports: true }));
  return {
    files,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [NO_DEV_IMPORT, ...patterns] },
      ],
    },
  };
}

function matchDirectories(...names) {
  return `^(\\.\\./)+(${names.join("|")})(/|$)`;
}

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "e2e/.output/",
    "mobile/android/",
    "mobile/ios/",
    "mobile/src/api/schema.d.ts",
  ]),
  { files: ["mobile/**"], extends: [expoConfig] },
  {
    files: ["**/*.{ts,tsx,mjs}"],
    extends: [typescriptConfigs.recommended],
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      // The type checker covers these, at a fraction of the cost.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["backend/src/**/*.ts", "mobile/src/**/*.{ts,tsx}"],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["mobile/src/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXElement[openingElement.name.name!=Text] > JSXExpressionContainer > Literal",
          message: "React Native renders a string, even a space, only inside Text.",
        },
      ],
    },
  },
  {
    files: ["mobile/test/**", "e2e/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },

  restrictImports(["backend/src/**", "mobile/src/**", "mobile/index.ts"], "", []),
  restrictImports(
    ["backend/src/modules/**/*{routes,Routes}.ts"],
    "A route calls a service, never a repository or the database.",
    ["[rR]epository\\.ts$", "^drizzle-orm", matchDirectories("db")],
  ),
  restrictImports(
    ["backend/src/modules/**/*{repository,Repository}.ts"],
    "A repository does not call a service or a route.",
    ["([sS]ervice|[rR]outes)\\.ts$"],
  ),
  restrictImports(
    ["backend/src/domain/**", "backend/src/db/**"],
    "domain/ and db/ do not depend on features.",
    [matchDirectories("modules", "http", "realtime")],
  ),
  restrictImports(
    ["mobile/src/screens/**"],
    "A screen reaches the API and the device through hooks.",
    ["^axios$", "/api/(?!constants$|errors$)", "/device/expo"],
  ),
  restrictImports(
    ["mobile/src/components/**"],
    "A shared component uses hooks and imports no screen.",
    ["^axios$", "/api/(?!constants$|errors$)", "/device/expo", matchDirectories("screens")],
  ),
  restrictImports(["mobile/src/hooks/**"], "A hook does not import a screen or a component.", [
    matchDirectories("screens", "components", "navigation", "session"),
  ]),
  restrictImports(
    ["mobile/src/{api,offline,store,device,domain,design-system,i18n}/**"],
    "A base layer does not import hooks, components or screens.",
    [matchDirectories("hooks", "screens", "navigation", "session", "components")],
  ),
);
