import path from 'node:path';

import { writeSectionFile } from '../sections';
import { buildChartSections } from './chartSections';
import { CHART_FILE_NAME, PLACES_FILE_NAME } from './layout';
import type { PlacesModel } from './model';
import { buildPlacesSections } from './placesSections';

/** Writes the POIs, the search index and the nautical overlay into the existing `networkDirectory`. */
export function writePlaces(networkDirectory: string, model: PlacesModel): void {
  writeSectionFile(path.join(networkDirectory, PLACES_FILE_NAME), buildPlacesSections(model));
  writeSectionFile(path.join(networkDirectory, CHART_FILE_NAME), buildChartSections(model));
}
