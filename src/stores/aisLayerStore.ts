import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const aisLayerSchema = z.object({ isVisible: z.boolean() });

/** The user's choice; the layer also needs a premium entitlement. */
export const useAisLayerStore = createPersistedStore<z.infer<typeof aisLayerSchema>>({
  name: 'aisLayer',
  version: 1,
  schema: aisLayerSchema,
  initialState: { isVisible: true },
});

export function setAisVisibility(isVisible: boolean): void {
  useAisLayerStore.setState({ isVisible });
}
