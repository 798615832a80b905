import type { LatLng } from '@keelway/domain/geo';

import { insetPoint } from '../../format/mesh/locate';
import { COORDINATE_SCALE } from '../../format/waterwayLayout';
import type { Link } from '../../search/links';
import { createArcStep, type Step } from '../../search/steps';
import type { Corridor } from '../portal';
import { buildCourses } from '../smoothing/buildCourses';
import type { Hop, MixedQuery } from './query';
import type { SearchSpace } from './SearchSpace';
import { VertexKind } from './Vertices';

function getNodePosition({ waterways }: SearchSpace, node: number): LatLng {
  const { nodeCoordinates } = waterways.sections;
  return { lat: nodeCoordinates[2 * node + 1] / COORDINATE_SCALE, lon: nodeCoordinates[2 * node] / COORDINATE_SCALE };
}

/** `hops` lead from one point over open water to another. */
function buildCorridor({ mesh, vertices }: SearchSpace, hops: readonly Hop[]): Corridor {
  const samples = hops.slice(1, -1);
  return {
    halfedges: samples.flatMap(({ vertex, passage }, index) => {
      const halfedge = vertices.subjects[vertex];
      const staysInTriangle = hops[index + 2].passage === passage;
      if (staysInTriangle) {
        return [];
      }
      return halfedge >> 2 === passage ? halfedge : mesh.getTwin(halfedge);
    }),
    points: samples.map(({ vertex, passage }) => insetPoint(mesh, passage, vertices.getGridPoint(vertex))),
  };
}

function buildWaterSteps(space: SearchSpace, query: MixedQuery, hops: readonly Hop[]): Step[] {
  const { points, subjects } = space.vertices;
  const [start, end] = [hops[0], hops[hops.length - 1]].map(({ vertex }) => points[subjects[vertex]]);
  const steps = buildCourses(space.mesh, start.point, buildCorridor(space, hops), end.point, query.isRowing);
  // A line may end a few metres short of the water.
  if (start.join !== null) {
    steps[0].points[0] = getNodePosition(space, start.join.node);
  }
  if (end.join !== null) {
    steps[steps.length - 1].points.splice(-1, 1, getNodePosition(space, end.join.node));
  }
  return steps;
}

/** Both links of a loop edge lead to the same node, and the search took the cheaper. */
function listLinkSteps({ vertices }: SearchSpace, links: readonly Link[], { vertex }: Hop): Step[] {
  const isNode = vertices.kinds[vertex] === VertexKind.node;
  const candidates = links.filter(link => isNode && link.node === vertices.subjects[vertex]);
  return candidates.sort((first, second) => first.cost - second.cost)[0]?.steps ?? [];
}

/** Converts the path that the latest search of `space` found into line steps and smoothed courses. */
export function buildSteps(space: SearchSpace, query: MixedQuery, hops: readonly Hop[]): Step[] {
  const isOnLine = (index: number): boolean => space.vertices.kinds[hops[index].vertex] === VertexKind.node;
  const steps: Step[] = [];
  let waterStartIndex = 0;
  hops.forEach(({ passage }, index) => {
    if (isOnLine(index)) {
      waterStartIndex = index + 1;
      if (index > 0 && isOnLine(index - 1)) {
        steps.push(createArcStep(space.waterways, passage));
      }
    } else if (index > waterStartIndex && (index === hops.length - 1 || isOnLine(index + 1))) {
      steps.push(...buildWaterSteps(space, query, hops.slice(waterStartIndex, index + 1)));
    }
  });
  return [
    ...listLinkSteps(space, query.from.links, hops[0]),
    ...steps,
    ...listLinkSteps(space, query.to.links, hops[hops.length - 1]),
  ];
}
