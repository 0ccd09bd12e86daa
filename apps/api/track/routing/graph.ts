import { unitsPerMetre } from '../geometry/plane.ts';
import { arcStart, type Network } from '../network/network.ts';
import { isReversal, turnSeconds } from './costs.ts';

/** What the search reads in its innermost loop, worked out once and laid out by arc. */
export interface Graph {
  startX: Float32Array;
  startY: Float32Array;
  metresPerUnit: Float32Array;
  /** An arc's turns run from `firstTurn` up to the next arc's. Its reversals come last, from `firstReversal`. */
  firstTurn: Uint32Array;
  firstReversal: Uint32Array;
  turnArc: Uint32Array;
  turnCost: Float32Array;
  turnGapMetres: Uint16Array;
}

export function toGraph(network: Network): Graph {
  const { arcFirstTurn, turnDegrees } = network;
  const arcCount = arcFirstTurn.length - 1;
  const graph: Graph = {
    startX: new Float32Array(arcCount),
    startY: new Float32Array(arcCount),
    metresPerUnit: new Float32Array(arcCount),
    firstTurn: arcFirstTurn,
    firstReversal: new Uint32Array(arcCount),
    turnArc: new Uint32Array(turnDegrees.length),
    turnCost: new Float32Array(turnDegrees.length),
    turnGapMetres: new Uint16Array(turnDegrees.length),
  };
  for (let arc = 0; arc < arcCount; arc++) {
    const start = arcStart(network, arc);
    graph.startX[arc] = network.x[start];
    graph.startY[arc] = network.y[start];
    graph.metresPerUnit[arc] = 1 / unitsPerMetre(network.y[start]);

    let front = arcFirstTurn[arc];
    let back = arcFirstTurn[arc + 1];
    for (let turn = front; turn < arcFirstTurn[arc + 1]; turn++) {
      const slot = isReversal(turnDegrees[turn]) ? --back : front++;
      graph.turnArc[slot] = network.turnArc[turn];
      graph.turnCost[slot] = turnSeconds(turnDegrees[turn], network.turnGapMetres[turn]);
      graph.turnGapMetres[slot] = network.turnGapMetres[turn];
    }
    graph.firstReversal[arc] = back;
  }
  return graph;
}
