import sharp from "sharp";
import { expect } from "vitest";
import { test } from "@dev/testing/fixtures";
import { setLogo } from "../logo";
import { readVenueSettings } from "../settings";

const blank = (side) => sharp({ create: { width: side, height: side, channels: 3, background: "white" } });
const svg = (side, inside = "") =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">${inside}</svg>`;
const upload = (venue, ...parts) => setLogo(venue.owner, { file: new File(parts, "logo.png") });

test("only a logo's pixels are served", async ({ server, venue }) => {
  const photo = await blank(2000)
    .withExif({ IFD0: { Artist: "stowaway" } })
    .jpeg()
    .toBuffer();

  for (const parts of [[photo, "stowaway"], [svg(2000, "<script>stowaway()</script>")]]) {
    await upload(venue, ...parts);
    const response = await fetch(server.url + (await readVenueSettings(venue.owner)).logoPath);
    const served = Buffer.from(await response.arrayBuffer());
    expect(response.headers.get("content-type")).toBe("image/png");
    expect(await sharp(served).metadata()).toMatchObject({ format: "png", width: 480, height: 480 });
    expect(served.includes("stowaway")).toBe(false);
  }
});

test("a small file that decodes to a huge picture is refused", async ({ venue }) => {
  for (const huge of [await blank(5001).png().toBuffer(), svg(30_000)]) {
    expect(huge.length).toBeLessThan(500_000);
    await expect(upload(venue, huge)).rejects.toThrow("up to 25 megapixels");
  }
});
