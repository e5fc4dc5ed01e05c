import type { ComponentType } from "react";
import type { DatePickerProps } from "./datePicker";
import type { SecureStorage } from "./secureStorage";
import type { LocationAdapter } from "./location";
import type { MapAdapter } from "./map";
import type { NotificationAdapter } from "./notifications";
import type { PhotoAdapter } from "./photos";
import type { ScreenPrivacyAdapter } from "./screenPrivacy";
import type { SharingAdapter } from "./sharing";

/** What cannot run in a browser or a test. Each entry point passes its implementations to `App`. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationAdapter;
  photos: PhotoAdapter;
  screenPrivacy: ScreenPrivacyAdapter;
  sharing: SharingAdapter;
}
