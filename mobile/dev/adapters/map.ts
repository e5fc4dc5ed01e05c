import type { MapAdapter } from "../../src/device/map";
import { PreviewMapView } from "./PreviewMapView";

export const previewMapAdapter: MapAdapter = { isSupported: () => true, MapView: PreviewMapView };
