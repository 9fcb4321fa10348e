import { loadPdf } from '../page/pdf/open-pdf.ts';
import { render } from '../page/pdf/render.ts';
import { MESH_STEP, type Point, warped } from '../page/photo/warp.ts';
import { fromSharp, type Picture, toSharp } from '../page/picture.ts';
import { type Random, randomFrom } from './random.ts';

const TABLES = ['#6b4a2f', '#c9a877', '#e9e7e2', '#30343a'];

/** Each page of a PDF, drawn with this many dots per inch. */
export async function drawnPages(pdf: Uint8Array, dpi: number): Promise<Picture[]> {
  return (await loadPdf(pdf)).map((load) => {
    using page = load();
    const [width, height] = [page.pdfium.FPDF_GetPageWidthF, page.pdfium.FPDF_GetPageHeightF].map((side) =>
      Math.round((side(page.handle) * dpi) / 72),
    );
    return render(page, { width: width!, height: height!, turn: 0 });
  });
}

/** The pages as a town's web site shows them: PNG or JPEG, of modest resolution. */
export async function asImages(pdf: Uint8Array, seed: number) {
  const random = randomFrom(seed + 1e6);
  const format = random.pick(['png', 'jpeg'] as const);
  const pages = await drawnPages(pdf, random.between(110, 200));
  return Promise.all(pages.map((page) => toSharp(page).toFormat(format).toBuffer()));
}

/** The pages as simulated phone photos. `blur` is in pixels, and a steady hand has about 1. */
export async function asPhotos(pdf: Uint8Array, seed: number, blur?: number) {
  const random = randomFrom(seed + 2e6);
  const photos = [];
  for (const page of await drawnPages(pdf, 260)) {
    const lit = underLamp(await onTable(page, random), random);
    const sharpness = blur ?? random.between(0.6, 1.5);
    const blurred = withNoise(await fromSharp(toSharp(lit).blur(sharpness)), random);
    photos.push(
      await toSharp(blurred)
        .rotate(random.pick([0, 0, 0, 0, 90, 180, 270]))
        .jpeg({ quality: 82 })
        .toBuffer(),
    );
  }
  return photos;
}

/** The sheet from a slant and slightly curled. It may fill the frame, so that its corners are cut off. */
async function onTable(page: Picture, random: Random): Promise<Picture> {
  const rim = 900;
  const scene = await fromSharp(
    toSharp(page).extend({ top: rim, bottom: rim, left: rim, right: rim, background: random.pick(TABLES) }),
  );
  const size = page.width > page.height ? { width: 3600, height: 2700 } : { width: 2700, height: 3600 };
  const long = Math.max(page.width, page.height);
  const fills = random.chance(0.3);
  const span = long * (fills ? 1.02 : random.between(1.15, 1.35));
  const slant = fills ? 0.2 : 1;
  const angle = slant * random.between(-0.1, 0.1);
  const [tiltX, tiltY] = [slant * random.between(-0.15, 0.15), slant * random.between(-0.2, 0.2)];
  const [curl, crest] = [random.between(-0.005, 0.005), random.between(0, 6)];
  const steps = (pixels: number) =>
    Array.from(
      { length: Math.ceil(pixels / MESH_STEP) + 1 },
      (_, index) => (index * MESH_STEP - pixels / 2) / 3600,
    );
  const mesh = steps(size.height).map((y) =>
    steps(size.width).map((x): Point => {
      const depth = 1 + tiltX * x + tiltY * y;
      const u = (x * Math.cos(angle) - y * Math.sin(angle)) / depth;
      const v = (x * Math.sin(angle) + y * Math.cos(angle)) / depth;
      return [
        scene.width / 2 + span * u,
        scene.height / 2 + span * (v + curl * (1 + v) * Math.sin(6 * u + crest)),
      ];
    }),
  );
  return warped(scene, mesh, size);
}

/** Tinted light that falls off to one side, and the soft shadow of the phone. */
function underLamp({ data, width, height }: Picture, random: Random): Picture {
  const tint = random.pick([
    [1, 0.93, 0.78],
    [1, 0.98, 0.94],
    [0.9, 0.95, 1],
  ]);
  const [exposure, falloff] = [random.between(0.7, 0.92), random.between(-0.25, 0.25)];
  const shadow = {
    x: random.between(0, width),
    y: random.between(0.5, 1) * height,
    depth: random.between(0, 0.4),
  };
  const [radius, softness] = [random.between(500, 1100), random.between(40, 160)];
  const lit = new Uint8Array(data.length);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const inside = (radius - Math.sqrt((x - shadow.x) ** 2 + (y - shadow.y) ** 2)) / softness;
      const shade = 1 - shadow.depth * (0.5 + (0.5 * inside) / Math.sqrt(1 + inside * inside));
      const light = exposure * shade * (1 + falloff * (x / width - 0.5));
      // No ink is as black in a photo as in a file.
      for (let channel = 0; channel < 3; channel++, at++)
        lit[at] = Math.min(255, (24 + 0.9 * data[at]!) * light * tint[channel]!);
    }
  }
  return { data: lit, width, height };
}

function withNoise(picture: Picture, random: Random): Picture {
  const grain = Int8Array.from({ length: 100_003 }, () => random.whole(-4, 4) + random.whole(-4, 4));
  const data = new Uint8ClampedArray(picture.data.length);
  for (let at = 0; at < data.length; at++) data[at] = picture.data[at]! + grain[at % grain.length]!;
  return { ...picture, data: new Uint8Array(data.buffer) };
}
