import { type Box, grown, heightOf, widthOf } from '../box.ts';
import { type Picture, resized, sizeWithArea } from '../picture.ts';
import { quantile } from '../quantile.ts';
import { type Edge, edgesOf, mainAngle, rotatedEdges, strongEdges, transposedEdges } from './edges.ts';
import { curlAt, type Fan, fanOf } from './perspective.ts';
import { slopesOf } from './slopes.ts';
import { MESH_STEP, type Point, warped } from './warp.ts';

const MEASURED_AREA = 1_000_000;
const SMALLEST_AREA = 4_000_000;
const LARGEST_AREA = 7_000_000;
/** A slope that moves nothing by more than a few pixels. */
const LEVEL = 0.002;

/**
 * Makes the print's own rows level and its columns plumb, and crops to it. It needs no corners, so the
 * sheet may fill the frame, be cut off or lie on a white table.
 */
export async function straightened(photo: Picture): Promise<Picture> {
  const small = await resized(photo, sizeWithArea(photo, MEASURED_AREA));
  const found = edgesOf(small);
  const angle = mainAngle(found);
  const edges = rotatedEdges(found, -angle);
  const [rowSlopes, columnSlopes] = [slopesOf(edges), slopesOf(transposedEdges(edges))];
  const [rows, columns] = [fanOf(rowSlopes), fanOf(columnSlopes)];

  const tilts = [
    rows.slope + angle,
    columns.slope - angle,
    rows.convergence * 400,
    columns.convergence * 400,
  ];
  if (rowSlopes.length === 0 || tilts.every((tilt) => Math.abs(tilt) < LEVEL)) {
    return resized(photo, sizeWithArea(photo, readableArea(photo.width * photo.height)));
  }

  const sheet = printedBox(strongEdges(edges), rows, columns);
  const zoom = photo.width / small.width;
  const shape = { width: widthOf(sheet), height: heightOf(sheet) };
  const size = sizeWithArea(shape, readableArea(shape.width * shape.height * zoom ** 2));
  const step = (MESH_STEP * shape.width) / size.width;
  const steps = (pixels: number, from: number): number[] =>
    Array.from({ length: Math.ceil(pixels / MESH_STEP) + 1 }, (_, index) => from + index * step);
  const [us, vs] = [steps(size.width, sheet.left), steps(size.height, sheet.top)];

  const project = (u: number, v: number): Point => {
    const depth = 1 + u * rows.convergence + v * columns.convergence;
    return [(u + v * columns.slope) / depth, (v + u * rows.slope) / depth];
  };
  const sags = vs.map((v) => summed(us.map((u) => step * curlAt(rows, rowSlopes, ...project(u, v)))));
  const leans = us.map((u) =>
    summed(vs.map((v) => step * curlAt(columns, columnSlopes, ...(project(u, v).reverse() as Point)))),
  );
  const [cos, sin] = [zoom * Math.cos(angle), zoom * Math.sin(angle)];
  const mesh = vs.map((v, row) =>
    us.map((u, column): Point => {
      const [x, y] = project(u + leans[column]![row]!, v + sags[row]![column]!);
      return [x * cos - y * sin + photo.width / 2, x * sin + y * cos + photo.height / 2];
    }),
  );
  return warped(photo, mesh, size);
}

const readableArea = (area: number): number => Math.min(LARGEST_AREA, Math.max(SMALLEST_AREA, area));

/** Running totals that are 0 in the middle. */
function summed(values: number[]): number[] {
  let total = 0;
  const totals = values.map((value) => (total += value) - value / 2);
  return totals.map((value) => value - totals[totals.length >> 1]!);
}

/** Where the edges lie once the perspective is undone. */
function printedBox(edges: Edge[], rows: Fan, columns: Fan): Box {
  const us: number[] = [];
  const vs: number[] = [];
  for (let index = 0; index < edges.length; index += 3) {
    const { x, y } = edges[index]!;
    const [a, b] = [1 - x * rows.convergence, columns.slope - x * columns.convergence];
    const [c, d] = [rows.slope - y * rows.convergence, 1 - y * columns.convergence];
    const determinant = a * d - b * c;
    // Towards the horizon the picture would stretch without end.
    if (determinant < 0.5) continue;
    us.push((x * d - y * b) / determinant);
    vs.push((y * a - x * c) / determinant);
  }
  const STRAY = 0.0005;
  const [left, right] = [quantile(us, STRAY), quantile(us, 1 - STRAY)];
  return grown({ left, right, top: quantile(vs, STRAY), bottom: quantile(vs, 1 - STRAY) }, 12);
}
