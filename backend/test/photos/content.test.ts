import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createNoiseImage, drawCameraJpeg, inspectImage } from "../../dev/sampleImages.ts";
import { SAMPLE_JPEG } from "../support/requests.ts";
import { getStatusAndCode } from "../support/responses.ts";
import { setUpTestServer } from "../support/testServer.ts";
import { createRequestOwner } from "./support.ts";

const server = setUpTestServer();

function createBlankImage(width, height, background = "white") {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** One channel, which keeps the encoding of a very large image fast. */
function createGreyscaleJpeg(width, height) {
  const raw = { width, height, channels: 1 };
  return sharp(Buffer.alloc(width * height), { raw })
    .toColourspace("b-w")
    .jpeg()
    .toBuffer();
}

async function uploadAndDownload(content, size = "full") {
  const { client, uploadPhoto } = await createRequestOwner(server);
  const { body: photo } = await uploadPhoto(content).expect(201);
  return (await client.get(`/photos/${photo.id}`).query({ size })).body;
}

describe("accepted images", () => {
  it("turns a JPEG with orientation 6 upright", async () => {
    const jpeg = await uploadAndDownload(await drawCameraJpeg("house", 1200));
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1200, height: 900 });
    // The sky is blue and the ground is red.
    const { red, blue } = (await inspectImage(jpeg)).topLeftPixel;
    expect(blue).toBeGreaterThan(red);
  });

  it.each(["full", "thumbnail"])("removes EXIF and GPS data from the %s image", async (size) => {
    const original = await drawCameraJpeg("house", 1200);
    expect((await sharp(original).metadata()).exif).toBeDefined();
    const { exif, xmp, iptc, icc } = await sharp(
      await uploadAndDownload(original, size),
    ).metadata();
    expect({ exif, xmp, iptc, icc }).toEqual({});
  });

  it("drops bytes appended to the image", async () => {
    const jpeg = await uploadAndDownload(Buffer.concat([SAMPLE_JPEG, Buffer.from("appended")]));
    expect(jpeg.includes("appended")).toBe(false);
  });

  it.each([
    ["PNG", (image) => image.png()],
    ["WebP", (image) => image.webp()],
    ["16-bit PNG", (image) => image.toColourspace("rgb16").png()],
    ["CMYK JPEG", (image) => image.toColourspace("cmyk").jpeg()],
    ["greyscale JPEG", (image) => image.toColourspace("b-w").jpeg()],
  ])("converts a %s to an sRGB JPEG", async (_format, encodeImage) => {
    const content = await encodeImage(sharp(SAMPLE_JPEG).resize(200)).toBuffer();
    const metadata = await sharp(await uploadAndDownload(content)).metadata();
    expect(metadata).toMatchObject({ format: "jpeg", space: "srgb", width: 200, height: 150 });
  });

  it("makes transparent pixels white", async () => {
    const png = await createBlankImage(8, 8, "transparent").png().toBuffer();
    const { topLeftPixel } = await inspectImage(await uploadAndDownload(png));
    expect(topLeftPixel).toEqual({ red: 255, green: 255, blue: 255 });
  });

  it("shrinks the long side to 1,600 pixels", async () => {
    const jpeg = await uploadAndDownload(await createBlankImage(1000, 3200).jpeg().toBuffer());
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 500, height: 1600 });
  });

  it("keeps the re-encoded copy of a very detailed image under 1 MB", async () => {
    const noise = await createNoiseImage(1600).jpeg({ quality: 35 }).toBuffer();
    expect((await uploadAndDownload(noise)).length).toBeLessThan(1_000_000);
  });

  it("makes a thumbnail of 320 pixels", async () => {
    const thumbnail = await uploadAndDownload(SAMPLE_JPEG, "thumbnail");
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 320, height: 240 });
  });
});

describe("refused uploads", () => {
  it.each([
    ["a PDF", () => Buffer.from("%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF")],
    ["an SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ["a HEIF image", () => createBlankImage(16, 16).heif({ compression: "av1" }).toBuffer()],
    ["a GIF", () => createBlankImage(16, 16).gif().toBuffer()],
    ["a truncated JPEG", () => SAMPLE_JPEG.subarray(0, SAMPLE_JPEG.length / 2)],
    ["a truncated PNG", async () => (await sharp(SAMPLE_JPEG).png().toBuffer()).subarray(0, 9000)],
    ["an empty file", () => Buffer.alloc(0)],
    ["a JPEG of 100 megapixels", () => createGreyscaleJpeg(10_000, 10_000)],
  ])("rejects %s named photo.jpg with invalid_image", async (_description, createContent) => {
    const { uploadPhoto } = await createRequestOwner(server);
    expect(getStatusAndCode(await uploadPhoto(await createContent()))).toEqual([
      422,
      "invalid_image",
    ]);
  });

  it("rejects a file over 1 MB with payload_too_large", async () => {
    const { uploadPhoto } = await createRequestOwner(server);
    const response = await uploadPhoto(Buffer.concat([SAMPLE_JPEG], 1_000_001));
    expect(getStatusAndCode(response)).toEqual([413, "payload_too_large"]);
  });

  it.each([
    ["no file", []],
    ["a file in another field", ["image"]],
    ["two files", ["photo", "photo"]],
  ])("rejects %s with validation_failed", async (_description, fieldNames) => {
    const { client, getPhotoPath } = await createRequestOwner(server);
    const upload = client.put(getPhotoPath());
    for (const fieldName of fieldNames) void upload.attach(fieldName, SAMPLE_JPEG, "photo.jpg");
    expect(getStatusAndCode(await upload)).toEqual([422, "validation_failed"]);
  });

  it.each(["multipart/form-data", "multipart/form-data; boundary=limit"])(
    "rejects an unparsable body of type %s with malformed_body",
    async (contentType) => {
      const { client, getPhotoPath } = await createRequestOwner(server);
      const response = await client.put(getPhotoPath()).type(contentType).send("--limit\r\n");
      expect(getStatusAndCode(response)).toEqual([400, "malformed_body"]);
    },
  );
});
