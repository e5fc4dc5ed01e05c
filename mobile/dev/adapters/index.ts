import type { DeviceAdapters } from "../../src/device/deviceAdapters";
import { PreviewDatePicker } from "./DatePicker";
import { previewSecureStorage } from "./secureStorage";
import { previewLocationAdapter } from "./location";
import { previewMapAdapter } from "./map";
import { previewNotificationAdapter } from "./notifications";
import { previewPhotoAdapter } from "./photos";
import { previewScreenPrivacyAdapter } from "./screenPrivacy";
import { previewSharingAdapter } from "./sharing";

export const previewAdapters: DeviceAdapters = {
  secureStorage: previewSecureStorage,
  DatePicker: PreviewDatePicker,
  location: previewLocationAdapter,
  map: previewMapAdapter,
  notifications: previewNotificationAdapter,
  photos: previewPhotoAdapter,
  screenPrivacy: previewScreenPrivacyAdapter,
  sharing: previewSharingAdapter,
};
