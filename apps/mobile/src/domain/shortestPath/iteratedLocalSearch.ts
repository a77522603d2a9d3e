import type { DistanceMatrix } from './exactSearch';
import { LocalSearch } from './localSearch';

// A fixed count instead of a deadline gives every phone the same result.
const ITERATION_COUNT = 250;
// Accepting a slightly longer path lets the search leave a local optimum.
const ACCEPTED_LENGTH_RATIO = 1.02;

/** Returns a Park-Miller generator of integers from 0 to `limit - 1`, with a fixed seed. */
function createRandomGenerator(): (limit: number) => number {
  let state = 1;

  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function computePathLength(distances: DistanceMatrix, path: readonly number[]): number {
  let length = 0;
  for (let index = 1; index < path.length; index += 1) {
    length += distances[path[index - 1]!]![path[index]!]!;
  }
  return length;
}

/** Exchanges two random segments (a double bridge), which no single local move undoes. */
function perturbPath(
  path: readonly number[],
  getRandomInteger: (limit: number) => number,
): { path: number[]; changedNodes: number[] } {
  const cuts = [0, 1, 2, 3]
    .map(() => 1 + getRandomInteger(path.length - 1))
    .sort((first, second) => first - second);

  return {
    path: path
      .slice(0, cuts[0])
      .concat(
        path.slice(cuts[2], cuts[3]),
        path.slice(cuts[1], cuts[2]),
        path.slice(cuts[0], cuts[1]),
        path.slice(cuts[3]),
      ),
    changedNodes: cuts.flatMap((cut) => path.slice(cut - 1, cut + 1)),
  };
}

/** Returns the node indexes of a near-shortest open path that starts at node 0. */
export function findShortPath(nodeDistances: DistanceMatrix): number[] {
  // A virtual last node at distance 0 from all others leaves the real end of the path free.
  const distances = [
    ...nodeDistances.map((row) => [...row, 0]),
    new Array<number>(nodeDistances.length + 1).fill(0),
  ];
  const localSearch = new LocalSearch(distances);
  const getRandomInteger = createRandomGenerator();

  let currentPath = distances.map((_, node) => node);
  localSearch.improvePath(currentPath, currentPath);
  let bestPath = currentPath;
  let bestLength = computePathLength(distances, bestPath);

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const { path, changedNodes } = perturbPath(currentPath, getRandomInteger);
    localSearch.improvePath(path, changedNodes);

    const length = computePathLength(distances, path);
    if (length < bestLength * ACCEPTED_LENGTH_RATIO) {
      currentPath = path;
    }
    if (length < bestLength) {
      bestPath = path;
      bestLength = length;
    }
  }
  return bestPath.slice(0, -1);
}
