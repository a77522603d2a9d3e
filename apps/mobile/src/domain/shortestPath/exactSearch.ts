/** `distances[from][to]`, symmetric. */
export type DistanceMatrix = readonly (readonly number[])[];

/**
 * Returns the node indexes of the shortest open path that starts at node 0 and visits every node
 * (Held-Karp). Time and memory grow with 2 to the power of the node count.
 */
export function findShortestPath(distances: DistanceMatrix): number[] {
  const nodeCount = distances.length;
  const allVisitedMask = (1 << nodeCount) - 1;
  // Both tables are indexed by visitedMask * nodeCount + currentNode.
  const remainingLengths = new Float64Array((allVisitedMask + 1) * nodeCount).fill(-1);
  const nextNodes = new Uint8Array(remainingLengths.length);

  function computeRemainingLength(visitedMask: number, node: number): number {
    if (visitedMask === allVisitedMask) {
      return 0;
    }

    const state = visitedMask * nodeCount + node;
    if (remainingLengths[state]! >= 0) {
      return remainingLengths[state]!;
    }

    let shortestLength = Infinity;
    for (let nextNode = 1; nextNode < nodeCount; nextNode += 1) {
      const nextMask = visitedMask | (1 << nextNode);
      if (nextMask === visitedMask) {
        continue;
      }

      const length = distances[node]![nextNode]! + computeRemainingLength(nextMask, nextNode);
      if (length < shortestLength) {
        shortestLength = length;
        nextNodes[state] = nextNode;
      }
    }
    remainingLengths[state] = shortestLength;
    return shortestLength;
  }

  computeRemainingLength(1, 0);

  const path = [0];
  for (let visitedMask = 1, node = 0; visitedMask !== allVisitedMask; visitedMask |= 1 << node) {
    node = nextNodes[visitedMask * nodeCount + node]!;
    path.push(node);
  }
  return path;
}
