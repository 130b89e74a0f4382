import type { Adapters } from '@/services/services';

import { previewAuthBrowser } from './preview-auth-browser';
import { previewImageSharer } from './preview-image-sharer';
import { previewRegionService } from './preview-region-service';
import { previewRouteFileSource } from './preview-route-file-source';
import { PreviewRouteMap } from './preview-route-map';
import { previewSecureStore } from './preview-secure-store';
import { createPreviewStores } from './preview-stores';
import { PreviewSymbolView } from './preview-symbol-view';

/** Stand-ins for what a browser lacks. */
export function createPreviewAdapters(): Partial<Adapters> {
  return {
    ...createPreviewStores(),
    authBrowser: previewAuthBrowser,
    clearMapCache: () => Promise.resolve(),
    imageSharer: previewImageSharer,
    regionService: previewRegionService,
    routeFileSource: previewRouteFileSource,
    secureStore: previewSecureStore,
    RouteMap: PreviewRouteMap,
    SymbolView: PreviewSymbolView,
  };
}
