import type { Schemas } from "../../api/types";
import type { PhotoTarget } from "../../hooks/photos/photoTarget";
import type { ViewablePhoto } from "../../hooks/photos/queries";
import { NewRequestScreen } from "../../screens/newRequest/NewRequestScreen";
import { PhotoViewerScreen } from "../../screens/photos/PhotoViewerScreen";
import { Stack } from "../Stack";

export type PhotosParamList = {
  NewRequest: { theme?: Schemas["Theme"]; refusedRequestId?: string } | undefined;
  /** With `editableTarget`, the viewer offers to retake and remove. */
  PhotoViewer: { photos: ViewablePhoto[]; initialIndex: number; editableTarget?: PhotoTarget };
};

export const photosScreens = (
  <>
    <Stack.Screen name="NewRequest" component={NewRequestScreen} />
    {/* The swipe-back gesture of iOS would compete with the swipe between photos. */}
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ gestureEnabled: false }}
    />
  </>
);
