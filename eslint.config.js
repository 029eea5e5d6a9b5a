import js from "@eslint/js";
import esX from "eslint-plugin-es-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const esRules = (names, setting) =>
  Object.fromEntries(names.map((name) => [`es-x/no-${name}`, setting]));

// Without types, es-x cannot tell an iterator's `map` from an array's, so this goes by the call before.
const iteratorHelper = {
  selector:
    "CallExpression > MemberExpression.callee[property.name!='next']" +
    "[object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
    "[object.callee.object.name!='Object']",
  message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
};

const looseColour = {
  selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
  message: "Colours belong in theme/tokens.ts.",
};

const looseStore = {
  name: "zustand",
  importNames: ["create", "createStore"],
  message: "Use createState or createStoredState, whose stores are cleared when the driver leaves.",
};

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".kvarter"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "smart"],
      "max-lines": ["error", 400],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["mobile/**", "console/**", "dev/app/**"],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // Metro, Babel and Jest load their settings and mocks as CommonJS.
    files: ["mobile/*.js", "mobile/test/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["mobile/test/*.test.*"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "jest", property: "mock", message: "Files share modules: use support/setup.ts." },
      ],
    },
  },
  {
    // Phones run this code on Hermes, which lacks much that Node and Chromium pass in the tests.
    files: [
      "{core,phrasebook,mobile}/src/**",
      "mobile/{index.ts,editions/**}",
      "dev/*.ts",
      "dev/app/**",
    ],
    extends: [
      esX.configs["restrict-to-es2022"],
      esX.configs["restrict-to-es2017-intl-api"],
      esX.configs["no-new-in-esnext"],
    ],
    rules: {
      // Hermes has the first, and Metro compiles the others away.
      ...esRules(
        ["array-prototype-findlast-findlastindex", "import-attributes", "json-modules"],
        "off",
      ),
      // These names give themselves away, whatever they are called on.
      ...esRules(
        [
          "array-prototype-tosorted",
          "iterator-prototype-toarray",
          "iterator-prototype-take",
          "iterator-prototype-drop",
          "map-prototype-getorinsert",
          "map-prototype-getorinsertcomputed",
        ],
        ["error", { aggressive: true }],
      ),
      "no-restricted-syntax": ["error", iteratorHelper],
    },
  },
  {
    files: ["mobile/src/**", "dev/app/**"],
    ignores: ["mobile/src/theme/**"],
    rules: { "no-restricted-syntax": ["error", iteratorHelper, looseColour] },
  },
  {
    files: ["mobile/src/**"],
    ignores: ["mobile/src/services/{app,stored}-state.ts"],
    rules: { "no-restricted-imports": ["error", looseStore] },
  },
);
