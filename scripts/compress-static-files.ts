import { mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress } from "node:zlib";

const SOURCE = ".next/static";
const TARGET = "dist/compressed/_next/static";

async function compress(name: string): Promise<void> {
  const path = join(TARGET, `${name}.br`);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await promisify(brotliCompress)(await readFile(join(SOURCE, name))));
}

/** Next would gzip each script and style sheet for every request. Brotli makes them smaller, but is too slow for that. */
export async function compressStaticFiles(): Promise<void> {
  await rm(TARGET, { recursive: true, force: true });
  const names = await readdir(SOURCE, { recursive: true });
  await Promise.all(names.filter((name) => /\.(js|css)$/.test(name)).map(compress));
}
