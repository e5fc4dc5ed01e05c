import type { DeviceAdapters } from "../deviceAdapters";
import { NativeDatePicker } from "./DatePicker";
import { expoSecureStorage } from "./secureStorage";
import { expoLocationAdapter } from "./location";
import { expoMapAdapter } from "./map";
import { expoNotificationAdapter } from "./notifications";
import { expoPhotoAdapter } from "./photos";
import { expoScreenPrivacyAdapter } from "./screenPrivacy";
import { expoSharingAdapter } from "./sharing";

export const expoAdapters: DeviceAdapters = {
  secureStorage: expoSecureStorage,
  DatePicker: NativeDatePicker,
  location: expoLocationAdapter,
  map: expoMapAdapter,
  notifications: expoNotificationAdapter,
  photos: expoPhotoAdapter,
  screenPrivacy: expoScreenPrivacyAdapter,
  sharing: expoSharingAdapter,
};
