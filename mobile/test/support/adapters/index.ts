import { FakeDatePicker } from "./DatePicker";
import { createFakeSecureStorage } from "./secureStorage";
import { createFakeLocationAdapter } from "./location";
import { createFakeMapAdapter } from "./map";
import { createFakeNotificationAdapter } from "./notifications";
import { createFakePhotoAdapter } from "./photos";
import { createFakeScreenPrivacyAdapter } from "./screenPrivacy";
import { createFakeSharingAdapter } from "./sharing";

export function createFakeAdapters() {
  return {
    secureStorage: createFakeSecureStorage(),
    DatePicker: FakeDatePicker,
    location: createFakeLocationAdapter(),
    map: createFakeMapAdapter(),
    notifications: createFakeNotificationAdapter(),
    photos: createFakePhotoAdapter(),
    screenPrivacy: createFakeScreenPrivacyAdapter(),
    sharing: createFakeSharingAdapter(),
  };
}
