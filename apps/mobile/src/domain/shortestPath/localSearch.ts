import type { DistanceMatrix } from './exactSearch';

const MIN_GAIN = 1e-9;
const MAX_SEGMENT_LENGTH = 3;

/** Shortens a path with 2-opt and Or-opt moves. Its first and last nodes never move. */
export class LocalSearch {
  private path: number[] = [];
  /** The inverse of `path`: each node's index in it. */
  private readonly indexes: number[] = [];
  /** For each node, the other nodes from nearest to farthest. */
  private readonly neighbors: number[][];

  constructor(private readonly distances: DistanceMatrix) {
    const nodes = distances.map((_, node) => node);

    this.neighbors = distances.map((row, node) =>
      nodes.filter((other) => other !== node).sort((first, second) => row[first]! - row[second]!),
    );
  }

  /** Changes `path` in place until no move around `changedNodes`, or their successors, helps. */
  improvePath(path: number[], changedNodes: readonly number[]): void {
    this.path = path;
    this.updateIndexes(0, path.length - 1);

    // Iterating over a Set also visits the nodes that are added during the loop.
    const pendingNodes = new Set(changedNodes);
    for (const node of pendingNodes) {
      pendingNodes.delete(node);
      const affectedNodes =
        this.applyTwoOpt(node, 1) ??
        this.applyTwoOpt(node, -1) ??
        this.applyOrOpt(node, 1) ??
        this.applyOrOpt(node, -1);
      affectedNodes?.forEach((affectedNode) => pendingNodes.add(affectedNode));
    }
  }

  private updateIndexes(firstIndex: number, lastIndex: number): void {
    const { path, indexes } = this;

    for (let index = firstIndex; index <= lastIndex; index += 1) {
      indexes[path[index]!] = index;
    }
  }

  /** Links `node` to a nearer node in `direction` by reversing the nodes between them. */
  private applyTwoOpt(node: number, direction: number): number[] | null {
    const { path, indexes, distances } = this;
    const index = indexes[node]!;
    const adjacent = path[index + direction];
    if (adjacent === undefined) {
      return null;
    }

    const nodeDistances = distances[node]!;
    const neighbors = this.neighbors[node]!;
    for (let rank = 0; nodeDistances[neighbors[rank]!]! < nodeDistances[adjacent]!; rank += 1) {
      const neighbor = neighbors[rank]!;
      const neighborIndex = indexes[neighbor]!;
      const opposite = path[neighborIndex + direction];
      if (opposite === undefined) {
        continue;
      }

      const removedLength = nodeDistances[adjacent]! + distances[neighbor]![opposite]!;
      const addedLength = nodeDistances[neighbor]! + distances[adjacent]![opposite]!;
      if (removedLength - addedLength > MIN_GAIN) {
        const start = Math.min(index, neighborIndex) + (direction > 0 ? 1 : 0);
        const length = Math.abs(index - neighborIndex);
        path.splice(start, length, ...path.slice(start, start + length).reverse());
        this.updateIndexes(start, start + length - 1);
        return [node, adjacent, neighbor, opposite];
      }
    }
    return null;
  }

  /** Moves a short segment, which starts at `head` and runs in `direction`, beside a near node. */
  private applyOrOpt(head: number, direction: number): number[] | null {
    const { path, indexes, distances } = this;
    const headIndex = indexes[head]!;
    const headDistances = distances[head]!;
    const neighbors = this.neighbors[head]!;
    const before = path[headIndex - direction];

    for (let length = 1; length <= MAX_SEGMENT_LENGTH; length += 1) {
      const tailIndex = headIndex + (length - 1) * direction;
      const after = path[tailIndex + direction];
      if (before === undefined || after === undefined) {
        return null;
      }

      const tail = path[tailIndex]!;
      const start = direction > 0 ? headIndex : tailIndex;
      const removalGain =
        headDistances[before]! + distances[tail]![after]! - distances[before]![after]!;

      for (let rank = 0; headDistances[neighbors[rank]!]! < removalGain; rank += 1) {
        const neighbor = neighbors[rank]!;

        for (let side = -1; side <= 1; side += 2) {
          const edgeStart = indexes[neighbor]! + (side < 0 ? -1 : 0);
          const opposite = path[indexes[neighbor]! + side];
          const touchesSegment = start - 1 <= edgeStart && edgeStart < start + length;
          if (opposite === undefined || touchesSegment) {
            continue;
          }

          const insertionCost =
            headDistances[neighbor]! +
            distances[tail]![opposite]! -
            distances[neighbor]![opposite]!;
          if (removalGain - insertionCost > MIN_GAIN) {
            this.moveSegment(start, length, edgeStart, side !== direction);
            return [before, head, tail, after, neighbor, opposite];
          }
        }
      }
    }
    return null;
  }

  /** Moves `length` nodes from index `start` to just after the node at index `targetIndex`. */
  private moveSegment(
    start: number,
    length: number,
    targetIndex: number,
    isReversed: boolean,
  ): void {
    const segment = this.path.splice(start, length);
    const insertionIndex = targetIndex < start ? targetIndex + 1 : targetIndex + 1 - length;

    this.path.splice(insertionIndex, 0, ...(isReversed ? segment.reverse() : segment));
    this.updateIndexes(
      Math.min(start, insertionIndex),
      Math.max(start, insertionIndex) + length - 1,
    );
  }
}
