import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import postcss from "postcss";
import { format } from "prettier";

const OUTPUT = "apps/tablet/src/design/tokens.generated.ts";
const SOURCES = [createRequire(import.meta.url).resolve("@seed-design/css/base.css"), "src/app/brand.css"];

type Variables = Map<string, string>;

function readVariables(css: string, selector: string): Variables {
  const variables: Variables = new Map();
  postcss.parse(css).walkRules((rule) => {
    if (rule.selectors.includes(selector)) rule.walkDecls(({ prop, value }) => void variables.set(prop, value));
  });
  return variables;
}

function resolve(variables: Variables, name: string): string {
  const value = variables.get(name) ?? "";
  const reference = /^var\((.+)\)$/.exec(value)?.[1];
  return reference ? resolve(variables, reference) : value;
}

function group(variables: Variables, prefix: string): Record<string, string | number> {
  const names = [...variables.keys()].filter((name) => name.startsWith(prefix));
  return Object.fromEntries(
    names.map((name) => {
      const key = name.slice(prefix.length).replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
      const value = resolve(variables, name);
      return [key, value.endsWith("px") ? parseFloat(value) : value];
    }),
  );
}

function palette(variables: Variables): object {
  return Object.fromEntries(["fg", "bg", "stroke"].map((role) => [role, group(variables, `--seed-color-${role}-`)]));
}

/** Writes the dashboard's CSS tokens out as values for React Native. */
export async function writeTokens(): Promise<void> {
  const css = (await Promise.all(SOURCES.map((path) => readFile(path, "utf8")))).join("\n");
  const light = readVariables(css, ":root");
  const tokens = {
    light: palette(light),
    dark: palette(readVariables(css, ':root[data-seed-color-mode="dark-only"]')),
    space: group(light, "--seed-dimension-"),
    radius: group(light, "--seed-radius-"),
  };
  const source = [
    "// Written by `npm run assets` from SEED Design's stylesheet and src/app/brand.css.",
    ...Object.entries(tokens).map(([name, values]) => `export const ${name} = ${JSON.stringify(values)};`),
  ].join("\n\n");
  await writeFile(OUTPUT, await format(source, { filepath: OUTPUT, printWidth: 120 }));
}
